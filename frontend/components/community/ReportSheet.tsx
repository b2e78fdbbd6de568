import { MAX_REASON } from '@dodam/domain/rules/account/reports';
import { useState } from 'react';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RadioRows } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';

interface Props {
  title: string;
  onSend: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

// The chosen reason goes before the details, in the same field.
const MAX_DETAILS = MAX_REASON - 50;

export function ReportSheet({ title, onSend, onClose }: Props) {
  const t = useCommunityText().menu;
  const { optional } = useCommonText();
  const [reason, setReason] = useState<string>();
  const [details, setDetails] = useState('');
  const [failure, setFailure] = useState<unknown>();
  const send = () => onSend([reason, details.trim()].filter(Boolean).join(': ')).catch(setFailure);

  return (
    <Sheet title={title} onClose={onClose} unsaved={details !== ''}>
      <RadioRows
        label={t.reason}
        options={Object.values(t.reasons).map((label) => ({ value: label, label }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        label={optional(t.details)}
        hint={t.anonymous}
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_DETAILS}
      />
      <ErrorBanner error={failure} />
      <Button label={t.send} onPress={send} disabled={!reason} needsNetwork />
    </Sheet>
  );
}
