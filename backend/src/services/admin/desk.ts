import { koreanDate, koreanInstant } from '@dodam/domain/rules/time';
import type { LogQuery } from '@dodam/domain/schemas/admin/desk';
import type { Context } from '../../core/context';
import { countWaiting, pageLog, salesSince } from '../../repository/admin/desk';

export const summary = async ({ db, clock }: Context) => ({
  waiting: await countWaiting(db),
  today: await salesSince(db, koreanInstant(koreanDate(clock.now()))),
});

export const readLog = (ctx: Context, query: LogQuery) => pageLog(ctx.db, query);
