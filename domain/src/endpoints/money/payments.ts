import { z } from 'zod';
import { page, pageQuery } from '../../schemas/common';
import { owedRefund, paymentMethod } from '../../schemas/money/payments';
import { endpoint } from '../endpoint';

export const listPaymentMethods = endpoint({
  method: 'GET',
  path: '/me/payment-methods',
  summary: 'The ways in which I can pay',
  access: 'member',
  query: pageQuery,
  answer: page(paymentMethod),
});

export const openPaymentMethodPage = endpoint({
  method: 'POST',
  path: '/me/payment-methods/page',
  summary: "The processor's own page for adding a card, to show inside the app",
  access: 'member',
  answer: z.object({ url: z.string().nullable().describe('Null in the demo, whose cards are fixed') }),
});

export const listOwedRefunds = endpoint({
  method: 'GET',
  path: '/admin/refunds',
  summary: 'Refunds that are pending or failed, oldest first',
  access: 'admin',
  query: pageQuery,
  answer: page(owedRefund),
});

export const retryRefund = endpoint({
  method: 'POST',
  path: '/admin/refunds/{id}/retry',
  summary: 'Send a failed refund again now',
  access: 'admin',
  answer: owedRefund,
});
