import type { OrderStatus } from '@dodam/domain/rules/shop/orders';
import type { Order } from '@dodam/domain/schemas/shop/orders';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { OrderBadge } from './OrderBadge';

const JOURNEY: OrderStatus[] = ['pending_payment', 'paid', 'shipped', 'delivered'];

function useSteps(order: Order): TimelineStep[] {
  const t = useOrderText();
  const format = useFormat();
  const reached = JOURNEY.indexOf(order.status);
  const ahead = reached < 0 ? [] : JOURNEY.slice(reached + 1);

  const past = order.timeline.map(({ status: wire, at, amount, note }): TimelineStep => {
    const status = wire as OrderStatus;
    const name = status === 'pending_payment' ? t.order.ordered : t.statuses[status];
    const isCurrent = status === order.status && ahead.length > 0;
    const parcel =
      status === 'shipped' && order.carrier && t.order.tracking(order.carrier, order.trackingNumber ?? '');
    return {
      title: clsx(name, amount !== null && format.won(amount)),
      note: format.dateTime(at),
      state: !JOURNEY.includes(status) ? 'stopped' : isCurrent ? 'current' : 'done',
      extra: (parcel || note) && (
        <Text variant="small" selectable>
          {parcel || note}
        </Text>
      ),
    };
  });
  return [...past, ...ahead.map((status) => ({ title: t.statuses[status], state: 'ahead' as const }))];
}

/** Where an order stands, for its buyer and for the operator. `children` go above the timeline. */
export function OrderProgress({
  order,
  headline,
  children,
}: {
  order: Order;
  headline: string;
  children?: ReactNode;
}) {
  const t = useOrderText();
  const goods = useGoodsText();
  return (
    <>
      <Stack gap="xs">
        <OrderBadge status={order.status} />
        <Text role="heading" variant="title">
          {headline}
        </Text>
        <Text variant="small" color="muted" selectable>
          {t.order.number(order.number)}
        </Text>
      </Stack>
      {order.endedBecause && <Banner tone="neutral">{t.endings[order.endedBecause]}</Banner>}
      {order.paymentState === 'processing' && <Banner icon="time">{t.order.processing}</Banner>}
      {order.lines
        .filter(({ recallNotice }) => recallNotice)
        .map((line) => (
          <Banner key={line.id} tone="error" title={t.order.recalled(goods.title(line))}>
            {line.recallNotice}
          </Banner>
        ))}
      {children}
      <Card>
        <Timeline steps={useSteps(order)} />
      </Card>
    </>
  );
}
