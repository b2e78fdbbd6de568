import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { childrenOf } from '../../repository/account/children';
import { findCaregiver } from '../../repository/care/caregivers';
import { rowsAbout } from '../../repository/family/export';
import { careCardAnswer } from '../../serializer/account/children';
import { readUser } from '../account/profile';

export async function exportData(ctx: Context, { id }: Actor): Promise<string> {
  const { db, cipher } = ctx;
  const caregiver = await findCaregiver(db, id);
  const data = {
    exportedAt: ctx.clock.now(),
    profile: await readUser(ctx, id),
    children: (await childrenOf(db, id)).map((child) => ({
      ...child,
      careCard: careCardAnswer(cipher, child),
    })),
    caregiver: caregiver && {
      ...caregiver,
      legalName: cipher.open(caregiver.sealedLegalName),
      payoutAccount: cipher.open(caregiver.sealedAccount),
    },
    ...(await rowsAbout(db, id)),
  };
  return JSON.stringify(data, (key, value: unknown) => (key.startsWith('sealed') ? undefined : value), 2);
}
