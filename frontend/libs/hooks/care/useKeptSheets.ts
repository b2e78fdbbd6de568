import { getBooking, listBookings } from '@dodam/domain/endpoints/care/bookings';
import { confirmCardsRead } from '@dodam/domain/endpoints/care/sessions';
import { isBefore, millis, MINUTE } from '@dodam/domain/rules/time';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  keepSheetOf,
  KEPT_SHEETS,
  readKeptSheets,
  SHEET_SYNC,
  syncKeptSheets,
  type KeptSheet,
} from '@/libs/api/keptSheets';
import { serverNow } from '@/libs/stores/clock';
import { useApiMutation } from '../useApi';
import { useHasPassed } from '../useClock';
import { useMe } from '../useMe';

/** The copies on this phone, soonest first. One leaves the screen, and the phone, the moment that it expires. */
export function useKeptSheets() {
  const { data, isPending, refetch } = useQuery({
    queryKey: KEPT_SHEETS,
    queryFn: readKeptSheets,
    networkMode: 'always',
  });
  const all = data ?? [];
  const expired = useHasPassed(Math.min(...all.map(({ sharedUntil }) => millis(sharedUntil))));
  useEffect(() => {
    if (expired) void refetch();
  }, [expired, refetch]);
  const sheets = all
    .filter(({ sharedUntil }) => !expired || isBefore(serverNow(), sharedUntil))
    .sort((a, b) => millis(a.startAt) - millis(b.startAt));
  return { sheets, isPending };
}

/** Runs while anyone is signed in, so that a caregiver has the care card without ever having opened it. */
export function useKeptSheetSync(): void {
  const { id, role } = useMe();
  useKeptSheets();
  useQuery({
    queryKey: [...SHEET_SYNC, role],
    queryFn: () => syncKeptSheets(id, role !== 'parent').then(() => null),
    refetchInterval: 5 * MINUTE,
  });
}

/** Keeps the copy of the booking on screen in step with it. */
export function useSheetFollowing(booking: Booking | undefined) {
  const { id } = useMe();
  return useQuery({
    queryKey: [...KEPT_SHEETS, booking?.id, booking?.revision, booking?.sharedUntil],
    queryFn: async () => (booking && (await keepSheetOf(booking, id))) ?? null,
    enabled: !!booking,
    gcTime: 0,
  });
}

/** Confirms the versions that are on screen, so a card that changed meanwhile stays unread. */
export function useConfirmCards() {
  const { mutateAsync } = useApiMutation(confirmCardsRead, { refreshes: [getBooking, listBookings] });
  return ({ bookingId, children }: KeptSheet) =>
    mutateAsync({
      params: { id: bookingId },
      body: { cards: children.map(({ id, card }) => ({ childId: id, version: card.version })) },
    });
}
