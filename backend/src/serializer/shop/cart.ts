import { dealAllowance, stockProblem, type LineProblem } from '@dodam/domain/rules/shop/checkout';
import { priceUnit, totalsOf } from '@dodam/domain/rules/shop/prices';
import { isBefore } from '@dodam/domain/rules/time';
import { extend } from '../../core/extend';
import type { Offer, Shopper } from '../../repository/shop/cart';
import { optionIdOf } from './products';

function withdrawn(offer: Offer): LineProblem | null {
  if (!offer.active) return 'unavailable';
  return offer.removed ? 'option_removed' : null;
}

export function pricedLine({ pending }: Shopper, offer: Offer, item: { id: string; qty: number }) {
  const { deal } = offer;
  const available = withdrawn(offer) ? 0 : offer.stock + (pending?.held[offer.variantId] ?? 0);
  return extend(offer, {
    id: item.id,
    qty: item.qty,
    ...priceUnit(offer.price, offer.extraPrice, deal),
    optionId: optionIdOf(offer),
    available,
    problem: withdrawn(offer) ?? stockProblem(item.qty, available),
    deal: deal && {
      ...deal,
      endsAt: new Date(deal.endsAt),
      allowance: dealAllowance(deal.perUserLimit, deal.bought),
    },
  });
}
export type PricedLine = ReturnType<typeof pricedLine>;

/** In the order added. */
export const cartLines = (shopper: Shopper): PricedLine[] =>
  shopper.offers
    .flatMap((offer) => (offer.cartItem ? pricedLine(shopper, offer, offer.cartItem) : []))
    .sort((a, b) => (a.id < b.id ? -1 : 1));

export const cartAnswer = (shopper: Shopper, now: Date, lines = cartLines(shopper)) => ({
  lines,
  ...totalsOf(lines),
  unpaidOrder:
    shopper.pending && isBefore(now, shopper.pending.holdEndsAt)
      ? { ...shopper.pending, holdEndsAt: new Date(shopper.pending.holdEndsAt) }
      : null,
});
