import { quoteOrder } from '@dodam/domain/endpoints/shop/orders';
import type { Order } from '@dodam/domain/schemas/shop/orders';
import { useState } from 'react';
import type { Input } from '@/libs/api/client';
import { hasCode } from '@/libs/api/errors';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { confirm } from '@/libs/stores/dialog';
import { useApiQuery } from '../useApi';
import { useAtInstant } from './useAtInstant';
import { expiriesOf } from './useCart';
import { orderAndPay, useUnseenPayment } from './usePayment';

export type Goods = NonNullable<Input<typeof quoteOrder>['body']>;

/** `seenTotal` is what the screen before showed. Nobody pays more than that without agreeing to it. */
export function useCheckout(goods: Goods, seenTotal: number | undefined, onPaid: (order: Order) => void) {
  const t = useOrderText();
  const format = useFormat();
  const [paying, setPaying] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const [agreed, setAgreed] = useState(seenTotal);

  // Paying empties the cart, and a quote fetched just then would be refused.
  const query = useApiQuery(quoteOrder, { body: goods }, { gcTime: 0, enabled: !paying });
  const total = query.data?.total;
  if (agreed === undefined && total !== undefined) setAgreed(total);
  useAtInstant(expiriesOf(query.data), query.refetch);
  useUnseenPayment(onPaid, paying);

  const priceChange =
    agreed !== undefined && total !== undefined && total !== agreed
      ? t.checkout.oldAndNew(format.won(agreed), format.won(total))
      : undefined;

  async function pay(delivery: { addressId: string; note: string }, paymentMethod: string) {
    if (total === undefined) return;
    if (total > (agreed ?? total)) {
      const action = t.checkout.pay(format.won(total));
      if (!(await confirm({ title: t.checkout.confirmPrice, message: priceChange, action }))) return;
    }
    setAgreed(total);
    setFailure(undefined);
    setPaying(true);
    try {
      onPaid(await orderAndPay({ ...goods, ...delivery, expectedTotal: total }, paymentMethod));
    } catch (error) {
      // A changed price has its own notice, which the fresh quote brings.
      if (!hasCode(error, 'price_changed')) setFailure(error);
      setPaying(false);
    }
  }

  return { query, priceChange, failure, pay };
}
