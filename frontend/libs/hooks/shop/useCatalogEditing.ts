import {
  changeDeal,
  changeProduct,
  createDeal,
  createProduct,
  endDeal,
  getAnyDeal,
  getAnyProduct,
  listAllDeals,
  listAllProducts,
  recallProduct,
} from '@dodam/domain/endpoints/shop/adminCatalog';
import { useApiMutation, useApiQuery, usePagedQuery } from '../useApi';

export const useAllProducts = (q: string) =>
  usePagedQuery(listAllProducts, { query: { q: q || undefined } }, { keepPrevious: true });

export const useAllDeals = () => usePagedQuery(listAllDeals);

// An editor starts from its first answer, so that must never be an old copy.
const fresh = { gcTime: 0 };

export const useAnyProduct = (id: string) => useApiQuery(getAnyProduct, { params: { id } }, fresh);

export const useAnyDeal = (id: string) => useApiQuery(getAnyDeal, { params: { id } }, fresh);

const refreshes = [listAllProducts, getAnyProduct, listAllDeals];

export const useProductEdits = () => ({
  create: useApiMutation(createProduct, { refreshes }).mutateAsync,
  change: useApiMutation(changeProduct, { refreshes }).mutateAsync,
  recall: useApiMutation(recallProduct, { refreshes }).mutateAsync,
});

export const useDealEdits = () => ({
  create: useApiMutation(createDeal, { refreshes }).mutateAsync,
  change: useApiMutation(changeDeal, { refreshes }).mutateAsync,
  end: useApiMutation(endDeal, { refreshes }).mutateAsync,
});
