import * as api from '@dodam/domain/endpoints/care/bookings';
import type { Language } from '@dodam/domain/rules/language';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { BookingRow } from '../../models/care/bookings';
import { accept, decline } from '../../services/care/acceptance';
import {
  bookingsFor,
  readBooking,
  showBooking,
  showBookings,
  waitingFor,
} from '../../services/care/bookingViews';
import { contestNoShow, raiseNoShow, raiseProblem } from '../../services/care/problems';
import { cancel, complete, confirm, review, start } from '../../services/care/progress';
import { askCaregiver, askCaregivers, estimateRequest } from '../../services/care/requests';
import { reply, route } from '../route';

interface BookingCall<Body> {
  ctx: Context;
  actor: Actor;
  params: { id: string };
  body: Body;
  language: Language;
}

/** Runs an action on the booking in the path, and answers with the booking as the caller may see it. */
const acting =
  <Body>(action: (ctx: Context, actor: Actor, id: string, body: Body) => Promise<BookingRow>) =>
  async ({ ctx, actor, params, body, language }: BookingCall<Body>) =>
    showBooking(ctx, actor, await action(ctx, actor, params.id, body), language);

export const bookingRoutes = [
  route(api.estimateBooking, ({ ctx, actor, body }) => estimateRequest(ctx, actor, body)),
  route(api.requestBooking, async ({ ctx, actor, body, language }) =>
    showBooking(ctx, actor, await askCaregiver(ctx, actor, body), language),
  ),
  route(api.requestGroup, async ({ ctx, actor, body, language }) => ({
    items: await showBookings(ctx, actor, await askCaregivers(ctx, actor, body), language),
    nextCursor: null,
  })),
  route(api.listBookings, ({ ctx, actor, query, language }) => bookingsFor(ctx, actor, query, language)),
  route(api.getCareSummary, ({ ctx, actor }) => waitingFor(ctx, actor)),
  route(api.getBooking, ({ ctx, actor, params, language }) => readBooking(ctx, actor, params.id, language)),
  route(
    api.acceptBooking,
    async (call) => {
      const booking = await acting(accept)(call);
      return reply(api.acceptBooking, booking, booking.paymentState === 'charging' ? 202 : 200);
    },
    { resumable: true },
  ),
  route(api.declineBooking, acting(decline)),
  route(api.cancelBooking, acting(cancel)),
  route(api.startBooking, acting(start)),
  route(api.completeBooking, acting(complete)),
  route(api.confirmBooking, acting(confirm)),
  route(api.reportNoShow, acting(raiseNoShow)),
  route(api.disputeNoShow, acting(contestNoShow)),
  route(api.reportProblem, acting(raiseProblem)),
  route(api.writeReview, ({ ctx, actor, body }) => review(ctx, actor, body)),
];
