import { z } from 'zod';
import { orderStatuses } from '../../rules/shop/orders';
import { returnStatuses } from '../../rules/shop/returns';
import { optionalText, page, pageQuery, text } from '../../schemas/common';
import { order, returnWithOrder, shipmentInput } from '../../schemas/shop/orders';
import { endpoint } from '../endpoint';

const withReason = z.object({ reason: optionalText(300).default('') });
const restock = z.boolean().default(false);

export const listAllOrders = endpoint({
  method: 'GET',
  path: '/admin/orders',
  summary: 'Orders, newest first; `paid` ones, which wait to be shipped, oldest first',
  access: 'admin',
  query: pageQuery.extend({ status: z.enum(orderStatuses).optional(), number: optionalText(20).optional() }),
  answer: page(order),
});

export const getAnyOrder = endpoint({
  method: 'GET',
  path: '/admin/orders/{id}',
  summary: "Anyone's order",
  access: 'admin',
  answer: order,
});

export const shipOrder = endpoint({
  method: 'POST',
  path: '/admin/orders/{id}/ship',
  summary: 'Mark a paid order as shipped',
  access: 'admin',
  body: shipmentInput,
  answer: order,
});

export const deliverOrder = endpoint({
  method: 'POST',
  path: '/admin/orders/{id}/deliver',
  summary: 'Mark a shipped order as delivered',
  access: 'admin',
  answer: order,
});

export const cancelAnyOrder = endpoint({
  method: 'POST',
  path: '/admin/orders/{id}/cancel',
  summary: 'Cancel a paid order, restock it and refund it',
  access: 'admin',
  body: withReason,
  answer: order,
});

export const refundOrder = endpoint({
  method: 'POST',
  path: '/admin/orders/{id}/refund',
  summary: 'Refund all that is left of a lost or delivered order',
  access: 'admin',
  body: withReason.extend({ restock }),
  answer: order,
});

export const listReturns = endpoint({
  method: 'GET',
  path: '/admin/returns',
  summary: 'Returns in one state, oldest first',
  access: 'admin',
  query: pageQuery.extend({ status: z.enum(returnStatuses).default('requested') }),
  answer: page(returnWithOrder),
});

export const approveReturn = endpoint({
  method: 'POST',
  path: '/admin/returns/{id}/approve',
  summary: 'Accept a return and refund it',
  access: 'admin',
  body: withReason.extend({ restock }),
  answer: returnWithOrder,
});

export const rejectReturn = endpoint({
  method: 'POST',
  path: '/admin/returns/{id}/reject',
  summary: 'Turn a return down',
  access: 'admin',
  body: z.object({ reason: text(300) }),
  answer: returnWithOrder,
});
