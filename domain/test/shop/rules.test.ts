import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openMoves } from '../../src/rules/moves';
import { shownFamilies } from '../../src/rules/account/neighborhoods';
import { categoryName, inLanguage } from '../../src/rules/shop/catalog';
import { assertNewOrder, assertReuse, mergeChoices } from '../../src/rules/shop/checkout';
import { familyWarnings, shelfReason } from '../../src/rules/shop/family';
import { orderMoves, orderNumber, orderStatuses, paymentStates } from '../../src/rules/shop/orders';
import { liveDeal, percentOff, priceUnit, sumOf, totalsOf } from '../../src/rules/shop/prices';
import { returnableQty, returnDeadline, returnRefund } from '../../src/rules/shop/returns';

const holds = (property) => fc.assert(property, { seed: 20270106, numRuns: 500 });
const between = (min: number, max: number) => fc.integer({ min, max });

const priced = fc.record({
  qty: between(1, 4),
  unitPrice: between(1, 20_000),
  listPrice: between(20_000, 30_000),
});
const basket = fc.array(priced, { minLength: 1, maxLength: 4 });

function refusalOf(check: () => void) {
  try {
    check();
  } catch (refusal: any) {
    return refusal.code;
  }
}

describe('prices', () => {
  test.each([
    [29_999, 3000],
    [30_000, 0],
  ])('a subtotal of %i ships for %i', (unitPrice, shipping) => {
    expect(totalsOf([{ qty: 1, unitPrice, listPrice: 50_000 }])).toMatchObject({
      shipping,
      total: unitPrice + shipping,
    });
  });

  test('flagged lines change no total', () =>
    holds(
      fc.property(fc.array(priced), basket, (lines, others) => {
        expect(totalsOf([...others.map((line) => ({ ...line, problem: 'out_of_stock' })), ...lines])).toEqual(
          totalsOf(lines),
        );
      }),
    ));

  test('a deal includes its start and not its end, and prices every option alike', () =>
    holds(
      fc.property(between(0, 30), between(0, 5000), (now, extra) => {
        const deal = liveDeal([null, { startsAt: 10, endsAt: 20, dealPrice: 19_000 }], now);
        expect(priceUnit(25_000, extra, deal).unitPrice).toBe(
          now >= 10 && now < 20 ? 19_000 : 25_000 + extra,
        );
      }),
    ));

  test('a discount is never overstated', () =>
    holds(
      fc.property(priced, ({ listPrice, unitPrice }) => {
        const shortfall = 100 * (listPrice - unitPrice) - percentOff(listPrice, unitPrice) * listPrice;
        expect(shortfall >= 0 && shortfall < listPrice).toBe(true);
      }),
    ));
});

describe('checkout', () => {
  const asLines = (lines, fields = {}) =>
    lines.map((line, index) => ({
      ...line,
      productId: 'p',
      optionId: `${index}`,
      problem: null,
      deal: null,
      ...fields,
    }));

  test('tests stock, then the limit over all lines, then the total', () =>
    holds(
      fc.property(basket, fc.boolean(), between(0, 12), between(-1, 1), (goods, soldOut, allowance, off) => {
        const lines = asLines(goods, { deal: { id: 'd', perUserLimit: 12, allowance } });
        if (soldOut) lines.at(-1).problem = 'out_of_stock';
        const expected = [
          soldOut && 'out_of_stock',
          sumOf(goods, ({ qty }) => qty) > allowance && 'deal_limit',
          off && 'price_changed',
        ];
        expect(refusalOf(() => assertNewOrder(lines, totalsOf(lines).total + off))).toBe(
          expected.find(Boolean),
        );
      }),
    ));

  test('a reused order never costs more than the person saw', () =>
    holds(
      fc.property(basket, between(-2000, 2000), (goods, difference) => {
        const today = totalsOf(goods).total;
        const reuse = (seen: number) =>
          refusalOf(() => assertReuse(asLines(goods), today + difference, seen));
        expect([reuse(today + difference), reuse(today)]).toEqual([
          undefined,
          difference > 0 ? 'price_changed' : undefined,
        ]);
      }),
    ));

  test('merging keeps every unit, on one line for each item', () => {
    const choice = fc.record({
      productId: fc.constantFrom('a', 'b'),
      optionId: fc.constantFrom(null, 'x'),
      qty: between(1, 9),
    });
    const units = (choices) =>
      choices.flatMap(({ productId, optionId, qty }) => Array(qty).fill(productId + optionId)).sort();
    holds(
      fc.property(fc.array(choice), (choices) => {
        expect(units(mergeChoices(choices))).toEqual(units(choices));
        expect(mergeChoices(choices)).toHaveLength(new Set(units(choices)).size);
      }),
    );
  });
});

