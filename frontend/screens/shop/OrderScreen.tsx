import { openMoves } from '@dodam/domain/rules/moves';
import { orderMoves } from '@dodam/domain/rules/shop/orders';
import { canAskReturn, returnMoves } from '@dodam/domain/rules/shop/returns';
import type { Order, OrderLine } from '@dodam/domain/schemas/shop/orders';
import { useState } from 'react';
import { PaymentMethodCard } from '@/components/money/PaymentMethodCard';
import { AwaitedScreen } from '@/components/shop/AwaitedScreen';
import { LineRow } from '@/components/shop/orders/LineRow';
import { OrderProgress } from '@/components/shop/orders/OrderProgress';
import { PaymentNotice } from '@/components/shop/orders/PaymentNotice';
import { Receipt } from '@/components/shop/orders/Receipt';
import { ReturnCard } from '@/components/shop/orders/ReturnCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { usePaymentChoice } from '@/libs/hooks/money/usePaymentChoice';
import { useOrder, useOrderActions } from '@/libs/hooks/shop/useOrders';
import { payForOrder, usePaymentSeen } from '@/libs/hooks/shop/usePayment';
import { useHasPassed } from '@/libs/hooks/useClock';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { serverNow } from '@/libs/stores/clock';

type Props = ScreenProps<'Order'>;

export default function OrderScreen({ route, navigation }: Props) {
  const t = useOrderText();
  const query = useOrder(route.params.id);
  if (query.data)
    return (
      <OrderPage
        key={query.data.id}
        order={query.data}
        savedAt={query.dataUpdatedAt}
        navigation={navigation}
      />
    );
  return <AwaitedScreen title={t.order.title} query={query} />;
}

function OrderPage({
  order,
  savedAt,
  navigation,
}: { order: Order; savedAt: number } & Pick<Props, 'navigation'>) {
  const t = useOrderText();
  const shop = useShopText();
  const { won } = useFormat();
  const actions = useOrderActions(order);
  const payment = usePaymentChoice();
  const [failure, setFailure] = useState<unknown>();
  usePaymentSeen(order);

  const holdEnded = useHasPassed(order.holdEndsAt);
  const moves = openMoves(orderMoves, order, 'buyer', serverNow());
  const payable = moves.includes('pay') && !holdEnded;
  const { method } = payment;

  async function pay() {
    setFailure(undefined);
    if (method) await payForOrder(order.id, method).catch(setFailure);
  }

  const footer = payable ? (
    <Button needsNetwork label={t.checkout.pay(won(order.total))} disabled={!method} onPress={pay} />
  ) : moves.includes('deliver') ? (
    <Button needsNetwork label={t.order.received} onPress={actions.confirmDelivery} />
  ) : (
    order.status !== 'pending_payment' && (
      <Button needsNetwork variant="secondary" label={t.order.buyAgain} onPress={actions.buyAgain} />
    )
  );

  const renderLine = (line: OrderLine) => (
    <>
      <Touchable onPress={() => navigation.navigate('Product', { id: line.productId })}>
        <LineRow line={line} />
      </Touchable>
      {order.status === 'delivered' && (
        <Button
          needsNetwork
          variant="link"
          icon="star-outline"
          label={line.reviewed ? shop.reviews.edit : shop.reviews.write}
          onPress={() => navigation.navigate('ProductReviewEditor', { id: line.productId })}
        />
      )}
    </>
  );

  return (
    <Screen title={t.order.title} savedAt={savedAt} offlineNote={shop.offlineNote} footer={footer}>
      <OrderProgress order={order} headline={t.headlines[order.status]}>
        {payable && <PaymentNotice failure={failure} holdEndsAt={order.holdEndsAt} />}
        {payable && <PaymentMethodCard choice={payment} />}
        {[...order.returns].reverse().map((asked) => (
          <ReturnCard key={asked.id} asked={asked} order={order}>
            {openMoves(returnMoves, asked, 'buyer', serverNow()).includes('withdraw') && (
              <Button
                small
                needsNetwork
                variant="secondary"
                label={t.returns.withdraw}
                onPress={() => actions.withdrawReturn(asked.id)}
              />
            )}
          </ReturnCard>
        ))}
      </OrderProgress>
      <Receipt order={order} renderLine={renderLine} />
      {canAskReturn(order, true, serverNow()) && (
        <Button
          needsNetwork
          variant="secondary"
          label={t.returns.title}
          onPress={() => navigation.navigate('Return', { id: order.id })}
        />
      )}
      {(moves.includes('cancel') || moves.includes('drop')) && (
        <Button
          needsNetwork
          variant="danger"
          label={moves.includes('drop') ? t.order.drop : t.order.cancel}
          onPress={actions.cancel}
        />
      )}
    </Screen>
  );
}
