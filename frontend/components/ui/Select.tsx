import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { colors, fieldBox, space, typography } from '@/styles/theme';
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
      <View style={styles.box}>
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
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box is ours, since a browser draws its arrow against the picker's own edge.
  box: { ...fieldBox, alignItems: 'stretch', paddingHorizontal: space.sm },
  picker: {
    ...typography.large,
    flex: 1,
    minWidth: 0,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
  },
  wheel: { ...typography.large, height: 132, color: colors.text },
});
