import { percentOff } from '@dodam/domain/rules/shop/prices';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/libs/i18n/format';
import { space } from '@/styles/theme';

interface Props {
  unitPrice: number;
  listPrice: number;
  variant?: 'display' | 'heading' | 'subheading';
}

/** The price to pay, between its discount and its list price when there is a deal. */
export function Price({ unitPrice, listPrice, variant = 'subheading' }: Props) {
  const { won } = useFormat();
  const percent = percentOff(listPrice, unitPrice);
  return (
    <View style={styles.row}>
      {percent > 0 && (
        <Text variant={variant} weight="bold" color="rose">
          {percent}%
        </Text>
      )}
      <Text variant={variant} weight="bold">
        {won(unitPrice)}
      </Text>
      {unitPrice < listPrice && (
        <Text variant="caption" color="muted" strike>
          {won(listPrice)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
});
