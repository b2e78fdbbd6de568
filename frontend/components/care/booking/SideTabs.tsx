import type { BookingSide } from '@dodam/domain/rules/care/bookingMoves';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBookingText } from '@/libs/i18n/care';
import { colors, sizes } from '@/styles/theme';

export const sides = ['parent', 'caregiver'] as const;

export function SideTabs({ side, onChange }: { side: BookingSide; onChange: (side: BookingSide) => void }) {
  const t = useBookingText().list;
  return (
    <Row role="tablist" gap="none" align="stretch">
      {sides.map((name) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === side}
          onPress={() => onChange(name)}
          style={[styles.tab, name === side && styles.current]}
        >
          <Text variant="subheading" color={name === side ? 'rose' : 'muted'} align="center">
            {t.sides[name]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.blush,
  },
  current: { borderColor: colors.rose },
});
