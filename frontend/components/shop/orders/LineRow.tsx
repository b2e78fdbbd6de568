import type { CartLine } from '@dodam/domain/schemas/shop/cart';
import type { OrderLine } from '@dodam/domain/schemas/shop/orders';
import type { ReactNode } from 'react';
import { Row, Split } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useFormat } from '@/libs/i18n/format';

interface Props {
  line: CartLine | OrderLine;
  /** In place of the line's own, for the part of it that goes back. */
  qty?: number;
  children?: ReactNode;
}

export function LineRow({ line, qty = line.qty, children }: Props) {
  const goods = useGoodsText();
  const { won } = useFormat();
  return (
    <Row gap="md">
      <Picture url={line.image} width={52} />
      <Split end={<Text variant="label">{won(line.unitPrice * qty)}</Text>}>
        <Text>{goods.title(line)}</Text>
        <Text variant="small" color="muted">
          {goods.option(line) || won(line.unitPrice)} × {qty}
        </Text>
        {children}
      </Split>
    </Row>
  );
}
