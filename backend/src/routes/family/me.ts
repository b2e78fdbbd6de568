import * as api from '@dodam/domain/endpoints/family/me';
import { myComingUp } from '../../services/family/comingUp';
import { deleteAccount, myBlockers } from '../../services/family/deletion';
import { exportData } from '../../services/family/export';
import { changeNoticeSettings, myNoticeSettings } from '../../services/family/noticeSettings';
import { Reply, route } from '../route';

export const familyRoutes = [
  route(api.getComingUp, ({ ctx, actor }) => myComingUp(ctx, actor)),
  route(api.getNoticeSettings, ({ ctx, actor }) => myNoticeSettings(ctx, actor)),
  route(api.saveNoticeSettings, ({ ctx, actor, body }) => changeNoticeSettings(ctx, actor, body)),
  route(
    api.exportMyData,
    async ({ ctx, actor }) =>
      new Reply(200, await exportData(ctx, actor), {
        'content-disposition': 'attachment; filename="dodam.json"',
      }),
  ),
  route(api.listDeletionBlockers, ({ ctx, actor }) => myBlockers(ctx, actor)),
  route(api.deleteMe, ({ ctx, actor, query }) => deleteAccount(ctx, actor, query.removePosts)),
];
