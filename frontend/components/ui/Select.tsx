import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';
import { colors, fieldBox, typography } from '@/styles/theme';
import { Field, type FieldProps } from './Field';

interface Props<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a list, in the platform's own picker. */
export function Select<Value extends string | number>({ options, value, onChange, ...field }: Props<Value>) {
  // A browser answers with text, so the choice is found by its place.
  function choose(_text: unknown, index: number) {
    const option = options[index];
    if (option) onChange(option.value);
  }
  return (
    <Field {...field}>
      <Picker
        accessibilityLabel={field.label}
        selectedValue={value}
        onValueChange={choose}
        style={styles.picker}
        itemStyle={styles.wheel}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </Field>
  );
}

const { flexDirection, alignItems, gap, ...box } = fieldBox;

const styles = StyleSheet.create({
  picker: { ...box, ...typography.large, color: colors.text },
  wheel: { ...typography.large, height: 132, color: colors.text },
});
