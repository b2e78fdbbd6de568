import type { ReactNode } from 'react';
import { Stack } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label is only spoken, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its hint or error below. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <Stack gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {note ? (
        <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'error' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}
