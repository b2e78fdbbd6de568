import * as api from '@dodam/domain/endpoints/care/operator';
import type { Language } from '@dodam/domain/rules/language';
import type { Context } from '../../core/context';
import type { BookingRow } from '../../models/care/bookings';
import { bookingsFor, showBooking } from '../../services/care/bookingViews';
import {
  anyBooking,
  cancelAsOperator,
  contactsOf,
  refundAsOperator,
  settleAsOperator,
} from '../../services/care/operatorBookings';
import { allPayouts, sendPayoutNow } from '../../services/care/payouts';
import { approve, caregiverQueue, reject, suspend, viewRecord } from '../../services/care/vetting';
import { route } from '../route';

const asOperator =
  <Body>(action: (ctx: Context, id: string, body: Body) => Promise<BookingRow>) =>
  async ({
    ctx,
    params,
    body,
    language,
  }: {
    ctx: Context;
    params: { id: string };
    body: Body;
    language: Language;
  }) =>
    showBooking(ctx, 'operator', await action(ctx, params.id, body), language);

export const careOperatorRoutes = [
  route(api.listCaregiverQueue, ({ ctx, query }) => caregiverQueue(ctx, query)),
  route(api.getCaregiverRecord, ({ ctx, actor, params }) => viewRecord(ctx, actor, params.userId)),
  route(api.approveCaregiver, ({ ctx, params, body }) => approve(ctx, params.userId, body)),
  route(api.rejectCaregiver, ({ ctx, params, body }) => reject(ctx, params.userId, body.reason)),
  route(api.suspendCaregiver, ({ ctx, params, body }) => suspend(ctx, params.userId, body.reason)),
  route(api.listAllBookings, ({ ctx, query, language }) => bookingsFor(ctx, 'operator', query, language)),
  route(api.getAnyBooking, asOperator(anyBooking)),
  route(api.getBookingContacts, ({ ctx, actor, params }) => contactsOf(ctx, actor, params.id)),
  route(api.cancelAnyBooking, asOperator(cancelAsOperator)),
  route(api.refundBooking, asOperator(refundAsOperator)),
  route(api.settleBooking, asOperator(settleAsOperator)),
  route(api.listAllPayouts, ({ ctx, query, language }) => allPayouts(ctx, query, language)),
  route(api.retryPayout, ({ ctx, params, language }) => sendPayoutNow(ctx, params.id, language), {
    resumable: true,
  }),
];
