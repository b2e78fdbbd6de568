import { getMyCaregiverProfile } from '@dodam/domain/endpoints/care/applications';
import { call } from '@/libs/api/client';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';
import { today } from '@/libs/stores/clock';
import { confirm } from '@/libs/stores/dialog';
import { toast } from '@/libs/utils/toast';
import { useChangeCaregiver } from './useMyCaregiver';

/** Cancelling frees the time, so a caregiver who is ill would be asked for it again at once. */
export function useDayOffOffer() {
  const t = useCaregiverText().daysOff;
  const format = useFormat();
  const change = useChangeCaregiver();

  return async (date: string) => {
    const { profile } = await call(getMyCaregiverProfile, {});
    if (profile?.status !== 'approved' || date < today() || profile.daysOff.includes(date)) return;
    if (!(await confirm(t.offer(format.day(date))))) return;
    await change({ daysOff: [...profile.daysOff.filter((day) => day >= today()), date] });
    toast(t.saved);
  };
}
