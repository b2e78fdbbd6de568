import { isDeepStrictEqual } from 'node:util';
import { birthDateAhead, healthConsentNeeded, tooManyChildren } from '@dodam/domain/refusals/account';
import { found } from '@dodam/domain/refusals/common';
import { hasHealthNotes } from '@dodam/domain/rules/account/careCards';
import { koreanDate } from '@dodam/domain/rules/time';
import type { careCardInput, childInput } from '@dodam/domain/schemas/account/children';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { z } from 'zod';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import { mapPage } from '../../core/paging';
import {
  changeChild,
  childrenOf,
  deleteChild,
  findOwnChild,
  insertChild,
  pageChildren,
} from '../../repository/account/children';
import { lockUser } from '../../repository/account/users';
import { careCardAnswer, childAnswer } from '../../serializer/account/children';
import { hasConsent, recordConsents } from './consents';

const MAX_CHILDREN = 12;

type ChildInput = z.output<typeof childInput>;

const ownChild = async (ctx: Context, actor: Actor, id: string) =>
  found(await findOwnChild(ctx.db, actor.id, id));

function childFields(ctx: Context, { name, birthDate, dueDate }: ChildInput) {
  if (birthDate && birthDate > koreanDate(ctx.clock.now())) throw birthDateAhead();
  return { name, birthDate: birthDate ?? null, dueDate: dueDate ?? null };
}

export const myChildren = async (ctx: Context, actor: Actor, query: PageQuery) =>
  mapPage(await pageChildren(ctx.db, actor.id, query), (child) => childAnswer(ctx.cipher, child));

export const createChild = (ctx: Context, actor: Actor, input: ChildInput) =>
  ctx.db.transaction(async () => {
    await lockUser(ctx.db, actor.id);
    if ((await childrenOf(ctx.db, actor.id)).length >= MAX_CHILDREN) throw tooManyChildren(MAX_CHILDREN);
    const noCard = { sealedCard: null, cardVersion: 0, cardUpdatedAt: null };
    const child = {
      id: newId(),
      userId: actor.id,
      ...childFields(ctx, input),
      ...noCard,
      createdAt: ctx.clock.now(),
    };
    await ctx.db.commit(insertChild(child));
    return childAnswer(ctx.cipher, child);
  });

export async function editChild(ctx: Context, actor: Actor, id: string, input: ChildInput) {
  const child = await ownChild(ctx, actor, id);
  const fields = childFields(ctx, input);
  await ctx.db.commit(changeChild(child, fields));
  return childAnswer(ctx.cipher, { ...child, ...fields });
}

export async function forgetChild(ctx: Context, actor: Actor, id: string): Promise<void> {
  await ownChild(ctx, actor, id);
  await ctx.db.commit(
    await Promise.all(ctx.hooks.map(async (area) => area.removingChild?.(ctx, id))),
    deleteChild(ctx.db, id),
  );
}

export const readCareCard = async (ctx: Context, actor: Actor, id: string) =>
  careCardAnswer(ctx.cipher, await ownChild(ctx, actor, id));

export async function editCareCard(
  ctx: Context,
  actor: Actor,
  id: string,
  input: z.output<typeof careCardInput>,
) {
  const child = await ownChild(ctx, actor, id);
  const { acceptHealthNotes, ...typed } = input;
  const card = { ...typed, allergens: [...new Set(typed.allergens)] };
  // Saving the same card again must not ask the caregiver to read it again.
  if (child.sealedCard && isDeepStrictEqual(ctx.cipher.open(child.sealedCard), card))
    return careCardAnswer(ctx.cipher, child);

  const needsConsent = hasHealthNotes(card) && !(await hasConsent(ctx, actor.id, 'health_notes'));
  if (needsConsent && !acceptHealthNotes) throw healthConsentNeeded();
  const changes = {
    sealedCard: ctx.cipher.seal(card),
    cardVersion: child.cardVersion + 1,
    cardUpdatedAt: ctx.clock.now(),
  };
  await ctx.db.commit(
    changeChild(child, changes),
    needsConsent && recordConsents(ctx, actor.id, ['health_notes']),
    await Promise.all(ctx.hooks.map(async (area) => area.careCardChanged?.(ctx, id))),
  );
  return careCardAnswer(ctx.cipher, { ...child, ...changes });
}
