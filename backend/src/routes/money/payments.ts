import * as api from '@dodam/domain/endpoints/money/payments';
import { paymentMethodPage, paymentMethodsOf } from '../../services/money/processor';
import { owedRefunds, sendRefundNow } from '../../services/money/refunds';
import { route } from '../route';

export const paymentRoutes = [
  route(api.listPaymentMethods, ({ ctx, actor, query, language }) =>
    paymentMethodsOf(ctx, actor.id, query, language),
  ),
  route(api.openPaymentMethodPage, ({ ctx, actor, language }) => paymentMethodPage(ctx, actor.id, language), {
    resumable: true,
  }),
  route(api.listOwedRefunds, ({ ctx, query }) => owedRefunds(ctx, query)),
  route(api.retryRefund, ({ ctx, params }) => sendRefundNow(ctx, params.id), { resumable: true }),
];
