import * as cart from '@dodam/domain/endpoints/shop/cart';
import * as api from '@dodam/domain/endpoints/shop/orders';
import { addToCart, changeCartLine, myCart, refillCart } from '../../services/shop/cart';
import { checkOut, quoteFor } from '../../services/shop/checkout';
import { cancelMine, receiveMine } from '../../services/shop/fulfilment';
import { myOrder, myOrders } from '../../services/shop/orders';
import { pay } from '../../services/shop/payment';
import { requestReturn, takeBackReturn } from '../../services/shop/returns';
import { decidingRoute, reply, route } from '../route';

export const buyingRoutes = [
  route(cart.getCart, ({ ctx, actor }) => myCart(ctx, actor)),
  decidingRoute(cart.addCartItem, ({ ctx, actor, body }) => addToCart(ctx, actor, body)),
  decidingRoute(cart.setCartQty, ({ ctx, actor, params, body }) =>
    changeCartLine(ctx, actor, params.id, body.qty),
  ),
  decidingRoute(cart.removeCartItem, ({ ctx, actor, params }) => changeCartLine(ctx, actor, params.id, 0)),
  decidingRoute(cart.buyAgain, ({ ctx, actor, params }) => refillCart(ctx, actor, params.id)),

  route(api.quoteOrder, ({ ctx, actor, body }) => quoteFor(ctx, actor, body)),
  decidingRoute(api.placeOrder, ({ ctx, actor, body }) => checkOut(ctx, actor, body)),
  route(
    api.payOrder,
    async ({ ctx, actor, params, body }) => {
      const order = await pay(ctx, actor, params.id, body.paymentMethod);
      return reply(api.payOrder, order, order.paymentState === 'processing' ? 202 : 200);
    },
    { resumable: true },
  ),
  route(api.cancelOrder, ({ ctx, actor, params }) => cancelMine(ctx, actor, params.id), { resumable: true }),
  route(api.confirmDelivery, ({ ctx, actor, params }) => receiveMine(ctx, actor, params.id)),
  route(api.listOrders, ({ ctx, actor, query }) => myOrders(ctx, actor, query)),
  route(api.getOrder, ({ ctx, actor, params }) => myOrder(ctx, actor, params.id)),
  route(api.askReturn, ({ ctx, actor, params, body }) => requestReturn(ctx, actor, params.id, body)),
  route(api.withdrawReturn, ({ ctx, actor, params }) => takeBackReturn(ctx, actor, params.id)),
];
