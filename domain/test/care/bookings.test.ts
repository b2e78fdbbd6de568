import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bookingActions, expiresAt, type BookingState } from '../../src/rules/care/bookingMoves';
import { nextDeadline, nextWake, timedMove } from '../../src/rules/care/deadlines';
import { chartWeeks, lastPeriodEnd, nextPayoutDate } from '../../src/rules/care/payouts';
import { bookingPrice, feeOf, refundOnCancel, takeHome } from '../../src/rules/care/prices';
import { sharedUntil } from '../../src/rules/care/sharing';
import { DAY, HOUR, koreanInstant, MINUTE } from '../../src/rules/time';
import * as some from './generators';

const START = some.ORIGIN + 5 * DAY;
const requested: BookingState = {
  status: 'requested',
  paymentState: 'none',
  createdAt: some.ORIGIN,
  startAt: START,
  endAt: START + 3 * HOUR,
  acceptedAt: null,
  closedAt: null,
  noShowReportedAt: null,
  escalatedAt: null,
  reviewed: false,
};
const accepted: BookingState = {
  ...requested,
  status: 'accepted',
  paymentState: 'paid',
  acceptedAt: some.ORIGIN,
};
const completed: BookingState = { ...accepted, status: 'completed', closedAt: START + HOUR };

describe('money', () => {
  test('the price is rounded down, then the fee', () => {
    const price = bookingPrice(10_013, { startAt: 0, endAt: 90 * MINUTE });
    expect([price, feeOf(price), takeHome(price)]).toEqual([15_019, 1_501, 13_518]);
  });

  test('exactly 24 hours ahead is late, and only for the parent', () => {
    const booking = { ...accepted, price: 45_001, refunded: 0 };
    expect(refundOnCancel(booking, 'parent', START - DAY - 1)).toBe(45_001);
    expect(refundOnCancel(booking, 'parent', START - DAY)).toBe(22_501);
    expect(refundOnCancel(booking, 'caregiver', START)).toBe(45_001);
    expect(refundOnCancel({ ...booking, status: 'requested' }, 'parent', START - HOUR)).toBe(0);
  });

  test('a late cancellation splits into whole won, with the larger half for the parent', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10_000, max: 50_000 }), some.span, (rate, span) => {
        const price = bookingPrice(rate, span);
        const refund = refundOnCancel({ ...accepted, price, refunded: 0 }, 'parent', START);
        const parts = [refund, feeOf(price - refund), takeHome(price - refund)];
        expect(parts.every(Number.isInteger)).toBe(true);
        expect([0, 1]).toContain(2 * refund - price);
      }),
      some.seeded,
    );
  });

  test('a payout week ends on Sunday night in Korea', () => {
    const midnight = koreanInstant('2027-01-11').getTime();
    expect([lastPeriodEnd(midnight - 1), nextPayoutDate(midnight - 1)]).toEqual(['2027-01-03', '2027-01-11']);
    expect(lastPeriodEnd(midnight)).toBe('2027-01-10');
    expect([chartWeeks(midnight - 1)[0], chartWeeks(midnight - 1).at(-1)]).toEqual([
      '2026-11-16',
      '2027-01-04',
    ]);
  });
});

describe('moves', () => {
  test('a request lapses after a day, or at its start', () => {
    expect(+expiresAt(requested)).toBe(some.ORIGIN + DAY);
    expect(+expiresAt({ ...requested, createdAt: START - 4 * HOUR })).toBe(START);
  });

  const noShow = { ...accepted, noShowReportedAt: START + HOUR };
  test.each([
    [requested, some.ORIGIN, ['cancel'], ['accept', 'decline']],
    [requested, some.ORIGIN + DAY, [], []],
    [{ ...requested, paymentState: 'charging' }, some.ORIGIN, ['cancel'], []],
    [accepted, START - 30 * MINUTE - 1, ['cancel', 'reportProblem'], ['cancel', 'reportProblem']],
    [accepted, START - 30 * MINUTE, ['cancel', 'reportProblem'], ['start', 'cancel', 'reportProblem']],
    [
      accepted,
      START + 30 * MINUTE,
      ['confirm', 'reportNoShow', 'reportProblem'],
      ['cancel', 'reportProblem'],
    ],
    [noShow, START + 2 * HOUR, ['confirm', 'reportProblem'], ['disputeNoShow', 'cancel', 'reportProblem']],
    [completed, START + HOUR + 7 * DAY - 1, ['review', 'reportProblem'], ['reportProblem']],
    [completed, START + HOUR + 7 * DAY, ['review'], []],
    [completed, START + HOUR + 14 * DAY, [], []],
  ] as [BookingState, number, string[], string[]][])(
    'buttons, case %#',
    (booking, now, parent, caregiver) => {
      expect(bookingActions(booking, 'parent', now)).toEqual(parent);
      expect(bookingActions(booking, 'caregiver', now)).toEqual(caregiver);
    },
  );

  test('time moves every open booking on, unless it is with the operator', () => {
    const open = [requested, accepted, noShow, { ...accepted, status: 'in_progress' as const }];
    expect(open.map((booking) => timedMove(booking)?.kind)).toEqual([
      'expire',
      'escalate',
      'refundNoShow',
      'autoComplete',
    ]);
    expect(nextWake({ ...accepted, escalatedAt: START + 3 * DAY }, START)).toBeNull();
    expect(nextWake(completed, START)).toBeNull();
  });

  test("a parent's deadlines come in order", () => {
    const kinds = [];
    for (
      let due = nextDeadline(accepted, 'parent', some.ORIGIN);
      due;
      due = nextDeadline(accepted, 'parent', due.at)
    ) {
      kinds.push(due.kind);
    }
    expect(kinds).toEqual(['fullRefundEnds', 'startOpens', 'startCloses', 'escalate']);
  });
});

test('details are shared from acceptance until a day after completion', () => {
  const shared = (booking: BookingState, now: number, caregiverSuspended = false) =>
    sharedUntil({ ...booking, caregiverSuspended }, now) !== null;
  expect(shared(requested, some.ORIGIN)).toBe(false);
  expect(shared(accepted, some.ORIGIN)).toBe(true);
  expect(shared(accepted, some.ORIGIN, true)).toBe(false);
  expect(shared({ ...accepted, status: 'cancelled' }, some.ORIGIN)).toBe(false);
  expect(shared(completed, START + HOUR + DAY - 1)).toBe(true);
  expect(shared(completed, START + HOUR + DAY)).toBe(false);
});
