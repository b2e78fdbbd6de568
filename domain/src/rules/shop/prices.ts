import { isWithin, type Instant } from '../time';

export const SHIPPING_FEE = 3_000;
export const FREE_SHIPPING_FROM = 30_000;

interface Period {
  startsAt: Instant;
  endsAt: Instant;
}

/** The one that is live at `now`. With a product's `deal` and `nextDeal`, a screen needs no reload. */
export const liveDeal = <Deal extends Period>(deals: readonly (Deal | null)[], now: Instant): Deal | null =>
  deals.find((deal) => deal && isWithin(now, deal.startsAt, deal.endsAt)) ?? null;

/** During a deal every option sells at the deal price. */
export function priceUnit(price: number, extraPrice: number, deal: { dealPrice: number } | null) {
  const listPrice = price + extraPrice;
  return { listPrice, unitPrice: deal?.dealPrice ?? listPrice };
}

/** Rounded down, so that a discount is never overstated. */
export const percentOff = (listPrice: number, unitPrice: number): number =>
  Math.floor(((listPrice - unitPrice) * 100) / listPrice);

export const missingForFreeShipping = (subtotal: number): number =>
  Math.max(0, FREE_SHIPPING_FROM - subtotal);

export const shippingFor = (subtotal: number): number =>
  missingForFreeShipping(subtotal) > 0 ? SHIPPING_FEE : 0;

export const sumOf = <Item>(items: readonly Item[], amount: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + amount(item), 0);

interface PricedLine {
  qty: number;
  unitPrice: number;
  listPrice: number;
  problem?: string | null;
}

export const savingsOf = (lines: readonly PricedLine[]): number =>
  sumOf(lines, (line) => (line.listPrice - line.unitPrice) * line.qty);

/** Flagged lines are left out, and nothing to send costs no shipping. */
export function totalsOf(lines: readonly PricedLine[]) {
  const buyable = lines.filter((line) => !line.problem);
  const subtotal = sumOf(buyable, (line) => line.unitPrice * line.qty);
  const shipping = buyable.length > 0 ? shippingFor(subtotal) : 0;
  return { subtotal, shipping, total: subtotal + shipping, savings: savingsOf(buyable) };
}
