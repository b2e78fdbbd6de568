import { consentVersions, type ConsentKind } from '@dodam/domain/rules/account/consents';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import { addConsents, latestConsent } from '../../repository/account/users';

export const hasConsent = async (ctx: Context, userId: string, kind: ConsentKind) =>
  (await latestConsent(ctx.db, userId, kind))?.given ?? false;

export const recordConsents = (ctx: Context, userId: string, kinds: ConsentKind[], given = true) =>
  addConsents(
    kinds.map((kind) => ({
      id: newId(),
      userId,
      kind,
      version: consentVersions[kind],
      given,
      createdAt: ctx.clock.now(),
    })),
  );
