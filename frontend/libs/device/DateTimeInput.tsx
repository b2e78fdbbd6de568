import { koreanDate, koreanInstant, koreanTime } from '@dodam/domain/rules/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { DateTimeInputProps } from './types';

const ANY_DAY = '2026-01-01';

interface Props extends DateTimeInputProps {
  /** Draws the closed field. */
  renderField: (toggle: () => void) => ReactNode;
}

/** The system's picker, held to Korean time so that the phone's zone cannot shift what was picked. */
export function DateTimeInput({ mode, value, onChange, initial, min, max, renderField, ...rest }: Props) {
  const [open, setOpen] = useState(false);
  const inline = Platform.OS === 'ios';
  const toInstant = (text: string) =>
    mode === 'date' ? koreanInstant(text, '12:00') : koreanInstant(ANY_DAY, text);

  function toggle() {
    Keyboard.dismiss();
    // The wheel reports only changes, so what it opens on must already be the value.
    if (inline && !open && !value) onChange(initial);
    setOpen(!open);
  }

  return (
    <>
      {renderField(toggle)}
      {open && (
        <DateTimePicker
          mode={mode}
          display={inline || mode === 'time' ? 'spinner' : 'default'}
          themeVariant="light"
          locale={rest.language}
          timeZoneName="Asia/Seoul"
          minuteInterval={rest.minuteStep}
          accessibilityLabel={rest.label}
          value={toInstant(value ?? initial)}
          minimumDate={min ? toInstant(min) : undefined}
          maximumDate={max ? toInstant(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            setOpen(inline);
            onChange(mode === 'date' ? koreanDate(picked) : koreanTime(picked));
          }}
        />
      )}
    </>
  );
}
