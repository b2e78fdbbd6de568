import { cannotReportSelf } from '@dodam/domain/refusals/account';
import { found, notFound } from '@dodam/domain/refusals/common';
import { REPORTERS_TO_HIDE, type ReportTarget } from '@dodam/domain/rules/account/reports';
import { shorten } from '@dodam/domain/rules/text';
import type { ReportInput } from '@dodam/domain/schemas/account/reports';
import type { Actor } from '../../core/access';
import type { Context, ReportedText } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { newId } from '../../core/ids';
import type { ReportRow } from '../../models/account/reports';
import { insertReport, lockTarget, openReportsOf, wasActioned } from '../../repository/account/reports';
import { findUser } from '../../repository/account/users';
import { notify } from './inbox';
import { presentMember } from './profile';

type Target = Pick<ReportRow, 'targetType' | 'targetId'>;

/** Nothing for a member, or for a text that is gone. */
export const findReported = async (ctx: Context, { targetType, targetId }: Target) =>
  (await ctx.hooks.map((area) => area.reportable?.[targetType]).find(Boolean)?.(ctx, [targetId]))?.[0];

/** By id, in one query for each kind of text. */
export async function findAllReported(ctx: Context, targets: Target[]): Promise<Map<string, ReportedText>> {
  const ids = targets.map(({ targetId }) => targetId);
  const kinds = ctx.hooks.flatMap((area) => Object.values(area.reportable ?? {}));
  const texts = await Promise.all(kinds.map((find) => find(ctx, ids)));
  return new Map(texts.flat().map((text) => [text.id, text]));
}

const REVIEW = { en: 'review', ko: '후기가' };
const NOUNS: Partial<Record<ReportTarget, typeof REVIEW>> = {
  post: { en: 'post', ko: '글이' },
  comment: { en: 'comment', ko: '댓글이' },
};

const FATES = {
  hidden: { en: 'is hidden while we review reports', ko: '신고 검토 중이라 숨겨졌어요' },
  removed: { en: 'was removed for breaking our rules', ko: '운영 원칙에 맞지 않아 삭제됐어요' },
  restored: { en: 'is visible again', ko: '다시 공개됐어요' },
};

/** Hides a text or shows it again, and tells its author. */
export async function settleText(
  ctx: Context,
  type: ReportTarget,
  text: ReportedText,
  fate: keyof typeof FATES,
): Promise<Writes> {
  const hidden = fate !== 'restored';
  const noun = NOUNS[type] ?? REVIEW;
  const title = { en: `Your ${noun.en} ${FATES[fate].en}`, ko: `내 ${noun.ko} ${FATES[fate].ko}` };
  const quote = shorten(text.title ?? text.text, 40);
  const author = await findUser(ctx.db, text.authorId);
  return [
    text.hidden !== hidden && text.setHidden(hidden),
    !author?.deletedAt &&
      notify(ctx, [
        {
          userId: text.authorId,
          kind: 'account',
          title,
          body: { en: quote, ko: quote },
          link: hidden ? null : text.link,
        },
      ]),
  ];
}

async function reportedMember(ctx: Context, actor: Actor, id: string): Promise<string> {
  if (id === actor.id) throw cannotReportSelf();
  return (await presentMember(ctx, id)).id;
}

export const fileReport = (ctx: Context, actor: Actor, input: ReportInput) =>
  ctx.db.transaction(async () => {
    const { targetType, targetId } = input;
    await lockTarget(ctx.db, targetId);
    const text = targetType === 'user' ? undefined : found(await findReported(ctx, input));
    if (text && (await wasActioned(ctx.db, targetId))) throw notFound();
    const authorId = text?.authorId ?? (await reportedMember(ctx, actor, targetId));

    const open = await openReportsOf(ctx.db, targetId);
    const earlier = open.find(({ reporterId }) => reporterId === actor.id);
    if (earlier) return earlier;

    const report: ReportRow = {
      ...input,
      id: newId(),
      reporterId: actor.id,
      authorId,
      status: 'open',
      createdAt: ctx.clock.now(),
    };
    const reporters = [...open, report].filter(({ reporterId }) => reporterId !== authorId);
    const hides = text && !text.hidden && reporters.length >= REPORTERS_TO_HIDE;
    await ctx.db.commit(insertReport(report), hides && (await settleText(ctx, targetType, text, 'hidden')));
    return report;
  });
