import * as api from '@dodam/domain/endpoints/account/files';
import { readFile, readPicture, storeUpload } from '../../services/account/uploads';
import { Reply, route } from '../route';

export const fileRoutes = [
  route(api.uploadFile, ({ ctx, actor, query, file }) => storeUpload(ctx, actor, query.purpose, file), {
    resumable: true,
  }),
  route(api.getPicture, async ({ ctx, params, query }) => {
    const { bytes, type } = await readPicture(ctx, params.id, query.w);
    return new Reply(200, bytes, {
      'content-type': type,
      'cache-control': 'public, max-age=31536000, immutable',
    });
  }),
  route(api.getFile, async ({ ctx, actor, params, query }) => {
    const { bytes, type } = await readFile(ctx, actor, params.id, query.w);
    return new Reply(200, bytes, { 'content-type': type, 'content-security-policy': 'sandbox' });
  }),
];
