import { stages, type Stage } from '@dodam/domain/schemas/account/users';
import { Select } from '@/components/ui/Select';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';

export function StagePicker(props: { value: Stage; onChange: (stage: Stage) => void }) {
  const label = useAccountText().setup.stage;
  const names = useCommonText().stages;
  return (
    <Select label={label} options={stages.map((value) => ({ value, label: names[value] }))} {...props} />
  );
}
