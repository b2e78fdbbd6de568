import { MINUTE, plus, SECOND } from '@dodam/domain/rules/time';
import type { ChargeHandler, Context } from '../../core/context';
import { isLostRace, retryRaces } from '../../core/errors';
import { newId } from '../../core/ids';
import type { Outcome } from '../../libs/payments/port';
import type { Charge } from '../../models/money/charges';
import { claimOpenCharges, endCharge, findCharge, insertCharge } from '../../repository/money/charges';
import { sweep } from '../sweep';
import { post } from './ledger';
import { askProcessor } from './processor';

const CHECK_EVERY = 20 * SECOND;
/** An attempt that the processor is still working on is voided after this long. */
const PATIENCE = 10 * MINUTE;

export const incomeAccount = (charge: Charge) => (charge.subjectType === 'order' ? 'sales' : 'care_held');

/** Step one: commit `write` with whatever the attempt claims. A subject has one open or approved charge at most. */
export function openCharge(
  ctx: Context,
  attempt: Pick<Charge, 'subjectType' | 'subjectId' | 'userId' | 'method' | 'amount'>,
) {
  const createdAt = ctx.clock.now();
  const charge: Charge = {
    id: newId(),
    ...attempt,
    status: 'open',
    ref: null,
    refunded: 0,
    checkAt: plus(createdAt, CHECK_EVERY),
    createdAt,
  };
  return { charge, write: insertCharge(charge) };
}

function handlerFor(ctx: Context, charge: Charge): ChargeHandler {
  const handler = ctx.hooks.map((area) => area.chargeEnded?.[charge.subjectType]).find(Boolean);
  if (!handler) throw new Error(`No area handles a charge for ${charge.subjectType}`);
  return handler;
}

async function recordOutcome(
  ctx: Context,
  open: Charge,
  outcome: Outcome,
  first?: ChargeHandler,
): Promise<Charge> {
  if (outcome.status === 'pending' || outcome.status === 'unknown') return open;
  const ended: Charge = {
    ...open,
    status: outcome.status,
    ref: outcome.status === 'approved' ? outcome.ref : null,
  };
  const record = [
    endCharge(ended),
    ended.status === 'approved' &&
      post(ctx, ended.subjectId, [
        { debit: 'processor', credit: incomeAccount(ended), amount: ended.amount, kind: 'charge' },
      ]),
  ];
  try {
    await (first ?? handlerFor(ctx, open))(ctx, ended, record);
    return ended;
  } catch (error) {
    if (!isLostRace(error)) throw error;
  }
  return retryRaces(async () => {
    const stored = await findCharge(ctx.db, open.id);
    if (stored && stored.status !== 'open') return stored;
    await handlerFor(ctx, open)(ctx, ended, record);
    return ended;
  });
}

/**
 * Steps two and three: call the processor, and record the outcome through the area's `chargeEnded` hook. It is safe
 * to repeat, and gives the charge as it now stands: still `open` when there is no outcome yet. `first` may stand in
 * for the hook on the first try, to save it reading rows that the caller already holds.
 */
export async function runCharge(ctx: Context, charge: Charge, first?: ChargeHandler): Promise<Charge> {
  const { id: key, userId, method, amount } = charge;
  return recordOutcome(
    ctx,
    charge,
    await askProcessor(ctx, (processor) => processor.charge({ key, userId, method, amount })),
    first,
  );
}

async function resolve(ctx: Context, charge: Charge): Promise<void> {
  let outcome = await askProcessor(ctx, (processor) => processor.lookUp(charge.id));
  const overdue = plus(charge.createdAt, PATIENCE) <= ctx.clock.now();
  if (outcome.status === 'unknown' || (outcome.status === 'pending' && overdue)) {
    outcome = await askProcessor(ctx, (processor) => processor.void(charge.id));
  }
  await recordOutcome(ctx, charge, outcome);
}

/** Ends the attempts whose caller died or got no answer. */
export async function resolveOpenCharges(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  return sweep(ctx, await claimOpenCharges(ctx.db, now, plus(now, CHECK_EVERY), 50), (charge) =>
    resolve(ctx, charge),
  );
}
