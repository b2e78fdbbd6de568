import { orderStatuses, type OrderStatus } from '@dodam/domain/rules/shop/orders';
import { useState } from 'react';
import { FilterChips } from '@/components/admin/FilterChips';
import { OrderCard } from '@/components/shop/orders/OrderCard';
import { SearchBox } from '@/components/shop/SearchBox';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useAllOrders } from '@/libs/hooks/shop/useFulfilment';
import { useDebounced } from '@/libs/hooks/useDebounced';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

export default function AllOrdersScreen({ navigation }: ScreenProps<'AdminOrders'>) {
  const { orders: t } = useShopOperatorText();
  const { statuses } = useOrderText();
  const [status, setStatus] = useState<OrderStatus>('paid');
  const [typed, setTyped] = useState('');
  const orders = useAllOrders(status, useDebounced(typed.trim()));
  return (
    <Screen wide title={t.title} scroll={false}>
      <SearchBox label={t.search} value={typed} maxLength={20} onChangeText={setTyped}>
        {typed === '' && (
          <FilterChips choices={orderStatuses} names={statuses} value={status} onChange={setStatus} />
        )}
      </SearchBox>
      <EndlessList
        query={orders}
        keyOf={({ id }) => id}
        renderItem={(order) => (
          <OrderCard order={order} onPress={() => navigation.navigate('AdminOrder', { id: order.id })} />
        )}
        empty={<EmptyState icon="cube-outline" title={t.none} />}
      />
    </Screen>
  );
}
