import type { PayoutAccount } from '@dodam/domain/schemas/care/applications';
import { useFormContext } from 'react-hook-form';
import { FormText } from '@/components/ui/Form';
import { useCaregiverText } from '@/libs/i18n/caregiver';

/** For a form that has a `payoutAccount`. */
export function AccountFields() {
  const t = useCaregiverText().account;
  const { control } = useFormContext<{ payoutAccount: PayoutAccount }>();
  return (
    <>
      <FormText control={control} name="payoutAccount.bank" label={t.bank} />
      <FormText
        control={control}
        name="payoutAccount.number"
        label={t.number}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormText control={control} name="payoutAccount.holder" label={t.holder} />
    </>
  );
}
