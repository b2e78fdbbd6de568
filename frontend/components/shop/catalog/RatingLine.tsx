import type { Product } from '@dodam/domain/schemas/shop/products';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/libs/i18n/format';

/** "★ 4.8 (112) · Free shipping". Either half may be missing. */
export function RatingLine({ product, note }: { product: Product; note?: string }) {
  const format = useFormat();
  const rated = product.ratingCount > 0;
  const rating = rated && `${product.ratingAvg.toFixed(1)} (${format.number(product.ratingCount)})`;
  return (
    <Text variant="small" color="muted">
      {rated && <Icon name="star" size={13} color="star" />}
      {rated && ' '}
      {[rating, note].filter(Boolean).join(' · ')}
    </Text>
  );
}
