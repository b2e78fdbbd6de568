import {
  estimateBooking,
  getBooking,
  listBookings,
  requestBooking,
  requestGroup,
} from '@dodam/domain/endpoints/care/bookings';
import { getCaregiver, getFreeTimes } from '@dodam/domain/endpoints/care/caregivers';
import { startTimes } from '@dodam/domain/rules/care/availability';
import { spanMinutes } from '@dodam/domain/rules/care/spans';
import { bookingInput, type Booking } from '@dodam/domain/schemas/care/bookings';
import type { CaregiverDetail } from '@dodam/domain/schemas/care/caregivers';
import { careDate } from '@dodam/domain/schemas/care/times';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '@/libs/api/client';
import { PaymentGateway } from '@/libs/api/paymentGateway';
import { keyOf, refresh } from '@/libs/api/queryClient';
import { useFindingText } from '@/libs/i18n/care';
import { today } from '@/libs/stores/clock';
import { spanOfTime, USUAL_MINUTES, wishedTime, type CareTime, type CareWish } from '@/libs/utils/careTime';
import { useAddressChoice } from '../account/useAddresses';
import { usePaymentChoice } from '../money/usePaymentChoice';
import { useApiForm } from '../useApiForm';
import { firstFreeDay, useFreeTimes } from './useCaregivers';
import { useChildChoice } from './useChildChoice';

export interface RequestStart {
  caregivers: CaregiverDetail[];
  earlier?: Booking;
}

/** Whom the request is for, and the earlier booking that it starts from. */
export const useRequestStart = (userIds: string[], like?: string) =>
  useQuery({
    queryKey: ['requestStart', userIds, like],
    async queryFn(): Promise<RequestStart> {
      const [caregivers, earlier] = await Promise.all([
        Promise.all(userIds.map((userId) => call(getCaregiver, { params: { userId } }))),
        like ? call(getBooking, { params: { id: like } }) : undefined,
      ]);
      return { caregivers, earlier };
    },
    staleTime: Infinity,
    gcTime: 0,
  });

export type BookingRequest = ReturnType<typeof useBookingRequest>;
export type Quote = BookingRequest['quotes'][number];

const notesInput = bookingInput.pick({ notes: true });

export function useBookingRequest({ caregivers, earlier }: RequestStart, wish: CareWish) {
  const t = useFindingText().request;
  const children = useChildChoice(wish.childIds?.split(',') ?? earlier?.childIds);
  const address = useAddressChoice(earlier?.addressId ?? undefined);
  const payment = usePaymentChoice(earlier?.paymentState === 'declined' ? undefined : earlier?.paymentMethod);
  const form = useApiForm(notesInput, { notes: earlier?.notes ?? '' });
  const free = useFreeTimes(
    caregivers.map(({ userId }) => userId),
    children.ids,
  );

  const [picked, setTime] = useState<CareTime | undefined>(() => wishedTime(wish));
  const [anyTime, setAnyTime] = useState(false);
  const minutes = earlier ? spanMinutes(earlier) : USUAL_MINUTES;
  const fits = (date: string) => startTimes(free.free, date, minutes).length > 0;
  const time = picked ?? {
    date: careDate.safeParse(wish.date).data ?? firstFreeDay(fits) ?? today(),
    time: null,
    minutes,
  };
  const span = spanOfTime(time);
  const need = span && children.ids.length > 0 ? { ...span, childIds: children.ids } : undefined;

  const estimates = useQueries({
    queries: caregivers.flatMap(({ userId }) => {
      if (!need) return [];
      const input = { body: { ...need, caregiverId: userId } };
      return {
        queryKey: keyOf(estimateBooking, input),
        queryFn: () => call(estimateBooking, input),
        gcTime: 0,
      };
    }),
  });
  const quotes = caregivers.flatMap((caregiver, index) => {
    const query = estimates[index];
    return query ? { caregiver, query, estimate: query.error ? undefined : query.data } : [];
  });
  const asked = quotes.flatMap(({ caregiver, estimate }) =>
    estimate ? { caregiverId: caregiver.userId, expectedPrice: estimate.price } : [],
  );

  /** Authorises the charge, which is made only when someone accepts. */
  const send = (onSent: (booking: Booking) => void) =>
    form.submit(async ({ notes }) => {
      const [first, second] = asked;
      if (!need || !first || !payment.method) return;
      if (!address.address) return form.setError('root', { message: t.chooseAddress });
      const details = { ...need, notes, addressId: address.address.id };
      try {
        const [booking] = await PaymentGateway.confirm({
          paymentMethod: payment.method,
          submit: async (paymentMethod) =>
            second
              ? (await call(requestGroup, { body: { ...details, paymentMethod, caregivers: asked } })).items
              : [await call(requestBooking, { body: { ...details, paymentMethod, ...first } })],
        });
        void refresh(listBookings);
        if (booking) onSent(booking);
      } catch (error) {
        void refresh(estimateBooking, getFreeTimes);
        throw error;
      }
    });

  const settled = quotes.every(({ query }) => !query.isPending);
  const ready = settled && asked.length > 0 && !!payment.method;
  return {
    children,
    address,
    payment,
    form,
    free,
    time,
    setTime,
    anyTime,
    setAnyTime,
    quotes,
    asked,
    ready,
    send,
  };
}
