import { cannotSuspendOperator } from '@dodam/domain/refusals/account';
import type { Localized } from '@dodam/domain/rules/language';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { Context } from '../../core/context';
import { mapPage } from '../../core/paging';
import type { UserRow } from '../../models/account/users';
import { changeUser } from '../../repository/account/users';
import { pageSuspended } from '../../repository/admin/desk';
import { findProfile } from '../../repository/care/caregivers';
import { notify } from '../account/inbox';
import { presentMember } from '../account/profile';
import { suspend as suspendCaregiver } from '../care/vetting';

export const standingOf = ({ id, nickname, suspendedAt }: UserRow) => ({ userId: id, nickname, suspendedAt });

export const suspendedMembers = async (ctx: Context, query: PageQuery) =>
  mapPage(await pageSuspended(ctx.db, query), standingOf);

async function setStanding(
  ctx: Context,
  member: UserRow,
  suspendedAt: Date | null,
  notice: Record<'title' | 'body', Localized>,
) {
  await ctx.db.commit(
    changeUser({ id: member.id, suspendedAt: member.suspendedAt, deletedAt: null }, { suspendedAt }),
    notify(ctx, [{ ...notice, userId: member.id, kind: 'account', link: null }]),
  );
  return standingOf({ ...member, suspendedAt });
}

/** A reason that an operator typed is the same in both languages. */
export const suspendAccount = (ctx: Context, id: string, reason: Localized) =>
  ctx.db.transaction(async () => {
    const member = await presentMember(ctx, id);
    if (member.role === 'admin') throw cannotSuspendOperator();
    if ((await findProfile(ctx.db, id))?.caregiver.status === 'approved')
      await suspendCaregiver(ctx, id, reason.ko);
    if (member.suspendedAt) return standingOf(member);
    return setStanding(ctx, member, ctx.clock.now(), {
      title: { en: 'Your account is suspended', ko: '계정 이용이 정지됐어요' },
      body: reason,
    });
  });

export async function reinstateAccount(ctx: Context, id: string) {
  const member = await presentMember(ctx, id);
  if (!member.suspendedAt) return standingOf(member);
  return setStanding(ctx, member, null, {
    title: { en: 'Your suspension is lifted', ko: '이용 정지가 풀렸어요' },
    body: { en: 'You can post and book again.', ko: '다시 글을 쓰고 돌봄을 예약할 수 있어요.' },
  });
}
