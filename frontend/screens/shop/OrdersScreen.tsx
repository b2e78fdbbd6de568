import type { Order } from '@dodam/domain/schemas/shop/orders';
import { OrderCard } from '@/components/shop/orders/OrderCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useBrowseAction } from '@/libs/hooks/shop/useBrowseAction';
import { showOrder, useOrders } from '@/libs/hooks/shop/useOrders';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { useOrderText } from '@/libs/i18n/shop/buying';

export default function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const { order: t } = useOrderText();
  const shop = useShopText();
  const orders = useOrders();
  const browse = useBrowseAction();

  function open(order: Order) {
    showOrder(order);
    navigation.navigate('Order', { id: order.id });
  }

  return (
    <Screen title={t.list} scroll={false} savedAt={orders.dataUpdatedAt} offlineNote={shop.offlineNote}>
      <EndlessList
        query={orders}
        keyOf={({ id }) => id}
        renderItem={(order) => <OrderCard order={order} onPress={() => open(order)} />}
        empty={<EmptyState icon="receipt-outline" title={t.none} note={t.noneHint} action={browse} />}
      />
    </Screen>
  );
}
