import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { colors, radius, space } from '@/styles/theme';

interface Props {
  count: number;
  current: number;
  onMove: (index: number) => void;
}

/** Where a carousel stands, with arrows for those who cannot swipe. */
export function Dots({ count, current, onMove }: Props) {
  const t = useShopText();
  if (count < 2) return null;
  const arrow = (icon: IconName, label: string, to: number) => (
    <IconButton {...{ icon, label }} size={16} color="muted" onPress={() => onMove((to + count) % count)} />
  );
  return (
    <Row justify="center" gap="xs" style={styles.row}>
      {arrow('chevron-back', t.previous, current - 1)}
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === current && styles.current]} />
      ))}
      {arrow('chevron-forward', t.next, current + 1)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -space.xs, marginBottom: -space.lg },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.scrimFaint },
  current: { width: 24, backgroundColor: colors.pink },
});
