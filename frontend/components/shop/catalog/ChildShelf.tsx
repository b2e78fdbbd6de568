import type { Product, Shelf } from '@dodam/domain/schemas/shop/products';
import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/textScale';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { gutter, space } from '@/styles/theme';
import { ProductCard, useCardWidth } from './ProductCard';

interface Props {
  shelf: Shelf;
  onOpen: (product: Product) => void;
  onSeeAll: () => void;
}

export function ChildShelf({ shelf: { childName, reason, products }, onOpen, onSeeAll }: Props) {
  const { shelf: t } = useShopText();
  const { seeAll } = useCommonText();
  const format = useFormat();
  // A little of the third card shows, which says that the row scrolls.
  const width = (useCardWidth() - space.lg) * Math.min(2, useTextScale());
  // The cards out of sight are drawn after the screen shows.
  const drawn = useDeferredValue(products.length, 3);
  const [age, why] =
    reason.kind === 'pregnancy'
      ? [t.week(reason.week), t.whyWeek(reason.week)]
      : reason.months === 0
        ? [t.newborn, t.whyNewborn]
        : [format.months(reason.months), t.whyAge(format.months(reason.months))];
  const title = t.title(format.childName({ name: childName }), age);
  return (
    <Section large title={title} action={{ label: seeAll, spoken: `${seeAll}: ${title}`, onPress: onSeeAll }}>
      <Text variant="small" color="muted" style={styles.why}>
        {why}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.cards}
      >
        {products.slice(0, drawn).map((product) => (
          <View key={product.id} style={{ width }}>
            <ProductCard width={width} product={product} onOpen={onOpen} />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  why: { marginTop: -space.sm },
  row: { marginHorizontal: -gutter, marginBottom: space.xs },
  cards: { gap: space.md, paddingHorizontal: gutter },
});
