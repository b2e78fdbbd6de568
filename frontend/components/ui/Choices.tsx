import clsx from 'clsx';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/styles/theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Labelled {
  label: string;
  note?: string;
  disabled?: boolean;
}

export interface ToggleProps extends Labelled {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

function ChoiceRow({
  role,
  label,
  note,
  disabled,
  value,
  onChange,
}: ToggleProps & { role: 'checkbox' | 'radio' | 'switch' }) {
  const marks = {
    checkbox: value ? 'checkbox' : 'square-outline',
    radio: value ? 'radio-button-on' : 'radio-button-off',
  } as const;
  return (
    <Touchable
      role={role}
      label={clsx(label, note)}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role !== 'switch' && <Icon name={marks[role]} size={24} color={value ? 'rose' : 'muted'} />}
      <Stack gap="none" grow>
        <Text color={disabled ? 'muted' : 'text'}>{label}</Text>
        {note ? (
          <Text variant="small" color="muted">
            {note}
          </Text>
        ) : null}
      </Stack>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Touchable>
  );
}

export const Checkbox = (props: ToggleProps) => <ChoiceRow role="checkbox" {...props} />;

export const SwitchRow = (props: ToggleProps) => <ChoiceRow role="switch" {...props} />;

interface RadioProps<Value> {
  /** Spoken as the name of the group. */
  label: string;
  options: readonly (Labelled & { value: Value })[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

export function RadioRows<Value>({ label, options, value, onChange }: RadioProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          {...option}
          role="radio"
          value={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.faint },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.rose },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});
