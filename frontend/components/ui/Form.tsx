import { useController, useFormState, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Banner } from './Banner';
import { Checkbox, SwitchRow, type ToggleProps } from './Choices';
import { DateField, type DateFieldProps } from './DateField';
import { Field } from './Field';
import { TextField, type TextFieldProps } from './TextField';

interface Bound<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** A whole number, typed with or without commas. Empty is null, and anything else is left for the schema to refuse. */
export function FormNumber<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & TextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  function read(typed: string) {
    const digits = typed.normalize('NFKC').replace(/[\s,]/g, '');
    onChange(/^-?\d{1,15}$/.test(digits) ? Number(digits) : digits || null);
  }
  return (
    <TextField
      inputMode="numeric"
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={read}
      error={fieldState.error?.message}
    />
  );
}

export function FormDate<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & Omit<DateFieldProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormCheckbox<Values extends FieldValues>({
  control,
  name,
  asSwitch,
  ...props
}: Bound<Values> & Omit<ToggleProps, 'value' | 'onChange'> & { asSwitch?: boolean }) {
  const { field, fieldState } = useController({ control, name });
  const Toggle = asSwitch ? SwitchRow : Checkbox;
  return (
    <Field label={props.label} hideLabel error={fieldState.error?.message}>
      <Toggle {...props} value={field.value === true} onChange={field.onChange} />
    </Field>
  );
}

/** A failure that belongs to no one field. */
export function FormError<Values extends FieldValues>({ control }: { control: Control<Values> }) {
  const { errors } = useFormState({ control });
  const message = errors.root?.message ?? errors.form?.message;
  return typeof message === 'string' ? <Banner tone="error">{message}</Banner> : null;
}
