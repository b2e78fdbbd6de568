import * as api from '@dodam/domain/endpoints/account/inbox';
import { myInbox, myUnread, readEntries } from '../../services/account/inbox';
import { ownDevice } from '../../services/account/push';
import { route } from '../route';

export const inboxRoutes = [
  route(api.listInbox, ({ ctx, actor, query, language }) => myInbox(ctx, actor, query, language)),
  route(api.countUnread, ({ ctx, actor }) => myUnread(ctx, actor)),
  route(api.markRead, ({ ctx, actor, body }) => readEntries(ctx, actor, body.ids)),
  route(api.registerDevice, ({ ctx, actor, body, language }) => ownDevice(ctx, actor, body, language)),
];
