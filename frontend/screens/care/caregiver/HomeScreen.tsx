import { ApplicationFacts } from '@/components/care/caregiver/ApplicationFacts';
import { Intro } from '@/components/care/caregiver/Intro';
import { StandingCard } from '@/components/care/caregiver/Standing';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useApplicationDraft } from '@/libs/hooks/care/caregiver/useApplicationDraft';
import { useMyCaregiver } from '@/libs/hooks/care/caregiver/useMyCaregiver';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { Desk } from './Desk';

/** The introduction before an application, its status until approval, and then the caregiver's desk. */
export default function HomeScreen({ navigation }: ScreenProps<'CaregiverHome'>) {
  const t = useCaregiverText();
  const mine = useMyCaregiver();
  const profile = mine.data?.profile;
  const draft = useApplicationDraft(profile ?? null);
  const working = profile?.status === 'approved' || profile?.status === 'suspended';
  const pending = profile?.status === 'pending';
  const fresh = profile ? (pending ? t.status.edit : t.status.resubmit) : t.intro.start;

  return (
    <Screen
      title={working ? t.home : profile ? t.apply.title : mine.data && t.earn}
      footer={
        mine.data &&
        !working && (
          <Button
            variant={pending ? 'secondary' : 'primary'}
            label={draft && !profile ? t.intro.resume : fresh}
            onPress={() => navigation.navigate('CaregiverApplication')}
          />
        )
      }
    >
      <QueryView query={mine}>
        {({ profile }) =>
          profile ? (
            <>
              <StandingCard profile={profile} />
              {working ? (
                <Desk profile={profile} navigation={navigation} />
              ) : (
                <Section title={t.apply.summary}>
                  <ApplicationFacts facts={profile} />
                </Section>
              )}
            </>
          ) : (
            <Intro />
          )
        }
      </QueryView>
    </Screen>
  );
}
