import * as api from '@dodam/domain/endpoints/account/reports';
import { fileReport } from '../../services/account/reports';
import { route } from '../route';

export const reportRoutes = [route(api.sendReport, ({ ctx, actor, body }) => fileReport(ctx, actor, body))];
