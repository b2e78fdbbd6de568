import { childInput, type Child } from '@dodam/domain/schemas/account/children';
import { plainDate } from '@dodam/domain/schemas/common';
import { FormDate, FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import type { ChildValues } from '@/libs/hooks/account/useChildren';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useAccountText } from '@/libs/i18n/account';
import { useFamilyText } from '@/libs/i18n/family';
import { today } from '@/libs/stores/clock';

const birthInput = childInput.extend({ birthDate: plainDate });

interface Props {
  child: Child;
  onSave: (values: ChildValues) => Promise<unknown>;
  onClose: () => void;
}

/** Turns a due date into a birth date. A baby often gets a new name on that day. */
export function BirthSheet({ child, onSave, onClose }: Props) {
  const labels = useAccountText().child;
  const { control, submit } = useApiForm(birthInput, { name: child.name, birthDate: today(), dueDate: null });
  return (
    <FormSheet
      title={useFamilyText().child.congratulations}
      control={control}
      onClose={onClose}
      onSave={submit((values) => onSave(values).then(onClose))}
    >
      <FormText control={control} name="name" label={labels.name} />
      <FormDate control={control} name="birthDate" label={labels.birthDate} max={today()} />
    </FormSheet>
  );
}
