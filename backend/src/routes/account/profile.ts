import * as api from '@dodam/domain/endpoints/account/profile';
import { block, blockedBy, unblock } from '../../services/account/blocks';
import { centres, searchNeighborhoods } from '../../services/account/neighborhoods';
import { changeProfile, readUser } from '../../services/account/profile';
import { reply, Reply, route } from '../route';

export const profileRoutes = [
  route(api.getMe, ({ ctx, actor }) => readUser(ctx, actor.id)),
  route(api.saveProfile, ({ ctx, actor, body }) => changeProfile(ctx, actor.id, body)),
  route(api.listNeighborhoods, ({ ctx, query }) => searchNeighborhoods(ctx, query)),
  route(api.listCentres, async ({ ctx }) => {
    const { body } = reply(api.listCentres, await centres(ctx));
    return new Reply(200, body, { 'cache-control': 'public, max-age=3600' });
  }),
  route(api.listBlocks, ({ ctx, actor, query }) => blockedBy(ctx, actor, query)),
  route(api.addBlock, ({ ctx, actor, params }) => block(ctx, actor, params.userId)),
  route(api.removeBlock, ({ ctx, actor, params }) => unblock(ctx, actor, params.userId)),
];
