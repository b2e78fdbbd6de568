import * as api from '@dodam/domain/endpoints/admin/desk';
import { readLog, summary } from '../../services/admin/desk';
import { reinstateAccount, suspendAccount, suspendedMembers } from '../../services/admin/members';
import { decideReport, reportQueue } from '../../services/admin/reports';
import { route } from '../route';

export const deskRoutes = [
  route(api.getDeskSummary, ({ ctx }) => summary(ctx)),
  route(api.listReports, ({ ctx, query, language }) => reportQueue(ctx, query, language)),
  route(api.actionReport, ({ ctx, params }) => decideReport(ctx, params.id, 'actioned')),
  route(api.dismissReport, ({ ctx, params }) => decideReport(ctx, params.id, 'dismissed')),
  route(api.listSuspendedMembers, ({ ctx, query }) => suspendedMembers(ctx, query)),
  route(api.suspendMember, ({ ctx, params, body: { reason } }) =>
    suspendAccount(ctx, params.userId, { en: reason, ko: reason }),
  ),
  route(api.reinstateMember, ({ ctx, params }) => reinstateAccount(ctx, params.userId)),
  route(api.listOperatorLog, ({ ctx, query }) => readLog(ctx, query)),
];
