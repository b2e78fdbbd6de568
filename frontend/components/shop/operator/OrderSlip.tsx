import { openMoves } from '@dodam/domain/rules/moves';
import { hasOpenReturn, hasRecall, orderMoves } from '@dodam/domain/rules/shop/orders';
import type { Order } from '@dodam/domain/schemas/shop/orders';
import { clsx } from 'clsx';
import { OrderBadge } from '@/components/shop/orders/OrderBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { serverNow } from '@/libs/stores/clock';

interface Props {
  order: Order;
  onOpen: () => void;
  onShip: () => void;
}

/** An order as whoever packs it needs it: for whom, and every line. */
export function OrderSlip({ order, onOpen, onShip }: Props) {
  const { orders: t } = useShopOperatorText();
  const buyer = useOrderText();
  const format = useFormat();
  const goods = useGoodsText();
  const { recipient } = order.addressSnapshot;
  return (
    <Card>
      <Touchable onPress={onOpen}>
        <Row>
          <Stack gap="xs" grow>
            <Row wrap>
              <Text variant="subheading">{recipient}</Text>
              <OrderBadge status={order.status} />
              {hasOpenReturn(order) && <Badge tone="warning">{buyer.returns.statuses.requested}</Badge>}
              {hasRecall(order) && <Badge tone="error">{buyer.order.recall}</Badge>}
            </Row>
            <Text variant="small" color="muted">
              {[order.number, format.dateTime(order.createdAt), format.won(order.total)].join(' · ')}
            </Text>
            {order.lines.map((line) => (
              <Text key={line.id}>
                {clsx(goods.title(line), goods.option(line) && `(${goods.option(line)})`)}{' '}
                <Text weight="bold">× {line.qty}</Text>
              </Text>
            ))}
          </Stack>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
      </Touchable>
      {openMoves(orderMoves, order, 'operator', serverNow()).includes('ship') && (
        <Row justify="flex-end">
          <Button
            small
            needsNetwork
            variant="secondary"
            icon="cube-outline"
            label={t.ship}
            spoken={`${t.ship}: ${recipient}`}
            onPress={onShip}
          />
        </Row>
      )}
    </Card>
  );
}
