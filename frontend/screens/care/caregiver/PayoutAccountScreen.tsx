import { payoutAccountChange } from '@dodam/domain/schemas/care/applications';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { AccountFields } from '@/components/care/caregiver/AccountFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError, FormText } from '@/components/ui/Form';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { sendCode } from '@/libs/hooks/account/useSignIn';
import { useChangePayoutAccount } from '@/libs/hooks/care/caregiver/useMyCaregiver';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useLeaveGuard } from '@/libs/hooks/useLeaveGuard';
import { useMe } from '@/libs/hooks/useMe';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useEarningsText } from '@/libs/i18n/earnings';
import { toast } from '@/libs/utils/toast';
import { REQUIRED, says } from '@dodam/domain/schemas/issues';
import { withProfile, type ProfileScreenProps } from './withProfile';

const withCode = payoutAccountChange.extend({
  code: payoutAccountChange.shape.code.refine(Boolean, says(REQUIRED)),
});

function PayoutAccountScreen({ profile, navigation }: ProfileScreenProps) {
  const t = useEarningsText().account;
  const { masked } = useCaregiverText().account;
  const { authId } = useMe();
  const change = useChangePayoutAccount();
  const [codeSent, setCodeSent] = useState(false);
  const form = useApiForm(codeSent ? withCode : payoutAccountChange, {
    payoutAccount: { bank: '', number: '', holder: profile.accountHolder },
    code: '',
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  async function askForCode() {
    await sendCode(authId);
    setCodeSent(true);
    toast(t.sent);
  }

  async function save(body: Parameters<typeof change>[0]) {
    await change(body);
    toast(t.changed);
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t.title}
      footer={
        <Button
          needsNetwork
          label={codeSent ? t.change : t.send}
          onPress={form.submit(codeSent ? save : askForCode)}
        />
      }
    >
      <MenuCard>
        <MenuRow
          icon="card-outline"
          label={masked(profile.payoutAccount)}
          note={`${t.current} ${profile.accountHolder}`}
        />
      </MenuCard>
      <Section title={t.new} />
      <FormProvider {...form}>
        <AccountFields />
      </FormProvider>
      <Banner icon="lock-closed">{t.why(authId)}</Banner>
      {codeSent && (
        <FormText
          control={form.control}
          name="code"
          label={t.code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      )}
      <FormError control={form.control} />
      {codeSent && <Button needsNetwork variant="link" label={t.resend} onPress={askForCode} />}
    </Screen>
  );
}

export default withProfile(PayoutAccountScreen);
