import type { Product } from '@dodam/domain/schemas/shop/products';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';

/** A product in an operator's list. `children` go under its title. */
export function ProductRow({
  product,
  onPress,
  children,
}: {
  product: Product;
  onPress: () => void;
  children: ReactNode;
}) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Picture url={product.images[0]} width={56} />
        <Stack gap="xs" grow>
          <Text variant="label">{useGoodsText().title(product)}</Text>
          {children}
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}
