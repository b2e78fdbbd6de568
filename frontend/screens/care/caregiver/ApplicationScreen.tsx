import { caregiverMoves } from '@dodam/domain/rules/care/caregiverMoves';
import type { CaregiverRecord } from '@dodam/domain/schemas/care/applications';
import { FormProvider } from 'react-hook-form';
import { applicationSteps } from '@/components/care/caregiver/ApplicationSteps';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StepIndicator } from '@/components/ui/Progress';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useApplication } from '@/libs/hooks/care/caregiver/useApplication';
import { useApplicationDraft, type ApplicationDraft } from '@/libs/hooks/care/caregiver/useApplicationDraft';
import { useMyCaregiver } from '@/libs/hooks/care/caregiver/useMyCaregiver';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useCommonText } from '@/libs/i18n/common';

interface Props {
  profile: CaregiverRecord | null;
  draft: ApplicationDraft | null;
  onSent: () => void;
}

function ApplicationForm({ profile, draft, onSent }: Props) {
  const t = useCaregiverText();
  const common = useCommonText();
  const application = useApplication(profile, draft, onSent);
  const { name, step, steps } = application;
  const Step = applicationSteps[name];

  return (
    <Screen
      // Each step starts at its top.
      key={step}
      title={t.apply.title}
      footer={
        <>
          {application.filesWaiting && <Banner tone="error">{t.apply.filesWaiting}</Banner>}
          <ButtonRow>
            {step > 0 && <Button variant="secondary" label={t.apply.previous} onPress={application.back} />}
            {step < steps - 1 ? (
              <Button grow label={common.next} onPress={application.next} />
            ) : (
              <Button grow needsNetwork label={t.apply.submit} onPress={application.submit} />
            )}
          </ButtonRow>
        </>
      }
    >
      <StepIndicator step={step + 1} steps={steps} />
      {profile?.statusReason ? (
        <Banner tone="warning" title={`${t.status.reason}:`}>
          {profile.statusReason}
        </Banner>
      ) : null}
      <Text role="heading" variant="title">
        {t.apply.steps[name]}
      </Text>
      <FormProvider {...application.form}>
        <Step {...application} />
      </FormProvider>
    </Screen>
  );
}

export default function ApplicationScreen({ navigation }: ScreenProps<'CaregiverApplication'>) {
  const t = useCaregiverText();
  const mine = useMyCaregiver();
  const profile = mine.data?.profile ?? null;
  const draft = useApplicationDraft(profile);
  const toHome = () => navigation.popTo('CaregiverHome');
  const mayApply = !profile || caregiverMoves.apply.from.includes(profile.status);

  if (mine.data && draft !== undefined && mayApply)
    return <ApplicationForm profile={profile} draft={draft} onSent={toHome} />;
  return (
    <Screen title={t.apply.title}>
      <QueryView query={mine}>
        {() =>
          !mayApply && (
            <EmptyState
              icon="sparkles-outline"
              title={t.apply.already}
              action={{ label: t.home, onPress: toHome }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
