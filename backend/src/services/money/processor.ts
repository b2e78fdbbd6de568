import { unknownPaymentMethod } from '@dodam/domain/refusals/money';
import type { Language } from '@dodam/domain/rules/language';
import { HOUR, MINUTE, plus } from '@dodam/domain/rules/time';
import type { Context } from '../../core/context';
import { loggable } from '../../core/errors';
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

export const paymentMethodsOf = async (ctx: Context, userId: string, language: Language) => ({
  items: await ctx.ports.processor.methods(userId, language),
  nextCursor: null,
});

export const paymentMethodPage = async (ctx: Context, userId: string, language: Language) => ({
  url: await ctx.ports.processor.methodPage(userId, language),
});

export async function assertPaymentMethod(ctx: Context, userId: string, method: string): Promise<void> {
  const { items } = await paymentMethodsOf(ctx, userId, 'en');
  if (!items.some(({ id }) => id === method)) throw unknownPaymentMethod();
}
