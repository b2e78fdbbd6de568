import type { refund } from '@dodam/domain/schemas/money/payments';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';

/** Each refund of an order or a booking, with whether it has been paid. */
export function RefundRows({ refunds }: { refunds: z.input<typeof refund>[] }) {
  const t = useOrderText().order;
  const format = useFormat();
  return refunds.map(({ id, amount, status, paidAt, createdAt }) => (
    <Row key={id} wrap>
      <Text color="muted">
        {t.refund} · {format.date(paidAt ?? createdAt)}
      </Text>
      <Badge tone={status === 'paid' ? 'good' : 'warning'}>{t.refundStates[status]}</Badge>
      <Text align="right" style={styles.amount}>
        {format.won(-amount)}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({ amount: { flexGrow: 1 } });
