import { returnStatuses, type ReturnStatus } from '@dodam/domain/rules/shop/returns';
import type { ReturnWithOrder } from '@dodam/domain/schemas/shop/orders';
import { useState } from 'react';
import { FilterChips } from '@/components/admin/FilterChips';
import { ReturnDecision } from '@/components/shop/operator/ReturnDecision';
import { ReturnCard } from '@/components/shop/orders/ReturnCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useReturnMoves, useReturns } from '@/libs/hooks/shop/useFulfilment';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

export default function ReturnsScreen({ navigation }: ScreenProps<'AdminReturns'>) {
  const { returns: t } = useShopOperatorText();
  const buyer = useOrderText();
  const [status, setStatus] = useState<ReturnStatus>('requested');
  const moves = useReturnMoves();

  const header = (
    <FilterChips
      choices={returnStatuses}
      names={buyer.returns.statuses}
      value={status}
      onChange={setStatus}
    />
  );
  // The key keeps an open decision from passing to the next return when a row is recycled.
  const renderItem = ({ order, ...asked }: ReturnWithOrder) => (
    <ReturnCard key={asked.id} asked={asked} order={order}>
      <Row>
        <Button
          variant="link"
          label={buyer.order.number(order.number)}
          onPress={() => navigation.navigate('AdminOrder', { id: order.id })}
        />
      </Row>
      <ReturnDecision asked={asked} order={order} moves={moves} />
    </ReturnCard>
  );

  return (
    <Screen wide title={t.title} scroll={false}>
      <EndlessList
        query={useReturns(status)}
        keyOf={({ id }) => id}
        header={header}
        renderItem={renderItem}
        empty={<EmptyState icon="return-down-back-outline" title={t.none} />}
      />
    </Screen>
  );
}
