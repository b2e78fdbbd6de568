import { z } from 'zod';
import { page, pageQuery } from '../../schemas/common';
import { paymentMethodId } from '../../schemas/money/payments';
import { quote, selection } from '../../schemas/shop/cart';
import { order, orderInput, returnInput, returnWithOrder } from '../../schemas/shop/orders';
import { endpoint } from '../endpoint';

export const quoteOrder = endpoint({
  method: 'POST',
  path: '/orders/quote',
  summary: 'What an order would hold and cost; reserves nothing',
  access: 'member',
  body: selection,
  answer: quote,
});

export const placeOrder = endpoint({
  method: 'POST',
  path: '/orders',
  summary: 'Reserve the goods for 15 minutes',
  access: 'member',
  body: orderInput,
  answer: order,
});

export const payOrder = endpoint({
  method: 'POST',
  path: '/orders/{id}/pay',
  summary: 'Pay; answers 202 while `paymentState` is `processing`',
  access: 'member',
  body: z.object({ paymentMethod: paymentMethodId }),
  answer: order,
});

export const cancelOrder = endpoint({
  method: 'POST',
  path: '/orders/{id}/cancel',
  summary: 'Drop an unpaid order, or cancel a paid one for a full refund',
  access: 'member',
  answer: order,
});

export const confirmDelivery = endpoint({
  method: 'POST',
  path: '/orders/{id}/deliver',
  summary: 'Say that the parcel has arrived',
  access: 'member',
  answer: order,
});

export const listOrders = endpoint({
  method: 'GET',
  path: '/orders',
  summary: 'My orders, newest first',
  access: 'member',
  query: pageQuery,
  answer: page(order),
});

export const getOrder = endpoint({
  method: 'GET',
  path: '/orders/{id}',
  summary: 'One of my orders',
  access: 'member',
  answer: order,
});

export const askReturn = endpoint({
  method: 'POST',
  path: '/orders/{id}/returns',
  summary: 'Ask to return some or all of a delivered order',
  access: 'member',
  body: returnInput,
  answer: returnWithOrder,
});

export const withdrawReturn = endpoint({
  method: 'POST',
  path: '/returns/{id}/withdraw',
  summary: 'Take back a return that is not yet decided',
  access: 'member',
  answer: returnWithOrder,
});