describe('orders', () => {
  test('an ended order never moves, and an open payment can only be confirmed', () =>
    holds(
      fc.property(
        fc.constantFrom(...orderStatuses),
        fc.constantFrom(...paymentStates),
        fc.constantFrom('buyer', 'operator', 'system'),
        between(0, 20),
        (status, paymentState, party, now) => {
          const moves = openMoves(
            orderMoves,
            { status, paymentState, holdEndsAt: 10, shippedAt: 0, lines: [], returns: [] },
            party,
            now,
          );
          const unpaid = status === 'pending_payment';
          if (status === 'cancelled' || status === 'refunded') expect(moves).toEqual([]);
          if (unpaid && paymentState === 'processing')
            expect(moves).toEqual(party === 'system' ? ['confirmPayment'] : []);
          expect(moves.includes('pay')).toBe(
            unpaid && party === 'buyer' && paymentState !== 'processing' && now < 10,
          );
          expect(moves.includes('cancel')).toBe(status === 'paid' && party !== 'system');
        },
      ),
    ));

  test('a number starts with the Korean date', () => {
    expect(orderNumber('2027-01-05T15:00:00Z', 4821)).toBe('270106-00004821');
  });

  test('returns in any instalments refund exactly the total, and complete only with the last', () =>
    holds(
      fc.property(basket, fc.infiniteStream(fc.nat()), (goods, draws) => {
        const { shipping, total } = totalsOf(goods);
        const order = {
          status: 'delivered',
          shipping,
          deliveredAt: 0,
          lines: goods.map((line, index) => ({ ...line, id: `${index}` })),
          returns: [] as any[],
        };
        const left = () => order.lines.filter(({ id }) => returnableQty(order, id) > 0);
        let refunded = 0;
        while (left().length > 0) {
          const { id } = left()[draws.next().value % left().length];
          const lines = [{ lineId: id, qty: 1 + (draws.next().value % returnableQty(order, id)) }];
          const { amount, complete } = returnRefund(order, lines);
          order.returns.push({ status: 'approved', lines });
          refunded += amount;
          expect(complete).toBe(left().length === 0);
        }
        expect(refunded).toBe(total);
      }),
    ));

  test("a fault's three months follow the Korean calendar", () => {
    expect(returnDeadline('2026-11-30T07:00:00+09:00', true)).toEqual(new Date('2027-02-28T07:00:00+09:00'));
  });
});

describe('the family', () => {
  const TODAY = '2027-01-06';
  const haru = {
    id: 'h',
    name: '하루',
    birthDate: '2025-11-06',
    dueDate: null,
    allergens: ['egg', 'soy'] as const,
  };
  const expected = { id: 'e', name: '', birthDate: null, dueDate: '2027-03-17', allergens: [] };

  test('a shelf is by age, or by week before birth', () => {
    expect(
      [haru, expected, { birthDate: null, dueDate: null }].map((child) => shelfReason(child, TODAY)),
    ).toEqual([{ kind: 'age', months: 14 }, { kind: 'pregnancy', week: 30 }, null]);
  });

  test('a warning names the child, for a shared allergen or an age not yet reached', () =>
    holds(
      fc.property(
        fc.option(fc.subarray(['egg', 'milk'] as const)),
        fc.option(between(0, 30)),
        (allergens, ageMinMonths) => {
          expect(familyWarnings({ allergens, ageMinMonths }, [expected, haru], TODAY)).toMatchObject([
            ...(allergens?.includes('egg')
              ? [{ kind: 'allergy', childName: '하루', allergens: ['egg'] }]
              : []),
            ...(ageMinMonths! > 14
              ? [{ kind: 'too_young', childName: '하루', months: 14, fromMonths: ageMinMonths }]
              : []),
          ]);
        },
      ),
    ));
});

test('texts fall back to what the operator typed, and few buyers are not shown', () => {
  expect([categoryName('bath', 'en'), categoryName('constructor', 'en')]).toEqual(['Bath', 'constructor']);
  expect([
    inLanguage('en', '젖병', 'Bottle'),
    inLanguage('en', '젖병', null),
    inLanguage('ko', '젖병', 'Bottle'),
  ]).toEqual(['Bottle', '젖병', '젖병']);
  expect([shownFamilies(4), shownFamilies(5)]).toEqual([null, 5]);
});
