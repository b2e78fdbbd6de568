import {
  changeCaregiverProfile,
  changePayoutAccount,
  getMyCaregiverProfile,
} from '@dodam/domain/endpoints/care/applications';
import { getCaregiver } from '@dodam/domain/endpoints/care/caregivers';
import { getEarnings } from '@dodam/domain/endpoints/care/earnings';
import type { CaregiverRecord } from '@dodam/domain/schemas/care/applications';
import type { Input } from '@/libs/api/client';
import { setAnswer } from '@/libs/api/queryClient';
import { useApiMutation, useApiQuery } from '../../useApi';

export type CaregiverChanges = NonNullable<Input<typeof changeCaregiverProfile>['body']>;

/** Never kept on the device, since it holds the legal name. */
export const useMyCaregiver = () => useApiQuery(getMyCaregiverProfile, {});

export const showProfile = (profile: CaregiverRecord) => setAnswer(getMyCaregiverProfile, {}, { profile });

export function useChangeCaregiver() {
  const change = useApiMutation(changeCaregiverProfile, {
    onSuccess: showProfile,
    refreshes: [getCaregiver],
  });
  return (body: CaregiverChanges) => change.mutateAsync({ body });
}

export function useChangePayoutAccount() {
  const change = useApiMutation(changePayoutAccount, { onSuccess: showProfile, refreshes: [getEarnings] });
  return (body: Input<typeof changePayoutAccount>['body']) => change.mutateAsync({ body });
}
