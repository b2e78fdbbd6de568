import { getProduct } from '@dodam/domain/endpoints/shop/catalog';
import { getProductStanding } from '@dodam/domain/endpoints/shop/interests';
import { getOrder } from '@dodam/domain/endpoints/shop/orders';
import {
  listProductReviews,
  removeProductReview,
  saveProductReview,
} from '@dodam/domain/endpoints/shop/reviews';
import { useApiMutation, usePagedQuery } from '../useApi';

export const useProductReviews = (id: string) =>
  usePagedQuery(listProductReviews, { params: { id } }, { keep: true });

const refreshes = [listProductReviews, getProductStanding, getProduct, getOrder];

export const useSaveProductReview = () => useApiMutation(saveProductReview, { refreshes });

export const useRemoveProductReview = () => useApiMutation(removeProductReview, { refreshes });
