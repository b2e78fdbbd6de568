import type { OperatorAction } from '@dodam/domain/rules/care/operatorActions';
import { refundOnCancel } from '@dodam/domain/rules/care/prices';
import { operatorMoneyInput, type Booking } from '@dodam/domain/schemas/care/bookings';
import { useWatch } from 'react-hook-form';
import { FormNumber, FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import type { DecisionValues } from '@/libs/hooks/care/caregiver/useOperatorCare';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useCareAdminText } from '@/libs/i18n/careAdmin';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { serverNow } from '@/libs/stores/clock';
import { won } from '@dodam/domain/schemas/common';

interface Props {
  booking: Booking;
  decision: OperatorAction;
  onSend: (body: DecisionValues) => Promise<unknown>;
  onClose: () => void;
}

/** The reason for a decision and its refund. The button names what goes back to the parent. */
export function DecisionSheet({ booking, decision, onSend, onClose }: Props) {
  const { decide: t, reason } = useCareAdminText();
  const { optional } = useCommonText();
  const format = useFormat();
  const left = refundOnCancel(booking, 'operator', serverNow());
  const settling = decision === 'settle';
  // To the server, a refund with no amount is a full one, so an emptied field must not pass.
  const typed = won.min(settling ? 0 : 1).max(left);
  const schema = operatorMoneyInput.extend({ amount: decision === 'refund' ? typed : typed.nullable() });
  const { control, submit } = useApiForm(schema, { reason: '', amount: decision === 'refund' ? left : null });
  const entered = typed.safeParse(useWatch({ control, name: 'amount' })).data;
  const amount = decision === 'cancel' ? left : entered;
  const { title, note } = t[decision];
  return (
    <FormSheet
      title={title}
      control={control}
      onClose={onClose}
      saveLabel={amount ? t.withRefund(title, format.won(amount)) : title}
      onSave={submit((values) =>
        onSend({ reason: values.reason, amount: amount || undefined }).then(onClose),
      )}
    >
      <Text color="muted">{note}</Text>
      {settling && booking.status === 'accepted' && booking.escalatedAt ? (
        <Text color="warning">{t.countsAsCompleted}</Text>
      ) : null}
      <FormText control={control} name="reason" label={reason} hint={t.reasonHint} multiline rows={2} />
      {decision !== 'cancel' && left > 0 && (
        <FormNumber
          control={control}
          name="amount"
          label={settling ? optional(t.amount) : t.amount}
          hint={t.upTo(format.won(left))}
        />
      )}
    </FormSheet>
  );
}
