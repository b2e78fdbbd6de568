import { orderStatuses, type OrderStatus } from '@dodam/domain/rules/shop/orders';
import type { Order } from '@dodam/domain/schemas/shop/orders';
import { useState } from 'react';
import { FilterChips } from '@/components/admin/FilterChips';
import { OrderSlip } from '@/components/shop/operator/OrderSlip';
import { ShipSheet } from '@/components/shop/operator/ShipSheet';
import { SearchBox } from '@/components/shop/SearchBox';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useAllOrders, useShipping } from '@/libs/hooks/shop/useFulfilment';
import { useDebounced } from '@/libs/hooks/useDebounced';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

export default function AllOrdersScreen({ navigation }: ScreenProps<'AdminOrders'>) {
  const { orders: t } = useShopOperatorText();
  const { statuses } = useOrderText();
  const [status, setStatus] = useState<OrderStatus>('paid');
  const [typed, setTyped] = useState('');
  const orders = useAllOrders(status, useDebounced(typed.trim()));
  const shipping = useShipping();
  const [toShip, setToShip] = useState<Order>();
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
          <OrderSlip
            order={order}
            onShip={() => setToShip(order)}
            onOpen={() => navigation.navigate('AdminOrder', { id: order.id })}
          />
        )}
        empty={<EmptyState icon="cube-outline" title={t.none} />}
      />
      {toShip && <ShipSheet order={toShip} shipping={shipping} onClose={() => setToShip(undefined)} />}
    </Screen>
  );
}
