import { WeeklyHours } from '@/components/care/caregiver/WeeklyHours';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useProfileEditor } from '@/libs/hooks/care/caregiver/useProfileEditor';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useCommonText } from '@/libs/i18n/common';
import { withProfile, type ProfileScreenProps } from './withProfile';

function HoursScreen({ profile }: ProfileScreenProps) {
  const t = useCaregiverText().hours;
  const common = useCommonText();
  const { form, slots, save } = useProfileEditor({ slots: profile.slots }, t.saved);
  const problem = form.formState.errors.slots?.message;
  return (
    <Screen title={t.title} footer={<Button needsNetwork label={common.save} onPress={save} />}>
      <Text color="muted">{`${t.guide} ${t.bookingsStay}`}</Text>
      <FormError control={form.control} />
      {problem ? <Banner tone="error">{problem}</Banner> : null}
      <WeeklyHours
        slots={slots}
        onChange={(changed) => form.setValue('slots', changed, { shouldDirty: true })}
      />
    </Screen>
  );
}

export default withProfile(HoursScreen);
