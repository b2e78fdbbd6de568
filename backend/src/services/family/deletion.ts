import { signInNeeded } from '@dodam/domain/refusals/common';
import { deletionBlocked } from '@dodam/domain/refusals/family';
import { addMonths, koreanDate, koreanInstant } from '@dodam/domain/rules/time';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { changeUser, operatorIds } from '../../repository/account/users';
import * as repository from '../../repository/family/deletion';
import { readUser } from '../account/profile';
import { withdrawAnswers } from '../account/storedAnswers';
import { eraseUploads } from '../account/uploads';

const KEPT_MONTHS = 5 * 12;

export const myBlockers = async (ctx: Context, actor: Actor) => ({
  blockers: await repository.deletionBlockers(ctx.db, actor.id),
});

export const deleteAccount = (ctx: Context, { id }: Actor, removePosts: boolean) =>
  ctx.db.transaction(async () => {
    const { db, cipher } = ctx;
    const contact = (await repository.lockForDeletion(db, id))?.authId;
    if (!contact) throw signInNeeded();
    const blockers = await repository.deletionBlockers(db, id);
    if (blockers.length > 0) throw deletionBlocked(blockers);

    const now = ctx.clock.now();
    await repository.keepSuspension(db, id, cipher.digest(contact), now);
    const others = [...(await operatorIds(db)), ...(await repository.acquaintanceIds(db, id))];
    const records = [id, ...(await repository.bookingIds(db, id))];
    await db.commit(
      await withdrawAnswers(ctx, others, records),
      eraseUploads(ctx, await repository.personalUploadIds(db, id)),
      changeUser(
        { id },
        { authId: null, nickname: '', role: 'parent', stage: null, neighborhoodId: null, deletedAt: now },
      ),
    );
    await repository.erasePerson(db, id);
    await repository.eraseCaregiver(db, id, {
      name: cipher.seal(''),
      account: cipher.seal({ bank: '', number: '', holder: '' }),
    });
    if (removePosts) await repository.eraseWritings(db, id);
    return readUser(ctx, id);
  });

export async function purgeKeptRecords({ db, cipher, clock }: Context): Promise<void> {
  const olderThan = koreanInstant(addMonths(koreanDate(clock.now()), -KEPT_MONTHS));
  await repository.eraseKeptRecords(db, olderThan, cipher.seal(''));
  await repository.eraseDecidedReasons(db);
}
