import { openMoves } from '@dodam/domain/rules/moves';
import { orderMoves } from '@dodam/domain/rules/shop/orders';
import { sumOf } from '@dodam/domain/rules/shop/prices';
import { useState } from 'react';
import { AwaitedScreen } from '@/components/shop/AwaitedScreen';
import { RefundSheet } from '@/components/shop/operator/RefundSheet';
import { ReturnDecision } from '@/components/shop/operator/ReturnDecision';
import { ShipSheet } from '@/components/shop/operator/ShipSheet';
import { OrderProgress } from '@/components/shop/orders/OrderProgress';
import { Receipt } from '@/components/shop/orders/Receipt';
import { ReturnCard } from '@/components/shop/orders/ReturnCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAnyOrder, useOrderMoves, useReturnMoves, useShipping } from '@/libs/hooks/shop/useFulfilment';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { serverNow } from '@/libs/stores/clock';
import { confirm } from '@/libs/stores/dialog';

export default function AnyOrderScreen({ route: { params } }: ScreenProps<'AdminOrder'>) {
  const { orders: t } = useShopOperatorText();
  const buyer = useOrderText();
  const { won } = useFormat();
  const query = useAnyOrder(params.id);
  const act = useOrderMoves();
  const shipping = useShipping();
  const decide = useReturnMoves();
  const [sheet, setSheet] = useState<'ship' | 'cancel' | 'refund'>();
  const order = query.data;
  if (!order) return <AwaitedScreen title={buyer.order.title} query={query} />;

  const moves = openMoves(orderMoves, order, 'operator', serverNow());
  const input = { params: { id: order.id } };
  const close = () => setSheet(undefined);
  const refundable = won(order.total - sumOf(order.refunds, ({ amount }) => amount));

  async function deliver() {
    if (await confirm({ ...t.deliverAsk, action: t.deliver })) await act.deliver(input);
  }

  const footer = moves.includes('ship') ? (
    <Button needsNetwork label={t.ship} onPress={() => setSheet('ship')} />
  ) : (
    moves.includes('deliver') && (
      <Button needsNetwork variant="secondary" label={t.deliver} onPress={deliver} />
    )
  );

  return (
    <Screen title={buyer.order.title} footer={footer}>
      <OrderProgress order={order} headline={order.addressSnapshot.recipient} />
      {order.returns.map((asked) => (
        <ReturnCard key={asked.id} asked={asked} order={order}>
          <ReturnDecision asked={asked} order={order} moves={decide} />
        </ReturnCard>
      ))}
      <Receipt order={order} />
      {(['cancel', 'refund'] as const)
        .filter((move) => moves.includes(move))
        .map((move) => (
          <Button key={move} needsNetwork variant="danger" label={t[move]} onPress={() => setSheet(move)} />
        ))}
      {sheet === 'ship' && <ShipSheet order={order} shipping={shipping} onClose={close} />}
      {(sheet === 'cancel' || sheet === 'refund') && (
        <RefundSheet
          title={t[sheet]}
          cost={t.refundCost(refundable)}
          action={t[sheet]}
          asksRestock={sheet === 'refund'}
          onRefund={(body) => act[sheet]({ ...input, body })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
