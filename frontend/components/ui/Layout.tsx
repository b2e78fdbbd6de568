import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, space, type Space } from '@/styles/theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that is left in its row or column. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, wrap, grow, style, ...rest }: Props) {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, wrap && styles.wrap, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...rest }: Props) {
  return <Stack {...rest} gap={gap} align={align} style={[styles.row, style]} />;
}

/** Words with a price or a badge at their right, which drops below them when large text leaves too little room. */
export function Split({ end, children }: { end: ReactNode; children: ReactNode }) {
  return (
    <View style={[styles.row, styles.wrap, styles.grow, styles.split]}>
      <View style={styles.words}>{children}</View>
      {end}
    </View>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  split: { alignItems: 'center', columnGap: space.md, rowGap: space.xs },
  words: { flexGrow: 1, flexBasis: '50%', alignItems: 'flex-start' },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.blush },
});
