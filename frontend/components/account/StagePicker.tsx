import { stages, type Stage } from '@dodam/domain/schemas/account/users';
import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/ui/Field';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';
import { colors, fieldBox, typography } from '@/styles/theme';

export function StagePicker({ value, onChange }: { value: Stage; onChange: (stage: Stage) => void }) {
  const label = useAccountText().setup.stage;
  const names = useCommonText().stages;
  return (
    <Field label={label}>
      <Picker
        aria-label={label}
        selectedValue={value}
        onValueChange={(stage) => onChange(stage)}
        style={styles.picker}
        itemStyle={styles.wheel}
      >
        {stages.map((stage) => (
          <Picker.Item key={stage} value={stage} label={names[stage]} />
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
