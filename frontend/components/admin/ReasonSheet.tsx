import { MAX_REASON } from '@dodam/domain/rules/account/reports';
import { text } from '@dodam/domain/schemas/common';
import { z } from 'zod';
import { FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/libs/hooks/useApiForm';

interface Props {
  title: string;
  note?: string;
  label: string;
  maxLength?: number;
  action: string;
  onSend: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason of a decision, and keeps it if the call fails. */
export function ReasonSheet({ title, note, label, maxLength = MAX_REASON, action, onSend, onClose }: Props) {
  const { control, submit } = useApiForm(z.object({ reason: text(maxLength) }), { reason: '' });
  return (
    <FormSheet
      title={title}
      control={control}
      saveLabel={action}
      onClose={onClose}
      onSave={submit(({ reason }) => onSend(reason).then(onClose))}
    >
      {note ? <Text color="muted">{note}</Text> : null}
      <FormText control={control} name="reason" label={label} multiline />
    </FormSheet>
  );
}
