import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Action } from '@/libs/hooks/useAction';
import { useOnline } from '@/libs/stores/connection';
import { colors, radius, shadows, sizes, space, type Color } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const inks = { primary: 'ink', secondary: 'rose', link: 'rose', danger: 'error' } satisfies Record<
  string,
  Color
>;

interface Props {
  label: string;
  /** A fuller label for screen readers, where several buttons share their words. */
  spoken?: string;
  /** Return the promise, and the button shows progress and cannot fire twice. */
  onPress: Action;
  variant?: keyof typeof inks;
  icon?: IconName;
  small?: boolean;
  /** Shares a `ButtonRow` with its neighbor. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disabled while offline, when the screen's banner gives the reason. */
  needsNetwork?: boolean;
}

export function Button({
  label,
  spoken,
  onPress,
  variant = 'primary',
  icon,
  small,
  grow,
  busy,
  ...props
}: Props) {
  const online = useOnline();
  const off = props.disabled || (props.needsNetwork && !online);
  const ink = off ? 'muted' : inks[variant];
  const compact = small || variant === 'link';
  return (
    <Touchable
      label={spoken ?? label}
      onPress={onPress}
      disabled={off || busy}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        off && variant !== 'link' && styles.off,
        grow && styles.grow,
      ]}
    >
      {(running) => (
        <>
          {variant === 'primary' && !off && (
            <LinearGradient
              colors={[colors.pink, colors.coral]}
              start={[0, 0.5]}
              end={[1, 0.5]}
              style={styles.fill}
            />
          )}
          {(running || busy) && <ActivityIndicator aria-hidden color={colors[ink]} style={styles.fill} />}
          {/* The words keep their room, so that no button moves while one of them works. */}
          <View style={[styles.content, (running || busy) && styles.working]}>
            {icon && <Icon name={icon} size={18} color={ink} />}
            <Text
              variant={compact ? 'label' : 'subheading'}
              weight={compact ? 'semibold' : 'bold'}
              color={ink}
              align="center"
            >
              {label}
            </Text>
          </View>
        </>
      )}
    </Touchable>
  );
}

/** Buttons that `grow`, side by side. Where a label needs more than its half, they stack. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

const outlined = { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.blush };

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  compact: { minHeight: sizes.target },
  grow: { flexGrow: 1, minWidth: '48%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 6 },
  working: { opacity: 0 },
  fill: { position: 'absolute', inset: 0, borderRadius: radius.field },
  primary: { backgroundColor: colors.coral, boxShadow: shadows.raised },
  secondary: outlined,
  danger: outlined,
  link: { paddingHorizontal: 0 },
  off: { backgroundColor: colors.mist, borderColor: colors.mist, boxShadow: 'none' },
});
