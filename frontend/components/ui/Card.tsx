import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from '@/libs/hooks/useAction';
import { colors, radius, shadows, space, tones, type Space, type Tone } from '@/styles/theme';
import { Touchable } from './Touchable';

interface Props {
  /** Fades from this tone's tint. */
  tone?: Tone;
  gap?: Space;
  /** No padding above and below, for rows that bring their own. */
  flush?: boolean;
  /** A card that can be pressed must hold no other control. */
  onPress?: Action;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, gap = 'sm', flush, onPress, label, style, children }: Props) {
  const look = [styles.card, flush ? styles.flush : { gap: space[gap] }, style];
  const content = (
    <>
      {tone && (
        <LinearGradient
          colors={[tones[tone].fill, colors.page]}
          start={[0, 0]}
          end={[1.4, 1.4]}
          style={styles.fill}
        />
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={look}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.blush,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    zIndex: 0,
  },
  flush: { paddingVertical: 0 },
  fill: { position: 'absolute', inset: 0, zIndex: -1, borderRadius: radius.card - 1 },
});
