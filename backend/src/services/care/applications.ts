import { agesReversed, alreadyCaregiver } from '@dodam/domain/refusals/care';
import { found } from '@dodam/domain/refusals/common';
import type { UploadPurpose } from '@dodam/domain/rules/account/uploads';
import { caregiverMoves } from '@dodam/domain/rules/care/caregiverMoves';
import type { ChildLimits } from '@dodam/domain/rules/care/matching';
import { koreanDate } from '@dodam/domain/rules/time';
import type {
  applicationInput,
  caregiverChanges,
  payoutAccountChange,
} from '@dodam/domain/schemas/care/applications';
import type { z } from 'zod';
import { inGoodStanding, type Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { retryRaces } from '../../core/errors';
import type { Upload } from '../../models/account/uploads';
import { caregivers } from '../../models/care/caregivers';
import { findUser } from '../../repository/account/users';
import {
  changeCaregiver,
  findCaregiver,
  findProfile,
  insertCaregiver,
} from '../../repository/care/caregivers';
import { hastenFailedPayouts } from '../../repository/care/payouts';
import { recordAnswer } from '../../serializer/care/caregivers';
import { spendCode } from '../account/codes';
import { notify } from '../account/inbox';
import { mover } from '../account/moves';
import { attachUploads, eraseUploads } from '../account/uploads';
import { caregiverNotice } from './caregiverNotices';

export const moveCaregiver = mover(caregivers, caregiverMoves);

export const readRecord = async (ctx: Context, id: string) =>
  recordAnswer(ctx.cipher, found(await findProfile(ctx.db, id)));

export async function myCaregiverProfile(ctx: Context, actor: Actor) {
  const profile = await findProfile(ctx.db, actor.id);
  return { profile: profile ? recordAnswer(ctx.cipher, profile) : null };
}

function assertAges({ minAgeMonths = 0, maxAgeMonths }: Partial<ChildLimits>): void {
  if (minAgeMonths > (maxAgeMonths ?? Infinity)) throw agesReversed();
}

const attach = (ctx: Context, actor: Actor, purpose: UploadPurpose, field: string, urls: string[]) =>
  attachUploads(ctx, actor, urls, { purpose, field, recordId: actor.id });

/** A photo that was left out stays as it is. */
const attachPhoto = async (ctx: Context, actor: Actor, url: string | null | undefined) =>
  url !== undefined && attach(ctx, actor, 'profile', 'photoUrl', url ? [url] : []);

export async function apply(ctx: Context, actor: Actor, input: z.output<typeof applicationInput>) {
  const { id } = inGoodStanding(actor);
  const earlier = await findCaregiver(ctx.db, id);
  if (earlier && !caregiverMoves.apply.from.includes(earlier.status)) throw alreadyCaregiver();
  const { legalName, payoutAccount, ...offer } = input;
  assertAges({ ...earlier, ...offer });
  const fields = {
    ...offer,
    sealedLegalName: ctx.cipher.seal(legalName),
    sealedAccount: ctx.cipher.seal(payoutAccount),
    appliedAt: ctx.clock.now(),
    decidedAt: null,
    statusReason: null,
  };
  await ctx.db.commit(
    earlier
      ? moveCaregiver(ctx, { row: earlier, name: 'apply', by: 'caregiver', set: fields }).writes
      : insertCaregiver({ ...fields, id, version: 0, status: 'pending' }),
    await attach(ctx, actor, 'id_document', 'idDocUrl', [input.idDocUrl]),
    await attach(ctx, actor, 'certificate', 'certUrls', input.certUrls),
    await attachPhoto(ctx, actor, input.photoUrl),
  );
  if (earlier?.idDocUrl && earlier.idDocUrl !== input.idDocUrl)
    await ctx.db.commit(eraseUploads(ctx, [earlier.idDocUrl]));
  return readRecord(ctx, id);
}

/** Bookings keep the rate and the time that they were given. */
export async function editOffer(ctx: Context, actor: Actor, changes: z.output<typeof caregiverChanges>) {
  const caregiver = found(await findCaregiver(ctx.db, actor.id));
  assertAges({ ...caregiver, ...changes });
  const today = koreanDate(ctx.clock.now());
  const daysOff = [...new Set(changes.daysOff ?? caregiver.daysOff)].filter((date) => date >= today).sort();
  await ctx.db.commit(
    changeCaregiver(caregiver, { ...changes, daysOff }),
    await attachPhoto(ctx, actor, changes.photoUrl),
  );
  return readRecord(ctx, actor.id);
}

export async function replacePayoutAccount(
  ctx: Context,
  actor: Actor,
  input: z.output<typeof payoutAccountChange>,
) {
  found(await findCaregiver(ctx.db, actor.id));
  await spendCode(ctx, found((await findUser(ctx.db, actor.id))?.authId), input.code);
  // The code is spent, so a lost race must not run the whole call again.
  await retryRaces(async () =>
    ctx.db.commit(
      changeCaregiver(found(await findCaregiver(ctx.db, actor.id)), {
        sealedAccount: ctx.cipher.seal(input.payoutAccount),
      }),
      hastenFailedPayouts(ctx.db, actor.id, ctx.clock.now()),
      notify(ctx, [caregiverNotice(actor.id, 'accountChanged')]),
    ),
  );
  return readRecord(ctx, actor.id);
}

export const mayViewDocument = async (_ctx: Context, actor: Actor) => actor.role === 'admin';

/** An applicant's photo is for the operator alone until they have been approved. */
export const mayViewPhoto = async (ctx: Context, actor: Actor, upload: Upload) =>
  actor.role === 'admin' || !!(await findCaregiver(ctx.db, upload.ownerId))?.idCheckedAt;
