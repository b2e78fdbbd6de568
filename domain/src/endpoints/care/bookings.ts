import {
  booking,
  bookingInput,
  bookingQuery,
  cancelInput,
  careSummary,
  declineInput,
  estimate,
  estimateInput,
  groupInput,
  problemInput,
} from '../../schemas/care/bookings';
import { review, reviewInput } from '../../schemas/care/reviews';
import { page } from '../../schemas/common';
import { endpoint } from '../endpoint';

export const estimateBooking = endpoint({
  method: 'POST',
  path: '/bookings/estimate',
  summary: 'The price and terms of a request, or the refusal that it would get',
  access: 'member',
  body: estimateInput,
  answer: estimate,
});

export const requestBooking = endpoint({
  method: 'POST',
  path: '/bookings',
  summary: 'Ask a caregiver',
  access: 'member',
  body: bookingInput,
  answer: booking,
});

export const requestGroup = endpoint({
  method: 'POST',
  path: '/booking-groups',
  summary: 'Ask up to three caregivers; the first to accept gets the booking',
  access: 'member',
  body: groupInput,
  answer: page(booking),
});

export const listBookings = endpoint({
  method: 'GET',
  path: '/bookings',
  summary: 'My bookings, as a parent and as a caregiver',
  access: 'member',
  query: bookingQuery,
  answer: page(booking),
});

export const getCareSummary = endpoint({
  method: 'GET',
  path: '/bookings/summary',
  summary: 'What waits for me in my bookings',
  access: 'member',
  answer: careSummary,
});

export const getBooking = endpoint({
  method: 'GET',
  path: '/bookings/{id}',
  summary: 'One of my bookings',
  access: 'member',
  answer: booking,
});

export const acceptBooking = endpoint({
  method: 'POST',
  path: '/bookings/{id}/accept',
  summary: 'Accept and charge the parent. A declined card leaves it cancelled; 202 while the charge is open',
  access: 'member',
  answer: booking,
});

export const declineBooking = endpoint({
  method: 'POST',
  path: '/bookings/{id}/decline',
  summary: 'Decline a request',
  access: 'member',
  body: declineInput,
  answer: booking,
});

export const cancelBooking = endpoint({
  method: 'POST',
  path: '/bookings/{id}/cancel',
  summary: 'Withdraw a request, or cancel an accepted booking with its refund',
  access: 'member',
  body: cancelInput,
  answer: booking,
});

export const startBooking = endpoint({
  method: 'POST',
  path: '/bookings/{id}/start',
  summary: 'Start the session',
  access: 'member',
  answer: booking,
});

export const completeBooking = endpoint({
  method: 'POST',
  path: '/bookings/{id}/complete',
  summary: 'End the session',
  access: 'member',
  answer: booking,
});

export const confirmBooking = endpoint({
  method: 'POST',
  path: '/bookings/{id}/confirm',
  summary: 'Confirm that care took place although it was never started',
  access: 'member',
  answer: booking,
});

export const reportNoShow = endpoint({
  method: 'POST',
  path: '/bookings/{id}/no-show',
  summary: 'Report that the caregiver did not come',
  access: 'member',
  answer: booking,
});

export const disputeNoShow = endpoint({
  method: 'POST',
  path: '/bookings/{id}/dispute',
  summary: 'Dispute a no-show, which hands it to the operator',
  access: 'member',
  body: problemInput,
  answer: booking,
});

export const reportProblem = endpoint({
  method: 'POST',
  path: '/bookings/{id}/problems',
  summary: 'Report a problem, which holds the earning',
  access: 'member',
  body: problemInput,
  answer: booking,
});

export const writeReview = endpoint({
  method: 'POST',
  path: '/reviews',
  summary: 'Review a completed booking',
  access: 'member',
  body: reviewInput,
  answer: review,
});
