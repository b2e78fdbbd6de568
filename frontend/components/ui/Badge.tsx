import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  tone?: Tone;
  icon?: IconName;
  /** On a tinted card, the badge is white. */
  onTint?: boolean;
  children: ReactNode;
}

export function Badge({ tone = 'brand', icon, onTint, children }: Props) {
  const { color, fill } = tones[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: onTint ? colors.card : fill }]}>
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text variant="caption" weight="semibold" color={color}>
          {children}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.field,
  },
});
