import { found } from '@dodam/domain/refusals/common';
import type { NoticeSettings } from '@dodam/domain/schemas/family/overview';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { changeUser, findUser } from '../../repository/account/users';
import { hasConsent, recordConsents } from '../account/consents';

export const myNoticeSettings = async (ctx: Context, { id }: Actor): Promise<NoticeSettings> => ({
  muted: found(await findUser(ctx.db, id)).mutedKinds,
  marketing: await hasConsent(ctx, id, 'marketing'),
});

export async function changeNoticeSettings(
  ctx: Context,
  { id }: Actor,
  { muted, marketing }: NoticeSettings,
) {
  const mutedKinds = [...new Set(muted)];
  await ctx.db.commit(
    changeUser({ id }, { mutedKinds }),
    marketing !== (await hasConsent(ctx, id, 'marketing')) &&
      recordConsents(ctx, id, ['marketing'], marketing),
  );
  return { muted: mutedKinds, marketing };
}
