import type { ReturnStatus } from '@dodam/domain/rules/shop/returns';
import type { Order, OrderReturn } from '@dodam/domain/schemas/shop/orders';
import type { ReactNode } from 'react';
import { Photos } from '@/components/shop/Photos';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';
import type { Tone } from '@/styles/theme';
import { LineRow } from './LineRow';

const statusTones: Record<ReturnStatus, Tone> = {
  requested: 'warning',
  approved: 'good',
  rejected: 'error',
  withdrawn: 'neutral',
};

/** `children` are the moves that are open to whoever looks at it. */
export function ReturnCard({
  asked,
  order,
  children,
}: {
  asked: OrderReturn;
  order: Order;
  children?: ReactNode;
}) {
  const { returns: t } = useOrderText();
  const format = useFormat();
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Badge tone={statusTones[asked.status]}>{t.statuses[asked.status]}</Badge>
        <Text variant="small" color="muted">
          {format.dateTime(asked.decidedAt ?? asked.createdAt)}
        </Text>
      </Row>
      {asked.lines.map(({ lineId, qty }) => {
        const line = order.lines.find(({ id }) => id === lineId);
        return line && <LineRow key={lineId} line={line} qty={qty} />;
      })}
      <Text>
        <Text weight="semibold">{asked.fault ? t.fault : t.changedMind}</Text> · {asked.reason}
      </Text>
      <Photos key={asked.id} urls={asked.photos} />
      {asked.decisionNote && <Banner tone="neutral">{t.answer(asked.decisionNote)}</Banner>}
      {children}
    </Card>
  );
}
