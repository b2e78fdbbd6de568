import type { Order, OrderLine } from '@dodam/domain/schemas/shop/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AddressLines } from '@/components/account/AddressLines';
import { RefundRows } from '@/components/account/RefundRows';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { LineRow } from './LineRow';
import { Totals } from './Totals';

interface Props {
  order: Order;
  renderLine?: (line: OrderLine) => ReactNode;
}

/** The goods, the money in both directions, and the address. */
export function Receipt({ order, renderLine = (line) => <LineRow line={line} /> }: Props) {
  const t = useOrderText();
  return (
    <>
      <Card gap="md">
        {order.lines.map((line) => (
          <View key={line.id}>{renderLine(line)}</View>
        ))}
        <Divider />
        <Totals amounts={order} label={order.paidAt ? t.order.paid : undefined} />
        <RefundRows refunds={order.refunds} />
      </Card>
      <Card>
        <Section title={t.deliverTo}>
          <AddressLines address={order.addressSnapshot} />
          {order.note ? <Text>{order.note}</Text> : null}
        </Section>
      </Card>
    </>
  );
}
