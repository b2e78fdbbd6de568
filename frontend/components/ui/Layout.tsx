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

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.blush },
});
