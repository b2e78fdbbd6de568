import type { ReactNode } from 'react';
import { Row } from './Layout';
import { Text } from './Text';

/** A line of a receipt. `total` is the bold last one. */
export function AmountRow({ label, value, total }: { label: string; value: ReactNode; total?: boolean }) {
  return (
    <Row justify="space-between" wrap>
      <Text variant={total ? 'heading' : 'body'} color={total ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={total ? 'heading' : 'body'} align="right">
        {value}
      </Text>
    </Row>
  );
}
