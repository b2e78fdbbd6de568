import type { applicationInput, CaregiverRecord } from '@dodam/domain/schemas/care/applications';
import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { savedValue } from '@/libs/stores/saved';
import { useScreenState } from '../../useScreenState';

export type ApplicationValues = z.input<typeof applicationInput>;

export interface ApplicationDraft {
  step: number;
  values: ApplicationValues;
}

const saved = savedValue<ApplicationDraft & { after: string | null }>('caregiverApplication');

/** A draft is out of date once the application has been sent or decided, from any device. */
const lastEvent = (profile: CaregiverRecord | null) => profile?.decidedAt ?? profile?.appliedAt ?? null;

/** The account number is left out, since the device's database is not encrypted. */
export const saveDraft = (profile: CaregiverRecord | null, { step, values }: ApplicationDraft) =>
  saved.write({
    after: lastEvent(profile),
    step,
    values: { ...values, payoutAccount: { ...values.payoutAccount, number: '' } },
  });

export const eraseDraft = saved.erase;

/** Undefined while it is read, and null when there is none. */
export function useApplicationDraft(profile: CaregiverRecord | null): ApplicationDraft | null | undefined {
  const after = lastEvent(profile);
  return useQuery({
    queryKey: ['caregiverApplicationDraft', after],
    async queryFn() {
      const draft = await saved.read().catch(() => null);
      return draft?.after === after ? draft : null;
    },
    networkMode: 'always',
    gcTime: 0,
    subscribed: useScreenState().focused,
  }).data;
}
