import { liveDeal } from '@dodam/domain/rules/shop/prices';
import type { Deal, Product } from '@dodam/domain/schemas/shop/products';
import { useClockValue } from '../useClock';

/** Redraws when a deal of this product starts or ends, and at no other tick. */
export function useLiveDeal({ deal, nextDeal }: Product): Deal | null {
  const deals = [deal, nextDeal];
  const place = useClockValue((now) => deals.indexOf(liveDeal(deals, now)), 500);
  return deals[place] ?? null;
}
