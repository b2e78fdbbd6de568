import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Action } from '@/libs/hooks/useAction';
import { colors, gutter, radius, sizes, space } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: Action;
  /** Leave it out for a chip that acts, and is not a choice. */
  selected?: boolean;
  /** One of several that can be on together. */
  multiple?: boolean;
  disabled?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, selected, multiple, disabled, icon }: Props) {
  const role = selected === undefined ? 'button' : multiple ? 'checkbox' : 'radio';
  const ink = disabled ? 'faint' : selected ? 'ink' : 'muted';
  const mark = multiple && selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}>
        {mark && <Icon name={mark} size={15} color={ink} />}
        <Text variant="small" weight="semibold" color={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap, or with `scroll` run sideways to the screen's edge. */
export function ChipRow({
  scroll,
  label,
  children,
}: {
  scroll?: boolean;
  label?: string;
  children: ReactNode;
}) {
  const group = { role: 'group', 'aria-label': label } as const;
  if (!scroll) {
    return (
      <View {...group} style={styles.wrapped}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      {...group}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.blush,
    borderRadius: radius.chip,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.pink, borderColor: colors.pink },
  disabled: { backgroundColor: colors.mist, borderColor: colors.mist },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  scrolled: { gap: space.sm, paddingHorizontal: gutter },
});
