import { buyAgain, getCart } from '@dodam/domain/endpoints/shop/cart';
import {
  askReturn,
  cancelOrder,
  confirmDelivery,
  getOrder,
  listOrders,
  withdrawReturn,
} from '@dodam/domain/endpoints/shop/orders';
import { RETURN_DAYS } from '@dodam/domain/rules/shop/returns';
import { SECOND } from '@dodam/domain/rules/time';
import type { Order } from '@dodam/domain/schemas/shop/orders';
import { useNavigation } from '@react-navigation/native';
import { setAnswer } from '@/libs/api/queryClient';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { confirm } from '@/libs/stores/dialog';
import { toast } from '@/libs/utils/toast';
import { useApiMutation, useApiQuery, usePagedQuery } from '../useApi';
import { showCart } from './useCart';

export const useOrders = () => usePagedQuery(listOrders, {}, { keep: true });

const isChanging = (order?: Order) =>
  order?.status === 'pending_payment' || order?.refunds.some(({ status }) => status === 'pending');

export const useOrder = (id: string) =>
  useApiQuery(
    getOrder,
    { params: { id } },
    { keep: true, refetchInterval: ({ state }) => (isChanging(state.data) ? 3 * SECOND : false) },
  );

export const showOrder = (order: Order): void => setAnswer(getOrder, { params: { id: order.id } }, order);

const refreshes = [getOrder, listOrders, getCart];

export const useAskReturn = () =>
  useApiMutation(askReturn, { refreshes, onSuccess: ({ order }) => showOrder(order) });

/** What a buyer can do to an order. Each move that cannot be undone asks first. */
export function useOrderActions({ id, status, total }: Order) {
  const t = useOrderText();
  const format = useFormat();
  const navigation = useNavigation();
  const cancel = useApiMutation(cancelOrder, { refreshes, onSuccess: showOrder });
  const deliver = useApiMutation(confirmDelivery, { refreshes, onSuccess: showOrder });
  const withdraw = useApiMutation(withdrawReturn, { refreshes });
  const refill = useApiMutation(buyAgain, { onSuccess: showCart });
  const input = { params: { id } };

  return {
    async cancel() {
      const question =
        status === 'paid'
          ? {
              title: t.order.cancelAsk,
              message: t.order.cancelCost(format.won(total)),
              action: t.order.cancel,
            }
          : { title: t.order.dropAsk, message: t.order.dropCost, action: t.order.drop };
      if (await confirm({ ...question, cancel: t.order.keep, danger: true })) await cancel.mutateAsync(input);
    },
    async confirmDelivery() {
      const message = t.order.receivedCost(RETURN_DAYS);
      if (await confirm({ title: t.order.receivedAsk, message, action: t.order.receivedYes }))
        await deliver.mutateAsync(input);
    },
    async withdrawReturn(returnId: string) {
      if (
        await confirm({
          title: t.returns.withdrawAsk,
          action: t.returns.withdraw,
          cancel: t.returns.keep,
          danger: true,
        })
      )
        await withdraw.mutateAsync({ params: { id: returnId } });
    },
    async buyAgain() {
      const { skipped } = await refill.mutateAsync(input);
      if (skipped > 0) toast(t.order.skipped(skipped));
      navigation.navigate('Cart');
    },
  };
}
