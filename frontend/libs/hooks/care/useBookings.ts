import { getBooking, getCareSummary, listBookings } from '@dodam/domain/endpoints/care/bookings';
import { getBookingPulse, listLogEntries } from '@dodam/domain/endpoints/care/sessions';
import { isActive, sideOf, type BookingSide } from '@dodam/domain/rules/care/bookingMoves';
import { canMessage } from '@dodam/domain/rules/care/sharing';
import { SECOND } from '@dodam/domain/rules/time';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { useEffect } from 'react';
import { refresh } from '@/libs/api/queryClient';
import { serverNow } from '@/libs/stores/clock';
import { useApiQuery, usePagedQuery } from '../useApi';
import { useMe } from '../useMe';
import { useSheetFollowing } from './useKeptSheets';

const PULSE_EVERY = 2 * SECOND;
const LIST_EVERY = 15 * SECOND;

// A caregiver's list holds other families' addresses, which only `keptSheets` may store.
export const useBookings = (as: BookingSide, scope: 'active' | 'past') =>
  usePagedQuery(
    listBookings,
    { query: { as, scope } },
    { keep: as === 'parent', refetchInterval: scope === 'active' ? LIST_EVERY : undefined },
  );

/** The requests and messages that wait for this person. */
export function useCareWaiting(): number {
  const { data } = useApiQuery(getCareSummary, {}, { refetchInterval: 2 * LIST_EVERY });
  return data ? data.requestsToAnswer + data.unreadMessages : 0;
}

/** One booking, kept up to date for as long as it is on screen and can still change. */
export function useBooking(id: string) {
  const params = { id };
  const me = useMe();
  const query = useApiQuery(getBooking, { params }, { keep: ({ parentId }) => parentId === me.id });
  const booking = query.data;
  const live = !!booking && canMessage(booking, serverNow());
  const pulse = useApiQuery(
    getBookingPulse,
    { params },
    { enabled: live, refetchInterval: PULSE_EVERY, gcTime: 0 },
  );
  const sheet = useSheetFollowing(booking);

  const behind = !!booking && !!pulse.data && pulse.data.revision > booking.revision;
  useEffect(() => {
    if (behind) void refresh(getBooking, listBookings);
  }, [behind, pulse.dataUpdatedAt]);

  const revision = booking?.revision;
  useEffect(() => void refresh(listLogEntries), [revision]);

  return {
    query,
    sheet,
    messageCount: pulse.data?.messageCount,
    unreadMessages: (pulse.data ?? booking)?.unreadMessages ?? 0,
  };
}

/** The parent's other requests that were asked together with this one. */
export function useAlsoAsked(booking: Booking): Booking[] {
  const groupId = sideOf(booking, useMe().id) === 'parent' ? (booking.groupId ?? undefined) : undefined;
  const { data } = useApiQuery(
    listBookings,
    { query: { groupId } },
    { enabled: !!groupId, refetchInterval: isActive(booking) && LIST_EVERY },
  );
  return groupId ? (data?.items.filter(({ id }) => id !== booking.id) ?? []) : [];
}

/** Whether this person has a caregiver's side, as someone who was suspended still does. */
export function useHasWorked(): boolean {
  const approved = useMe().role === 'caregiver';
  const { data } = useApiQuery(
    listBookings,
    { query: { as: 'caregiver', limit: 1 } },
    { enabled: !approved },
  );
  return approved || !!data?.items.length;
}
