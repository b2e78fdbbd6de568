import { getCart } from '@dodam/domain/endpoints/shop/cart';
import { getOrder, listOrders, payOrder, placeOrder } from '@dodam/domain/endpoints/shop/orders';
import type { Refusal } from '@dodam/domain/refusals/common';
import { paymentDeclined } from '@dodam/domain/refusals/money';
import { isBefore } from '@dodam/domain/rules/time';
import type { Order } from '@dodam/domain/schemas/shop/orders';
import { useEffect, useEffectEvent } from 'react';
import { call, type Input } from '@/libs/api/client';
import { ApiError, hasCode } from '@/libs/api/errors';
import { PaymentGateway } from '@/libs/api/paymentGateway';
import { refresh } from '@/libs/api/queryClient';
import { serverNow } from '@/libs/stores/clock';
import { useOnline } from '@/libs/stores/connection';
import { savedValue } from '@/libs/stores/saved';
import { currentLanguage } from '@/libs/stores/settings';
import { useScreenState } from '../useScreenState';
import { showOrder } from './useOrders';

type OrderRequest = Input<typeof placeOrder>['body'];

/**
 * The payment whose outcome the person has not seen. It is written before any money moves, so that after a lost
 * reply or a killed app we look at that order instead of making another.
 */
const unseenPayment = savedValue<{ orderId: string; request?: string }>('unseen payment');

const isCharged = ({ paymentState }: Order) => paymentState === 'paid' || paymentState === 'processing';

const asApiError = ({ status, code, sentence }: Refusal) =>
  new ApiError('server_error', status, { title: code, status, code, detail: sentence[currentLanguage()] });

async function unseenOrder(): Promise<{ order: Order; request?: string } | null> {
  const unseen = await unseenPayment.read();
  if (!unseen) return null;
  try {
    const order = await call(getOrder, { params: { id: unseen.orderId } });
    showOrder(order);
    if (isCharged(order) || order.status === 'pending_payment') return { order, request: unseen.request };
  } catch (error) {
    if (!hasCode(error, 'not_found')) throw error;
  }
  await unseenPayment.erase();
  return null;
}

/** Resolves with the order once it is paid, or while the processor is still deciding. */
export async function payForOrder(id: string, paymentMethod: string, request?: string): Promise<Order> {
  const params = { id };
  await unseenPayment.write({ orderId: id, request });
  try {
    const order = await PaymentGateway.confirm({
      paymentMethod,
      submit: (method) => call(payOrder, { params, body: { paymentMethod: method } }),
      open: {
        isOpen: ({ paymentState }) => paymentState === 'processing',
        reread: () => call(getOrder, { params }),
      },
    });
    showOrder(order);
    // A decline that came late is an answer, not a refusal, but the screens treat both alike.
    if (order.paymentState === 'declined') throw asApiError(paymentDeclined());
    return order;
  } catch (error) {
    if (hasCode(error, 'payment_declined')) await unseenPayment.erase();
    throw error;
  } finally {
    void refresh(getCart, listOrders);
  }
}

/** Orders and pays. While an earlier payment's outcome is unseen, it finishes that one instead. */
export async function orderAndPay(body: OrderRequest, paymentMethod: string): Promise<Order> {
  const request = JSON.stringify(body);
  const earlier = await unseenOrder();
  if (earlier && isCharged(earlier.order)) return earlier.order;
  const isRetry = earlier?.request === request && isBefore(serverNow(), earlier.order.holdEndsAt);
  const { id } = isRetry ? earlier.order : await call(placeOrder, { body });
  return payForOrder(id, paymentMethod, request);
}

/** Order detail calls this: once the person has seen the charge, their next purchase is a new one. */
export function usePaymentSeen(order: Order): void {
  const charged = isCharged(order);
  useEffect(() => {
    if (!charged) return;
    void unseenPayment
      .read()
      .then((unseen) => (unseen?.orderId === order.id ? unseenPayment.erase() : undefined));
  }, [order.id, charged]);
}

/** Opens an order that was charged without the person seeing it, after a restart or on reconnecting. */
export function useUnseenPayment(open: (order: Order) => void, paused = false): void {
  const { focused } = useScreenState();
  const watching = useOnline() && focused && !paused;
  const onFound = useEffectEvent(open);
  useEffect(() => {
    if (!watching) return;
    let current = true;
    unseenOrder().then(
      (found) => current && found && isCharged(found.order) && onFound(found.order),
      // The next look, or the next tap on Pay, asks again.
      () => undefined,
    );
    return () => {
      current = false;
    };
  }, [watching]);
}
