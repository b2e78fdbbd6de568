import { listOwedRefunds, retryRefund } from '@dodam/domain/endpoints/money/payments';
import {
  approveReturn,
  cancelAnyOrder,
  deliverOrder,
  getAnyOrder,
  listAllOrders,
  listReturns,
  refundOrder,
  rejectReturn,
  shipOrder,
} from '@dodam/domain/endpoints/shop/adminOrders';
import type { OrderStatus } from '@dodam/domain/rules/shop/orders';
import type { ReturnStatus } from '@dodam/domain/rules/shop/returns';
import { create } from 'zustand';
import { useApiMutation, useApiQuery, usePagedQuery } from '../useApi';

/** An order number finds its order in any state. */
export const useAllOrders = (status: OrderStatus, number: string) =>
  usePagedQuery(listAllOrders, { query: number ? { number } : { status } });

export const useAnyOrder = (id: string) => useApiQuery(getAnyOrder, { params: { id } });

export const useReturns = (status: ReturnStatus) => usePagedQuery(listReturns, { query: { status } });

export const useOwedRefunds = () => usePagedQuery(listOwedRefunds);

const refreshes = [listAllOrders, getAnyOrder, listReturns, listOwedRefunds];

// A day's parcels nearly all leave with one carrier.
const useLastCarrier = create(() => ({ carrier: '' }));

export function useShipping() {
  const ship = useApiMutation(shipOrder, {
    refreshes,
    onSuccess: (_, { body }) => useLastCarrier.setState({ carrier: body.carrier }),
  });
  return { ship: ship.mutateAsync, lastCarrier: useLastCarrier().carrier };
}

export const useOrderMoves = () => ({
  deliver: useApiMutation(deliverOrder, { refreshes }).mutateAsync,
  cancel: useApiMutation(cancelAnyOrder, { refreshes }).mutateAsync,
  refund: useApiMutation(refundOrder, { refreshes }).mutateAsync,
});

export const useReturnMoves = () => ({
  approve: useApiMutation(approveReturn, { refreshes }).mutateAsync,
  reject: useApiMutation(rejectReturn, { refreshes }).mutateAsync,
});

export const useRetryRefund = () => useApiMutation(retryRefund, { refreshes }).mutateAsync;
