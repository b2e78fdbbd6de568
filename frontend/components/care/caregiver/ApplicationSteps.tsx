import { useController } from 'react-hook-form';
import { DocumentList } from '@/components/ui/Attachments';
import { Banner } from '@/components/ui/Banner';
import { FormError, FormText } from '@/components/ui/Form';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Application } from '@/libs/hooks/care/caregiver/useApplication';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useCommonText } from '@/libs/i18n/common';
import { AccountFields } from './AccountFields';
import { ApplicationFacts } from './ApplicationFacts';
import { OfferFields } from './OfferFields';
import { WeeklyHours } from './WeeklyHours';

function IdentityStep({ form: { control }, files }: Application) {
  const t = useCaregiverText().apply;
  const { optional } = useCommonText();
  const id = useController({ control, name: 'idDocUrl' }).fieldState;
  const certificates = useController({ control, name: 'certUrls' }).fieldState;
  return (
    <>
      <FormText
        control={control}
        name="legalName"
        label={t.legalName}
        hint={t.legalNameHint}
        autoComplete="name"
      />
      <Banner icon="shield-checkmark">{t.idGuide}</Banner>
      <DocumentList
        label={t.id}
        hint={t.idPrivacy}
        error={
          id.invalid && files.id.items.length === 0
            ? t.idMissing
            : files.id.ready
              ? id.error?.message
              : undefined
        }
        uploads={files.id}
      />
      <DocumentList
        label={optional(t.certificates)}
        hint={t.certificatesHint}
        error={certificates.error?.message}
        uploads={files.certificates}
      />
    </>
  );
}

function AboutStep({ files }: Application) {
  return <OfferFields photo={files.photo} />;
}

function HoursStep({ form: { control } }: Application) {
  const t = useCaregiverText().hours;
  const { field, fieldState } = useController({ control, name: 'slots' });
  return (
    <>
      <Text color="muted">{t.guide}</Text>
      {fieldState.invalid && (
        <Banner tone="error">{field.value.length > 0 ? fieldState.error?.message : t.missing}</Banner>
      )}
      <WeeklyHours slots={field.value} onChange={field.onChange} />
    </>
  );
}

function PayoutStep({ form }: Application) {
  const t = useCaregiverText().apply;
  const facts = { ...form.getValues(), payoutAccount: undefined };
  return (
    <>
      <Text color="muted">{t.payoutNote}</Text>
      <FormError control={form.control} />
      <AccountFields />
      <Section title={t.summary}>
        <ApplicationFacts facts={facts} />
      </Section>
    </>
  );
}

export const applicationSteps = {
  identity: IdentityStep,
  about: AboutStep,
  hours: HoursStep,
  payout: PayoutStep,
};
