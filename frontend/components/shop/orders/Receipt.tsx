import type { Order, OrderLine } from '@dodam/domain/schemas/shop/orders';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddressLines } from '@/components/account/AddressLines';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/libs/i18n/format';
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
  const format = useFormat();
  return (
    <>
      <Card gap="md">
        {order.lines.map((line) => (
          <View key={line.id}>{renderLine(line)}</View>
        ))}
        <Divider />
        <Totals amounts={order} label={order.paidAt ? t.order.paid : undefined} />
        {order.refunds.map(({ id, amount, status, paidAt, createdAt }) => (
          <Row key={id} wrap>
            <Text color="muted">
              {t.order.refund} · {format.date(paidAt ?? createdAt)}
            </Text>
            <Badge tone={status === 'paid' ? 'good' : 'warning'}>{t.order.refundStates[status]}</Badge>
            <Text variant="label" align="right" style={styles.amount}>
              {format.won(amount)}
            </Text>
          </Row>
        ))}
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

const styles = StyleSheet.create({ amount: { flexGrow: 1 } });
