import type { Endpoint, Parsed } from '@dodam/domain/endpoints/endpoint';
import * as api from '@dodam/domain/endpoints/shop/catalog';
import { browseProducts, categories, myShelves, productOnSale } from '../../services/shop/catalog';
import { fromCatalogCache } from '../../services/shop/catalogCache';
import { liveDeals, upcomingDeals } from '../../services/shop/deals';
import { KeptReply, reply, route, type Call, type Route } from '../route';

/** The answer is kept as it is sent, so a hit costs no query and no serialising. */
const cachedRoute = <E extends Endpoint & { access: 'guest' }>(
  endpoint: E,
  read: (call: Call<E>) => Promise<Parsed<E, 'answer'>>,
): Route => ({
  endpoint,
  handle: async (call: Call<E>) => ({
    answer: await fromCatalogCache(
      call.ctx,
      JSON.stringify([endpoint.path, call.params, call.query]),
      async () => new KeptReply(reply(endpoint, await read(call))),
    ),
  }),
});

export const catalogRoutes = [
  cachedRoute(api.listProducts, ({ ctx, query }) => browseProducts(ctx, query)),
  cachedRoute(api.getProduct, ({ ctx, params }) => productOnSale(ctx, params.id)),
  cachedRoute(api.listCategories, ({ ctx }) => categories(ctx)),
  cachedRoute(api.listActiveDeals, ({ ctx, query }) => liveDeals(ctx, query)),
  cachedRoute(api.listUpcomingDeals, ({ ctx, query }) => upcomingDeals(ctx, query)),
  route(api.listShelves, ({ ctx, actor }) => myShelves(ctx, actor)),
];
