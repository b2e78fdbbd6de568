import { priceUnit, shippingFor } from '@dodam/domain/rules/shop/prices';
import type { Product } from '@dodam/domain/schemas/shop/products';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useContentWidth } from '@/libs/hooks/shop/useContentWidth';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useLiveDeal } from '@/libs/hooks/shop/useLiveDeal';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { radius, space } from '@/styles/theme';
import { Price } from './Price';
import { RatingLine } from './RatingLine';

interface Props {
  /** In points, as its parent lays it out. */
  width: number;
  product: Product;
  onOpen: (product: Product) => void;
  /** It holds something that a child of the family is allergic to. */
  allergy?: boolean;
}

export const useCardWidth = (): number => (useContentWidth() - space.md) / 2;

export const ProductCard = memo(function ProductCard({ product, onOpen, allergy, width }: Props) {
  const t = useShopText();
  const goods = useGoodsText();
  const price = priceUnit(product.price, 0, useLiveDeal(product));
  return (
    <Touchable onPress={() => onOpen(product)} style={styles.card}>
      <Picture fluid url={product.images[0]} width={width} ratio={4 / 3} style={styles.picture} />
      <Text lines={2}>{goods.title(product)}</Text>
      <Price {...price} />
      <RatingLine product={product} note={shippingFor(price.unitPrice) === 0 ? t.freeShipping : undefined} />
      {allergy && (
        <Badge tone="error" icon="medkit">
          {t.warnings.mark}
        </Badge>
      )}
      {product.stock === 0 && (
        <View style={styles.mark}>
          <Badge tone="neutral" onTint>
            {t.soldOut}
          </Badge>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start' },
  picture: { marginBottom: 6, borderRadius: radius.card },
  mark: { position: 'absolute', top: space.sm, left: space.sm },
});
