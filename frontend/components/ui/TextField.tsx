import { createContext, createElement, use, useState, type ComponentType, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fieldBox, space, typography } from '@/styles/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

/** A sheet on a phone needs its own input, to rise with the keyboard. */
export const InputContext = createContext<ComponentType<TextInputProps>>(TextInput);

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** The least height of a `multiline` field, in lines. */
  rows?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  rows = 3,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const tall = input.multiline && { minHeight: rows * typography.large.lineHeight + 2 * space.md };
  return (
    <Field {...{ label, hideLabel, hint, error }}>
      <View style={[fieldBox, focused && styles.focused, error !== undefined && styles.wrong]}>
        {icon && <Icon name={icon} />}
        {createElement(use(InputContext), {
          'aria-label': label,
          placeholder: hideLabel ? label : undefined,
          placeholderTextColor: colors.muted,
          textAlignVertical: input.multiline ? 'top' : 'center',
          ...input,
          style: [styles.input, tall],
          onFocus(event) {
            setFocused(true);
            onFocus?.(event);
          },
          onBlur(event) {
            setFocused(false);
            onBlur?.(event);
          },
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.rose },
  wrong: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    fontSize: typography.large.fontSize,
    fontFamily: typography.large.fontFamily,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
