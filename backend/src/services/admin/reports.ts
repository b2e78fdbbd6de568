import { found, invalidState } from '@dodam/domain/refusals/common';
import { FORMER_MEMBER } from '@dodam/domain/rules/account/members';
import type { Language } from '@dodam/domain/rules/language';
import type { ReportQueueQuery } from '@dodam/domain/schemas/admin/desk';
import type { Context } from '../../core/context';
import { mapPage } from '../../core/paging';
import { closeReports, findReport, lockTarget } from '../../repository/account/reports';
import { findUser } from '../../repository/account/users';
import { pageReports } from '../../repository/admin/desk';
import { findAllReported, findReported, settleText } from '../account/reports';
import { standingOf, suspendAccount } from './members';

export async function reportQueue(ctx: Context, query: ReportQueueQuery, language: Language) {
  const page = await pageReports(ctx.db, query);
  const texts = await findAllReported(ctx, page.items);
  return mapPage(page, (report) => ({
    ...report,
    reporterNickname: report.reporter.deletedAt ? FORMER_MEMBER[language] : report.reporter.nickname,
    author: report.author.deletedAt ? null : standingOf(report.author),
    content: texts.get(report.targetId) ?? null,
  }));
}

// What the reporter wrote could give them away, so the member is not shown it.
const UPHELD = {
  en: 'We upheld a report about your conduct.',
  ko: '접수된 신고가 운영 원칙 위반으로 확인됐어요.',
};

/** One decision settles every open report of the same target. Making it again changes nothing. */
export const decideReport = (ctx: Context, id: string, status: 'actioned' | 'dismissed') =>
  ctx.db.transaction(async () => {
    const { targetType, targetId } = found(await findReport(ctx.db, id));
    await lockTarget(ctx.db, targetId);
    const report = found(await findReport(ctx.db, id));
    if (report.status === status) return report;
    if (report.status !== 'open') throw invalidState();

    const upheld = status === 'actioned';
    if (upheld && targetType === 'user' && !(await findUser(ctx.db, targetId))?.deletedAt) {
      await suspendAccount(ctx, targetId, UPHELD);
    }
    const text = await findReported(ctx, report);
    await ctx.db.commit(
      closeReports(ctx.db, targetId, status),
      text &&
        (upheld || text.hidden) &&
        (await settleText(ctx, targetType, text, upheld ? 'removed' : 'restored')),
    );
    return { ...report, status };
  });
