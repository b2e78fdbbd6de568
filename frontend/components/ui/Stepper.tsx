import { StyleSheet, View } from 'react-native';
import { useCommonText } from '@/libs/i18n/common';
import { colors, radius } from '@/styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** What is counted. The buttons are spoken as "Increase …" and "Decrease …". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  format?: (value: number) => string;
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 1,
  max = Infinity,
  step = 1,
  format = String,
  disabled,
}: Props) {
  const t = useCommonText();
  const moveBy = (change: number) => () => onChange(Math.max(min, Math.min(max, value + change)));
  return (
    <View role="group" aria-label={label} style={styles.box}>
      <IconButton
        icon="remove"
        size={18}
        color="text"
        label={t.fewer(label)}
        disabled={disabled || value <= min}
        onPress={moveBy(-step)}
      />
      <Text variant="label" aria-live="polite">
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        size={18}
        color="text"
        label={t.more(label)}
        disabled={disabled || value >= max}
        onPress={moveBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.blush,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
});
