import { dealLimit, nothingToOrder, orderTooLarge, outOfStock, priceChanged } from '../../refusals/shop';
import { MAX_WON } from '../../schemas/common';
import { sumOf, totalsOf } from './prices';

export const MAX_QTY = 999;
export const MAX_CART_LINES = 100;
export const MAX_DELIVERY_NOTE = 100;

export const lineProblems = ['unavailable', 'option_removed', 'out_of_stock', 'not_enough_stock'] as const;
export type LineProblem = (typeof lineProblems)[number];

/** `available` counts the person's own hold, which never makes their cart look sold out. */
export function stockProblem(qty: number, available: number): LineProblem | null {
  if (available === 0) return 'out_of_stock';
  return qty > available ? 'not_enough_stock' : null;
}

/** How many more this person may buy under a deal. */
export const dealAllowance = (perUserLimit: number, bought: number): number =>
  Math.max(0, perUserLimit - bought);

interface Choice {
  productId: string;
  optionId: string | null;
  qty: number;
}

interface CheckoutLine extends Choice {
  unitPrice: number;
  listPrice: number;
  problem: LineProblem | null;
  deal: { id: string; perUserLimit: number; allowance: number } | null;
}

const choiceKey = (choice: Choice): string => `${choice.productId}/${choice.optionId}`;

/** One line for each product and option, with the quantities added up. */
export function mergeChoices(choices: readonly Choice[]): Choice[] {
  const merged = new Map<string, Choice>();
  for (const choice of choices) {
    const earlier = merged.get(choiceKey(choice))?.qty ?? 0;
    merged.set(choiceKey(choice), { ...choice, qty: earlier + choice.qty });
  }
  return [...merged.values()];
}

function assertBuyable(lines: readonly CheckoutLine[]): void {
  if (lines.length === 0) throw nothingToOrder();
  const flagged = lines.filter((line) => line.problem);
  if (flagged.length > 0) throw outOfStock(flagged);
}

function assertWithinLimits(lines: readonly CheckoutLine[]): void {
  for (const { deal, productId } of lines) {
    if (!deal) continue;
    const wanted = sumOf(lines, (line) => (line.deal?.id === deal.id ? line.qty : 0));
    if (wanted > deal.allowance) throw dealLimit(productId, deal.perUserLimit, deal.allowance);
  }
}

/** Tests stock, then deal limits, then the total that the person saw. */
export function assertNewOrder(lines: readonly CheckoutLine[], expectedTotal: number): void {
  assertBuyable(lines);
  assertWithinLimits(lines);
  const { total } = totalsOf(lines);
  if (total !== expectedTotal) throw priceChanged(expectedTotal, total);
  if (total > MAX_WON) throw orderTooLarge(MAX_WON);
}

/**
 * The same lines again reuse the unpaid order at its own prices. The person may have seen its total, or
 * today's in the cart; they are asked again only if they would pay more than they saw.
 */
export function assertReuse(lines: readonly CheckoutLine[], heldTotal: number, expectedTotal: number): void {
  assertBuyable(lines);
  const sawDearerCart = expectedTotal > heldTotal && expectedTotal === totalsOf(lines).total;
  if (expectedTotal !== heldTotal && !sawDearerCart) throw priceChanged(expectedTotal, heldTotal);
}
