import { found } from '@dodam/domain/refusals/common';
import { refundTooLarge } from '@dodam/domain/refusals/money';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { newId } from '../../core/ids';
import type { Charge, RefundRow } from '../../models/money/charges';
import type { Account } from '../../models/money/ledger';
import {
  addRefunded,
  changeOwedRefund,
  claimDueRefunds,
  findRefund,
  insertRefund,
  pageOwedRefunds,
} from '../../repository/money/refunds';
import { sweep } from '../sweep';
import { incomeAccount } from './charges';
import { post } from './ledger';
import { askProcessor, nextRetry } from './processor';

async function send(ctx: Context, refund: RefundRow): Promise<void> {
  const { id, attempt, chargeId, amount, subjectId } = refund;
  const { status } = await askProcessor(ctx, (processor) =>
    processor.refund({ key: `${id}.${attempt}`, chargeKey: chargeId, amount }),
  );
  if (status === 'approved') {
    return ctx.db.commit(
      changeOwedRefund(refund, { status: 'paid', paidAt: ctx.clock.now(), retryAt: null }),
      post(ctx, subjectId, [{ debit: 'refunds_owed', credit: 'processor', amount, kind: 'refund_paid' }]),
    );
  }
  const failures = refund.failures + 1;
  const refused = status === 'declined' || status === 'voided';
  return ctx.db.commit(
    changeOwedRefund(refund, {
      failures,
      attempt: attempt + Number(refused),
      retryAt: nextRetry(ctx, failures),
    }),
  );
}

const sendAll = (ctx: Context, refunds: RefundRow[]) => sweep(ctx, refunds, (refund) => send(ctx, refund));

/**
 * Makes a refund owed. Once the writes are durable it is sent, and retried until it is paid. `from` says which
 * accounts bear it, when that is not just the one that the charge went to. The charge must be stored as approved
 * already: to refund one that is only now being recorded, commit twice inside one transaction.
 */
export function oweRefund(
  ctx: Context,
  charge: Charge,
  { amount, reason, from }: { amount: number; reason: string; from?: { account: Account; amount: number }[] },
): Writes {
  if (amount === 0) return [];
  if (amount > charge.amount - charge.refunded) throw refundTooLarge(charge.amount - charge.refunded);
  const { subjectType, subjectId, userId } = charge;
  const refund: RefundRow = {
    id: newId(),
    chargeId: charge.id,
    subjectType,
    subjectId,
    userId,
    amount,
    reason,
    status: 'pending',
    attempt: 1,
    failures: 0,
    retryAt: nextRetry(ctx, 0),
    createdAt: ctx.clock.now(),
    paidAt: null,
  };
  const shares = from ?? [{ account: incomeAccount(charge), amount }];
  return [
    { ...addRefunded(charge, amount), after: () => sendAll(ctx, [refund]) },
    insertRefund(refund),
    post(
      ctx,
      subjectId,
      shares.map((share) => ({
        debit: share.account,
        credit: 'refunds_owed',
        amount: share.amount,
        kind: 'refund_owed',
      })),
    ),
  ];
}

export const sendDueRefunds = async (ctx: Context) =>
  sendAll(ctx, await claimDueRefunds(ctx.db, ctx.clock.now(), nextRetry(ctx, 0), 50));

export const owedRefunds = (ctx: Context, query: PageQuery) => pageOwedRefunds(ctx.db, query);

export async function sendRefundNow(ctx: Context, id: string) {
  const refund = found(await findRefund(ctx.db, id));
  if (refund.status === 'pending') await send(ctx, refund);
  return found(await findRefund(ctx.db, id));
}
