import { MAX_REASON } from '@dodam/domain/rules/account/reports';
import { optionalText, text } from '@dodam/domain/schemas/common';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { RadioRows } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';

interface Props {
  title: string;
  onSend: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

// The two travel as one sentence.
const MAX_CHOICE = 50;
const reportForm = z.object({ choice: text(MAX_CHOICE), details: optionalText(MAX_REASON - MAX_CHOICE) });

export function ReportSheet({ title, onSend, onClose }: Props) {
  const t = useCommunityText().menu;
  const { optional } = useCommonText();
  const { control, submit } = useApiForm(reportForm, { choice: '', details: '' });
  const send = submit(({ choice, details }) => onSend(details.trim() ? `${choice}: ${details}` : choice));
  const options = Object.values(t.reasons).map((label) => ({ value: label, label }));

  return (
    <FormSheet title={title} control={control} saveLabel={t.send} onSave={send} onClose={onClose}>
      <Controller
        control={control}
        name="choice"
        render={({ field, fieldState }) => (
          <Field label={t.reason} error={fieldState.error?.message}>
            <RadioRows label={t.reason} options={options} value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <FormText control={control} name="details" label={optional(t.details)} hint={t.anonymous} />
    </FormSheet>
  );
}
