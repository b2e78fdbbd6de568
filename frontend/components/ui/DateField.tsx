import clsx from 'clsx';
import { DateTimeInput } from '@/libs/device/DateTimeInput';
import type { DateTimeInputProps } from '@/libs/device/types';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { today } from '@/libs/stores/clock';
import { fieldBox } from '@/styles/theme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type DateFieldProps = FieldProps &
  Pick<DateTimeInputProps, 'value' | 'onChange' | 'min' | 'max' | 'minuteStep'>;

function PickerField({
  hideLabel,
  hint,
  error,
  ...input
}: DateFieldProps & Pick<DateTimeInputProps, 'mode'>) {
  const format = useFormat();
  const { choose } = useCommonText();
  const { label, value, mode } = input;
  const shown = value && mode === 'date' ? format.day(value) : value;
  return (
    <Field {...{ label, hideLabel, hint, error }}>
      <DateTimeInput
        {...input}
        initial={mode === 'date' ? today() : '09:00'}
        language={format.language}
        renderField={(toggle) => (
          <Touchable label={clsx(label, shown)} onPress={toggle} style={fieldBox}>
            <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
            <Text variant="large" color={shown ? 'text' : 'muted'}>
              {shown ?? choose}
            </Text>
          </Touchable>
        )}
      />
    </Field>
  );
}

/** A plain `YYYY-MM-DD`. */
export const DateField = (props: DateFieldProps) => <PickerField mode="date" {...props} />;

/** `HH:MM` in Korea. */
export const TimeField = (props: DateFieldProps) => <PickerField mode="time" {...props} />;
