import { shelfFilter, shelfReason } from '@dodam/domain/rules/shop/family';
import { useState } from 'react';
import { useChildren } from '@/libs/hooks/account/useChildren';
import { today } from '@/libs/stores/clock';
import type { ProductFilter } from './useCatalog';

export interface SearchFilters extends Pick<ProductFilter, 'category' | 'minPrice' | 'maxPrice' | 'sort'> {
  /** A child of the family, or else an age in months. */
  age?: { childId: string } | { months: number };
  inStock?: boolean;
}

export const countFilters = ({ category, age, minPrice, maxPrice, inStock }: SearchFilters): number =>
  [category, age, minPrice ?? maxPrice, inStock].filter(Boolean).length;

/** The filters of Search, and the query that they make. A child's filter is the one of their shelf. */
export function useSearchFilters(childId: string | undefined) {
  const [filters, setFilters] = useState<SearchFilters>(childId ? { age: { childId }, sort: 'reviews' } : {});
  const family = useChildren();
  const children = (family.data?.items ?? []).flatMap((child) => {
    const reason = shelfReason(child, today());
    return reason ? [{ ...child, query: shelfFilter(reason) }] : [];
  });

  const { age, inStock, ...rest } = filters;
  const byAge =
    age &&
    ('months' in age ? { ageMonths: age.months } : children.find(({ id }) => id === age.childId)?.query);
  const query: ProductFilter = { ...rest, ...byAge, inStock: inStock ? 'true' : undefined };

  return {
    filters,
    children,
    query,
    change: (changed: SearchFilters) => setFilters((before) => ({ ...before, ...changed })),
    reset: () => setFilters({ sort: filters.sort }),
  };
}

export type SearchState = ReturnType<typeof useSearchFilters>;
