import { listBookings } from '@dodam/domain/endpoints/care/bookings';
import { addMonths, koreanInstant, SECOND } from '@dodam/domain/rules/time';
import { useEffect } from 'react';
import { useApiQuery, usePagedQuery } from '../../useApi';

const as = 'caregiver';

/** Requests and coming sessions, soonest first. */
export const useActiveWork = () =>
  useApiQuery(listBookings, { query: { as, scope: 'active', limit: 100 } }, { refetchInterval: 15 * SECOND });

/** Every booking that starts in the month that begins on this day. */
export function useMonthWork(firstDay: string) {
  const from = koreanInstant(firstDay).toISOString();
  const to = koreanInstant(addMonths(firstDay, 1)).toISOString();
  const month = usePagedQuery(listBookings, { query: { as, from, to, limit: 100 } });
  const { hasNextPage, isFetching, isError, fetchNextPage } = month;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return month;
}
