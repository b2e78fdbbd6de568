import {
  acceptBooking,
  cancelBooking,
  completeBooking,
  confirmBooking,
  declineBooking,
  disputeNoShow,
  getBooking,
  getCareSummary,
  listBookings,
  reportNoShow,
  reportProblem,
  startBooking,
  writeReview,
} from '@dodam/domain/endpoints/care/bookings';
import { getEarnings } from '@dodam/domain/endpoints/care/earnings';
import type { BookingAction } from '@dodam/domain/rules/care/bookingMoves';
import { refundOnCancel } from '@dodam/domain/rules/care/prices';
import { koreanDate } from '@dodam/domain/rules/time';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { useState } from 'react';
import { call, type Input } from '@/libs/api/client';
import { SHEET_SYNC } from '@/libs/api/keptSheets';
import { queryClient, refresh, setAnswer } from '@/libs/api/queryClient';
import { useBookingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { serverNow } from '@/libs/stores/clock';
import { confirm } from '@/libs/stores/dialog';
import { toast } from '@/libs/utils/toast';
import { useApiMutation } from '../useApi';
import { useDayOffOffer } from './caregiver/useDayOffOffer';
import type { BookingView } from './useBookingView';

/** A move that needs something typed first. */
export interface OpenForm {
  action: 'review' | 'reportProblem' | 'disputeNoShow';
  booking: Booking;
}

export type BookingMoves = ReturnType<typeof useBookingMoves>;

const outdated = [getBooking, listBookings, getCareSummary, getEarnings];

/** A refusal refreshes too, since it usually means that the other side moved first. */
async function show(moving: Promise<Booking>): Promise<void> {
  try {
    const moved = await moving;
    setAnswer(getBooking, { params: { id: moved.id } }, moved);
  } finally {
    void refresh(...outdated);
    void queryClient.invalidateQueries({ queryKey: SHEET_SYNC });
  }
}

/** What each button does. A move that costs money or cannot be undone says so and asks first. */
export function useBookingMoves() {
  const t = useBookingText();
  const { won, period } = useFormat();
  const { questions, actions } = t;

  const [form, setForm] = useState<OpenForm>();
  const review = useApiMutation(writeReview, { refreshes: outdated });
  const offerDayOff = useDayOffOffer();
  const closeForm = () => setForm(undefined);

  function of({ booking, side }: BookingView): Record<BookingAction, () => unknown> {
    const params = { id: booking.id };
    const paid = booking.price - booking.refunded;
    const caregiver = booking.caregiver.nickname;

    function cancellation(refund: number) {
      if (booking.status === 'requested') return { ...questions.withdraw, action: t.withdraw };
      const forParent =
        refund < paid ? questions.lateRefund(won(refund), won(paid)) : questions.fullRefund(won(refund));
      const message = side === 'parent' ? forParent : questions.caregiverCancel(won(refund));
      return { title: questions.cancel, message, action: actions.cancel };
    }

    return {
      async accept() {
        const question = questions.accept(won(booking.earning), period(booking.startAt, booking.endAt));
        if (await confirm({ ...question, action: actions.accept }))
          await show(call(acceptBooking, { params }));
      },
      async decline() {
        const question = { ...questions.decline, action: actions.decline, danger: true };
        if (await confirm(question)) await show(call(declineBooking, { params }));
      },
      async cancel() {
        // The server refuses any other amount than the one that the person agreed to.
        const expectedRefund = refundOnCancel(booking, side, serverNow());
        const question = { ...cancellation(expectedRefund), cancel: questions.keep, danger: true };
        if (!(await confirm(question))) return;
        await show(call(cancelBooking, { params, body: { expectedRefund } }));
        if (side === 'caregiver') await offerDayOff(koreanDate(booking.startAt));
      },
      async start() {
        const unread = booking.children.some((child) => child.cardUnread);
        if (unread && !(await confirm({ ...questions.unreadCard, action: actions.start }))) return;
        await show(call(startBooking, { params }));
      },
      async complete() {
        const question = { ...questions.complete, action: actions.complete };
        if (await confirm(question)) await show(call(completeBooking, { params }));
      },
      async confirm() {
        const question = { ...questions.confirm(caregiver), action: actions.confirm };
        if (await confirm(question)) await show(call(confirmBooking, { params }));
      },
      async reportNoShow() {
        const question = {
          ...questions.noShow(caregiver, won(paid)),
          action: actions.reportNoShow,
          danger: true,
        };
        if (await confirm(question)) await show(call(reportNoShow, { params }));
      },
      review: () => setForm({ action: 'review', booking }),
      reportProblem: () => setForm({ action: 'reportProblem', booking }),
      disputeNoShow: () => setForm({ action: 'disputeNoShow', booking }),
    };
  }

  return {
    of,
    form,
    closeForm,
    async sendReview(body: Input<typeof writeReview>['body']) {
      await review.mutateAsync({ body });
      closeForm();
      toast(t.review.sent);
    },
    async sendProblem({ action, booking }: OpenForm, body: { description: string }) {
      const input = { params: { id: booking.id }, body };
      await show(action === 'disputeNoShow' ? call(disputeNoShow, input) : call(reportProblem, input));
      closeForm();
      toast(t.report.sent);
    },
  };
}
