import { datesOf } from '@dodam/domain/rules/care/availability';
import { addDays } from '@dodam/domain/rules/time';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormError } from '@/components/ui/Form';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useProfileEditor } from '@/libs/hooks/care/caregiver/useProfileEditor';
import { useActiveWork } from '@/libs/hooks/care/caregiver/useWork';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { today } from '@/libs/stores/clock';
import { toggled } from '@/libs/utils/toggled';
import { withProfile, type ProfileScreenProps } from './withProfile';

function DaysOffScreen({ profile }: ProfileScreenProps) {
  const { daysOff: t, schedule } = useCaregiverText();
  const common = useCommonText();
  const format = useFormat();
  const { form, daysOff, save } = useProfileEditor(
    { daysOff: profile.daysOff.filter((date) => date >= today()) },
    t.saved,
  );
  const booked = (useActiveWork().data?.items ?? [])
    .filter(({ status }) => status !== 'requested')
    .flatMap(datesOf);
  const clashes = daysOff.filter((date) => booked.includes(date));
  const toggle = (date: string) =>
    form.setValue('daysOff', toggled(daysOff, date).sort(), { shouldDirty: true });

  return (
    <Screen title={t.title} footer={<Button needsNetwork label={common.save} onPress={save} />}>
      <Text color="muted">{t.guide}</Text>
      <FormError control={form.control} />
      <Card>
        <MonthCalendar
          selected={daysOff}
          onPick={toggle}
          min={today()}
          max={addDays(today(), 364)}
          dots={{ dates: booked, meaning: schedule.booked }}
        />
      </Card>
      {clashes.length > 0 && <Banner tone="warning">{t.booked(clashes.map(format.day).join(', '))}</Banner>}
      <Section title={daysOff.length > 0 ? t.count(daysOff.length) : t.none}>
        <Text color="muted">{daysOff.map(format.day).join(' · ')}</Text>
      </Section>
    </Screen>
  );
}

export default withProfile(DaysOffScreen);
