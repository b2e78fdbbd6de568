import * as api from '@dodam/domain/endpoints/care/sessions';
import { readPulse } from '../../services/care/bookingViews';
import { eraseLog, logOf, writeLog } from '../../services/care/careLog';
import { markCardsRead, readCareSheet } from '../../services/care/careSheets';
import { messagesOf, readMessages, writeMessage } from '../../services/care/messages';
import { route } from '../route';

export const sessionRoutes = [
  route(api.getBookingPulse, ({ ctx, actor, params }) => readPulse(ctx, actor, params.id)),
  route(api.getCareSheet, ({ ctx, actor, params }) => readCareSheet(ctx, actor, params.id)),
  route(api.confirmCardsRead, ({ ctx, actor, params, body }) => markCardsRead(ctx, actor, params.id, body)),
  route(api.listMessages, ({ ctx, actor, params, query }) => messagesOf(ctx, actor, params.id, query)),
  route(api.sendMessage, ({ ctx, actor, params, body }) => writeMessage(ctx, actor, params.id, body.body)),
  route(api.markMessagesRead, ({ ctx, actor, params, body }) =>
    readMessages(ctx, actor, params.id, body.upTo),
  ),
  route(api.listLogEntries, ({ ctx, actor, params, query }) => logOf(ctx, actor, params.id, query)),
  route(api.addLogEntry, ({ ctx, actor, params, body }) => writeLog(ctx, actor, params.id, body)),
  route(api.removeLogEntry, ({ ctx, actor, params }) => eraseLog(ctx, actor, params.id, params.entryId)),
];
