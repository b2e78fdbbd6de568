import { hasOpenReturn, hasRecall } from '@dodam/domain/rules/shop/orders';
import type { Order } from '@dodam/domain/schemas/shop/orders';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { OrderBadge } from './OrderBadge';

export function OrderCard({ order, onPress }: { order: Order; onPress: () => void }) {
  const t = useOrderText();
  const format = useFormat();
  const goods = useGoodsText();
  const [first, ...others] = order.lines;
  const title = first ? goods.title(first) : '';
  return (
    <Card onPress={onPress} gap="md">
      <Row justify="space-between" wrap>
        <Row wrap>
          <OrderBadge status={order.status} />
          {hasOpenReturn(order) && <Badge tone="warning">{t.returns.statuses.requested}</Badge>}
          {hasRecall(order) && <Badge tone="error">{t.order.recall}</Badge>}
        </Row>
        <Text variant="small" color="muted">
          {format.day(order.createdAt)}
        </Text>
      </Row>
      <Row gap="md">
        <Picture url={first?.image} width={64} />
        <Stack gap="none" grow align="flex-start">
          <Text lines={2}>{others.length > 0 ? t.order.andMore(title, others.length) : title}</Text>
          <Text variant="subheading" weight="bold">
            {format.won(order.total)}
          </Text>
          <Text variant="caption" color="muted">
            {t.order.number(order.number)}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}
