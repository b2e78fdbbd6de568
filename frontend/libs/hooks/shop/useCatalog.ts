import { getProduct, listCategories, listProducts, listShelves } from '@dodam/domain/endpoints/shop/catalog';
import { listSavedProducts } from '@dodam/domain/endpoints/shop/interests';
import type { Product } from '@dodam/domain/schemas/shop/products';
import type { Input } from '@/libs/api/client';
import { keyOf, queryClient } from '@/libs/api/queryClient';
import { useOnline } from '@/libs/stores/connection';
import { useApiQuery, usePagedQuery } from '../useApi';

export type ProductFilter = NonNullable<Input<typeof listProducts>['query']>;

/** What was typed is not kept on the device, since every few letters would be another list. */
export const useProducts = (query: ProductFilter) =>
  usePagedQuery(listProducts, { query }, { keep: !query.q, keepPrevious: useOnline() });

export const useCategories = () => useApiQuery(listCategories, {}, { keep: true });

export const useShelves = () => useApiQuery(listShelves, {}, { keep: true });

export const useSavedProducts = () => usePagedQuery(listSavedProducts, {}, { keep: true });

export const useProduct = (id: string) => useApiQuery(getProduct, { params: { id } }, { keep: true });

/** Lets a product's page draw from what a list knew, until its own answer arrives. */
export function rememberProduct(product: Product): void {
  queryClient.setQueryData(keyOf(getProduct, { params: { id: product.id } }), product);
}
