import { reasonInput } from '@dodam/domain/schemas/care/applications';
import { FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useCareAdminText } from '@/libs/i18n/careAdmin';

interface Props {
  title: string;
  note: string;
  action: string;
  onSend: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason of a decision, and keeps it if the call fails. */
export function ReasonSheet({ title, note, action, onSend, onClose }: Props) {
  const t = useCareAdminText();
  const { control, submit } = useApiForm(reasonInput, { reason: '' });
  return (
    <FormSheet
      title={title}
      control={control}
      saveLabel={action}
      onClose={onClose}
      onSave={submit(({ reason }) => onSend(reason).then(onClose))}
    >
      <Text color="muted">{note}</Text>
      <FormText control={control} name="reason" label={t.reason} multiline />
    </FormSheet>
  );
}
