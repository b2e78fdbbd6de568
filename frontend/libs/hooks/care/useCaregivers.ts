import {
  getCaregiver,
  getFreeTimes,
  listCaregiverReviews,
  listSavedCaregivers,
  saveCaregiver,
  searchCaregivers,
  unsaveCaregiver,
} from '@dodam/domain/endpoints/care/caregivers';
import { datesOf, daysSpan, stillBookable } from '@dodam/domain/rules/care/availability';
import { MINUTE } from '@dodam/domain/rules/time';
import type { CaregiverCard } from '@dodam/domain/schemas/care/caregivers';
import { useQueries } from '@tanstack/react-query';
import { call } from '@/libs/api/client';
import { keyOf } from '@/libs/api/queryClient';
import { today } from '@/libs/stores/clock';
import { useApiMutation, useApiQuery, usePagedQuery } from '../useApi';
import { useNow } from '../useClock';

/** How far ahead free times are offered. The calendar takes later days too, and the server judges those. */
const FREE_DAYS = 62;

export const offeredDays = (): string[] => datesOf(daysSpan(today(), FREE_DAYS));

export const firstFreeDay = (isFree: (date: string) => boolean) => offeredDays().find(isFree);

export const useCaregiver = (userId: string) =>
  useApiQuery(getCaregiver, { params: { userId } }, { keep: true });

export const useCaregiverReviews = (userId: string) =>
  usePagedQuery(listCaregiverReviews, { params: { userId } });

export const useSavedCaregivers = () => usePagedQuery(listSavedCaregivers, {}, { keep: true });

export function useToggleSaved() {
  const refreshes = [getCaregiver, searchCaregivers, listSavedCaregivers];
  const save = useApiMutation(saveCaregiver, { refreshes });
  const unsave = useApiMutation(unsaveCaregiver, { refreshes });
  return ({ userId, saved }: CaregiverCard) => (saved ? unsave : save).mutateAsync({ params: { userId } });
}

/** The times at which each of these caregivers could take these children. */
export function useFreeTimes(userIds: string[], childIds: string[] = []) {
  const now = useNow(MINUTE);
  const results = useQueries({
    queries: userIds.map((userId) => {
      const input = {
        params: { userId },
        query: { days: FREE_DAYS, childIds: childIds.join() || undefined },
      };
      // An answer from an earlier visit would offer times that have since passed.
      return { queryKey: keyOf(getFreeTimes, input), queryFn: () => call(getFreeTimes, input), gcTime: 0 };
    }),
  });
  return {
    /** The first read that has no answer yet, to show its skeleton or its error. */
    missing: results.find(({ data }) => !data),
    free: stillBookable(
      results.flatMap(({ data }) => data?.free ?? []),
      now,
    ),
  };
}

export type FreeTimes = ReturnType<typeof useFreeTimes>;
