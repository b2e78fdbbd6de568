import { unknownPaymentMethod } from '@dodam/domain/refusals/money';
import type { Language } from '@dodam/domain/rules/language';
import { HOUR, MINUTE, plus } from '@dodam/domain/rules/time';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { Context } from '../../core/context';
import { loggable } from '../../core/errors';
import { decodeCursor, encodeCursor } from '../../core/paging';
import type { Outcome, Processor } from '../../libs/payments/port';

/** Every call that moves money goes through here. No answer counts as `pending`, since it may have acted. */
export async function askProcessor(
  ctx: Context,
  call: (processor: Processor) => Promise<Outcome>,
): Promise<Outcome> {
  if (ctx.db.inTransaction()) throw new Error('The processor must be called outside any transaction');
  try {
    return await call(ctx.ports.processor);
  } catch (error) {
    ctx.log.warn({ error: loggable(error) }, 'The processor did not answer');
    return { status: 'pending' };
  }
}

/** When to send a refund or payout again: after a minute, and then ever more slowly. */
export const nextRetry = (ctx: Context, failures: number): Date =>
  plus(ctx.clock.now(), Math.min(2 ** Math.max(0, failures - 1) * MINUTE, 6 * HOUR));

/** The processor gives the whole list in its own order, so the cursor is the id that starts the next page. */
export async function paymentMethodsOf(ctx: Context, userId: string, query: PageQuery, language: Language) {
  const methods = await ctx.ports.processor.methods(userId, language);
  const [first] = query.cursor ? decodeCursor(query.cursor, 1) : [];
  const from = Math.max(
    0,
    methods.findIndex(({ id }) => id === first),
  );
  const next = methods[from + query.limit];
  return {
    items: methods.slice(from, from + query.limit),
    nextCursor: next ? encodeCursor([next.id]) : null,
  };
}

export const paymentMethodPage = async (ctx: Context, userId: string, language: Language) => ({
  url: await ctx.ports.processor.methodPage(userId, language),
});

export async function assertPaymentMethod(ctx: Context, userId: string, method: string): Promise<void> {
  const methods = await ctx.ports.processor.methods(userId, 'en');
  if (!methods.some(({ id }) => id === method)) throw unknownPaymentMethod();
}
