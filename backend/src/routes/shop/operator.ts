import * as catalog from '@dodam/domain/endpoints/shop/adminCatalog';
import * as orders from '@dodam/domain/endpoints/shop/adminOrders';
import { allProducts, anyProduct } from '../../services/shop/catalog';
import { addDeal, anyDeal, editDeal, stopDeal, unendedDeals } from '../../services/shop/deals';
import { cancelForBuyer, markDelivered, refundWhole, ship } from '../../services/shop/fulfilment';
import { allOrders, anyOrder } from '../../services/shop/orders';
import { addProduct, editProduct, recall } from '../../services/shop/products';
import { acceptReturn, returnsIn, turnDownReturn } from '../../services/shop/returns';
import { route } from '../route';

export const shopOperatorRoutes = [
  route(catalog.listAllProducts, ({ ctx, query }) => allProducts(ctx, query)),
  route(catalog.getAnyProduct, ({ ctx, params }) => anyProduct(ctx, params.id)),
  route(catalog.createProduct, ({ ctx, actor, body }) => addProduct(ctx, actor, body)),
  route(catalog.changeProduct, ({ ctx, actor, params, body }) => editProduct(ctx, actor, params.id, body)),
  route(catalog.recallProduct, ({ ctx, params, body }) => recall(ctx, params.id, body.notice)),
  route(catalog.listAllDeals, ({ ctx, query }) => unendedDeals(ctx, query)),
  route(catalog.getAnyDeal, ({ ctx, params }) => anyDeal(ctx, params.id)),
  route(catalog.createDeal, ({ ctx, body }) => addDeal(ctx, body)),
  route(catalog.changeDeal, ({ ctx, params, body }) => editDeal(ctx, params.id, body)),
  route(catalog.endDeal, ({ ctx, params }) => stopDeal(ctx, params.id)),

  route(orders.listAllOrders, ({ ctx, query }) => allOrders(ctx, query)),
  route(orders.getAnyOrder, ({ ctx, params }) => anyOrder(ctx, params.id)),
  route(orders.shipOrder, ({ ctx, params, body }) => ship(ctx, params.id, body)),
  route(orders.deliverOrder, ({ ctx, params }) => markDelivered(ctx, params.id)),
  route(orders.cancelAnyOrder, ({ ctx, params, body }) => cancelForBuyer(ctx, params.id, body.reason)),
  route(orders.refundOrder, ({ ctx, params, body }) => refundWhole(ctx, params.id, body)),
  route(orders.listReturns, ({ ctx, query }) => returnsIn(ctx, query)),
  route(orders.approveReturn, ({ ctx, params, body }) => acceptReturn(ctx, params.id, body)),
  route(orders.rejectReturn, ({ ctx, params, body }) => turnDownReturn(ctx, params.id, body.reason)),
];
