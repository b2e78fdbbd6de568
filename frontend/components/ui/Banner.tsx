import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const icons: Partial<Record<Tone, IconName>> = {
  error: 'alert-circle',
  warning: 'warning',
  good: 'checkmark-circle',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  /** A bold first sentence. */
  title?: string;
  /** A button under the text. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Banner({ tone = 'info', icon, title, action, children }: Props) {
  const { color, fill } = tones[tone];
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon ?? icons[tone] ?? 'information-circle'} size={18} color={color} />
      <View style={styles.body}>
        <Text variant="small" color={color} style={styles.words}>
          {title !== undefined && <Text weight="bold">{title} </Text>}
          {children}
        </Text>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
  },
  words: { maxWidth: '100%' },
  body: { flex: 1, alignItems: 'flex-start' },
});
