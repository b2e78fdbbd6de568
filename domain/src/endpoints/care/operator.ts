import {
  approvalInput,
  caregiverProfile,
  caregiverQueueQuery,
  caregiverRecord,
  reasonInput,
} from '../../schemas/care/applications';
import {
  booking,
  bookingContacts,
  operatorBookingQuery,
  operatorMoneyInput,
} from '../../schemas/care/bookings';
import { operatorPayout, payoutQuery } from '../../schemas/care/earnings';
import { page } from '../../schemas/common';
import { endpoint } from '../endpoint';

export const listCaregiverQueue = endpoint({
  method: 'GET',
  path: '/admin/caregivers',
  summary: 'Caregivers and applicants, latest application first',
  access: 'admin',
  query: caregiverQueueQuery,
  answer: page(caregiverProfile),
});

export const getCaregiverRecord = endpoint({
  method: 'GET',
  path: '/admin/caregivers/{userId}',
  summary: 'An application with its legal name; the view is logged',
  access: 'admin',
  answer: caregiverRecord,
});

export const approveCaregiver = endpoint({
  method: 'POST',
  path: '/admin/caregivers/{userId}/approve',
  summary: 'Approve an application, or lift a suspension',
  access: 'admin',
  body: approvalInput,
  answer: caregiverProfile,
});

export const rejectCaregiver = endpoint({
  method: 'POST',
  path: '/admin/caregivers/{userId}/reject',
  summary: 'Reject an application',
  access: 'admin',
  body: reasonInput,
  answer: caregiverProfile,
});

export const suspendCaregiver = endpoint({
  method: 'POST',
  path: '/admin/caregivers/{userId}/suspend',
  summary: 'Suspend a caregiver, cancelling and refunding their future bookings',
  access: 'admin',
  body: reasonInput,
  answer: caregiverProfile,
});

export const listAllBookings = endpoint({
  method: 'GET',
  path: '/admin/bookings',
  summary: "Everyone's bookings, latest start first",
  access: 'admin',
  query: operatorBookingQuery,
  answer: page(booking),
});

export const getAnyBooking = endpoint({
  method: 'GET',
  path: '/admin/bookings/{id}',
  summary: 'A booking, without its address or care cards',
  access: 'admin',
  answer: booking,
});

export const getBookingContacts = endpoint({
  method: 'GET',
  path: '/admin/bookings/{id}/contacts',
  summary: 'How to reach both sides; the view is logged',
  access: 'admin',
  answer: bookingContacts,
});

export const cancelAnyBooking = endpoint({
  method: 'POST',
  path: '/admin/bookings/{id}/cancel',
  summary: 'Cancel a booking with a full refund, which settles its problems',
  access: 'admin',
  body: operatorMoneyInput,
  answer: booking,
});

export const refundBooking = endpoint({
  method: 'POST',
  path: '/admin/bookings/{id}/refund',
  summary: 'Refund an amount, or all that is left; the earning shrinks with it',
  access: 'admin',
  body: operatorMoneyInput,
  answer: booking,
});

export const settleBooking = endpoint({
  method: 'POST',
  path: '/admin/bookings/{id}/settle',
  summary:
    "Settle a booking's problems, refunding the amount if one is given. One in dispute counts as completed",
  access: 'admin',
  body: operatorMoneyInput,
  answer: booking,
});

export const listAllPayouts = endpoint({
  method: 'GET',
  path: '/admin/payouts',
  summary: "Everyone's payouts, latest first",
  access: 'admin',
  query: payoutQuery,
  answer: page(operatorPayout),
});

export const retryPayout = endpoint({
  method: 'POST',
  path: '/admin/payouts/{id}/retry',
  summary: 'Send a failed payout again now',
  access: 'admin',
  answer: operatorPayout,
});
