import { colors, fieldBox, fonts, typography } from '@/styles/theme';
import type { DateTimeInputProps } from './types';

/** The browser's own input, whose value is already a plain date or time. */
export function DateTimeInput({ mode, label, value, onChange, min, max, minuteStep }: DateTimeInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      min={min}
      max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
      step={minuteStep && minuteStep * 60}
      onChange={(event) => onChange(event.target.value || null)}
      style={style}
    />
  );
}

const style = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: fieldBox.minHeight,
  paddingInline: fieldBox.paddingHorizontal,
  border: `1px solid ${fieldBox.borderColor}`,
  borderRadius: fieldBox.borderRadius,
  background: fieldBox.backgroundColor,
  color: colors.text,
  outlineColor: colors.rose,
  fontFamily: fonts.regular,
  fontSize: typography.large.fontSize,
} as const;
