import { found } from '@dodam/domain/refusals/common';
import { lastPeriodEnd, payoutMoves } from '@dodam/domain/rules/care/payouts';
import { koreanInstant } from '@dodam/domain/rules/time';
import type { Language } from '@dodam/domain/rules/language';
import type { payoutQuery } from '@dodam/domain/schemas/care/earnings';
import type { z } from 'zod';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import { mapPage } from '../../core/paging';
import { payouts, type PayoutRow } from '../../models/care/earnings';
import { findCaregiver } from '../../repository/care/caregivers';
import {
  claimDuePayouts,
  findPayout,
  insertPayout,
  owedTotals,
  pagePayouts,
} from '../../repository/care/payouts';
import { named } from '../../serializer/account/users';
import { mover } from '../account/moves';
import { post } from '../money/ledger';
import { askProcessor, nextRetry } from '../money/processor';
import { sweep } from '../sweep';
import { owedTo } from './bookingMoney';
import { caregiverNotice, payoutNotice } from './caregiverNotices';

const BATCH = 50;
const movePayout = mover(payouts, payoutMoves);

/** Makes the payouts of the week that last ended. A total of zero or less waits for a later week. */
export async function closePayoutWeek(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  const periodEnd = lastPeriodEnd(now);
  const cutoff = koreanInstant(periodEnd, '24:00');
  return sweep(ctx, await owedTotals(ctx.db, periodEnd, cutoff, BATCH), ({ earningIds, ...owed }) =>
    ctx.db.commit(
      insertPayout(
        ctx.db,
        { ...owed, id: newId(), status: 'pending', periodEnd, retryAt: now, createdAt: now },
        earningIds,
        cutoff,
      ),
    ),
  );
}

async function reopen(ctx: Context, payout: PayoutRow, by: 'system' | 'operator'): Promise<PayoutRow> {
  if (payout.status !== 'failed') return payout;
  const { row, writes } = movePayout(ctx, {
    row: payout,
    name: 'retry',
    by,
    set: { retryAt: nextRetry(ctx, 0) },
  });
  await ctx.db.commit(writes);
  return row;
}

async function send(ctx: Context, row: PayoutRow): Promise<void> {
  const { id, caregiverId, amount, refusals } = row;
  const account = ctx.cipher.open(found(await findCaregiver(ctx.db, caregiverId)).sealedAccount);
  const { status } = await askProcessor(ctx, (processor) =>
    processor.payOut({ key: `${id}.${refusals}`, amount, account }),
  );
  const attempts = row.attempts + 1;
  if (status === 'approved') {
    const set = { attempts, paidAt: ctx.clock.now(), retryAt: null };
    return ctx.db.commit(
      movePayout(ctx, {
        row,
        name: 'pay',
        by: 'system',
        set,
        notices: [payoutNotice(row)],
      }).writes,
      post(ctx, id, [{ debit: owedTo(caregiverId), credit: 'processor', amount, kind: 'payout' }]),
    );
  }
  const refused = status === 'declined' || status === 'voided';
  const set = { attempts, refusals: refusals + Number(refused), retryAt: nextRetry(ctx, attempts) };
  const notices = refused && refusals === 0 ? [caregiverNotice(caregiverId, 'payoutFailed')] : [];
  return ctx.db.commit(movePayout(ctx, { row, name: 'fail', by: 'system', set, notices }).writes);
}

export const sendDuePayouts = async (ctx: Context) =>
  sweep(ctx, await claimDuePayouts(ctx.db, ctx.clock.now(), nextRetry(ctx, 0), BATCH), async (payout) =>
    send(ctx, await reopen(ctx, payout, 'system')),
  );

export const allPayouts = async (ctx: Context, query: z.output<typeof payoutQuery>, language: Language) =>
  mapPage(await pagePayouts(ctx.db, query), (payout) => named(payout, language));

export async function sendPayoutNow(ctx: Context, id: string, language: Language) {
  const payout = found(await findPayout(ctx.db, id));
  if (payout.status === 'failed') await send(ctx, await reopen(ctx, payout, 'operator'));
  return named(found(await findPayout(ctx.db, id)), language);
}
