import clsx from 'clsx';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/libs/hooks/useAction';
import { colors, radius, sizes } from '@/styles/theme';
import type { Color } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: Action;
  /** Shown as a dot with a number, when above zero. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  count = 0,
  disabled,
  size = 24,
  color,
}: IconAction & { size?: number; color?: Color }) {
  return (
    <Touchable
      label={clsx(label, count > 0 && `(${count})`)}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { paddingLeft: (sizes.target - size) / 2 }]}
    >
      <Icon name={icon} size={size} color={disabled ? 'faint' : color} />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="caption" weight="bold" color="card" lines={1} maxFontSizeMultiplier={1.3}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.target, minHeight: sizes.target, flexDirection: 'row', alignItems: 'center' },
  // It overlaps the icon's corner only, so a long or large number widens the button and hides nothing.
  count: {
    alignSelf: 'flex-start',
    marginTop: 3,
    marginLeft: -8,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.round,
    backgroundColor: colors.rose,
  },
});
