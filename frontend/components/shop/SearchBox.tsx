import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Layout';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { gutter, space } from '@/styles/theme';

/** Stays above a list while that scrolls, with `children` under the field. */
export function SearchBox({ children, ...field }: TextFieldProps & { children?: ReactNode }) {
  return (
    <Stack gap="xs" style={styles.box}>
      <TextField
        hideLabel
        icon="search-outline"
        enterKeyHint="search"
        autoCapitalize="none"
        maxLength={100}
        {...field}
      />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: gutter, paddingTop: space.md } });
