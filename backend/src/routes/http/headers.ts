import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import { SERVER_TIME_HEADER } from '@dodam/domain/endpoints/system';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Context } from '../../core/context';
import { REQUEST_ID_HEADER } from './logging';

/** They are the same for every answer, so helmet runs once. */
function securityHeaders(demo: boolean) {
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: !demo,
  })(request, response, () => undefined);
  return { ...response.getHeaders() };
}

/** The headers that every answer carries. */
export function addHeaders(server: FastifyInstance, { clock, settings }: Context): void {
  const secure = securityHeaders(Boolean(settings.demo));
  server.addHook('onRequest', (_request, response, done) => {
    response.headers(secure);
    done();
  });

  let stopping = false;
  server.addHook('preClose', async () => void (stopping = true));
  server.addHook('onSend', (request, response, payload, done) => {
    const now = clock.now();
    response.header(SERVER_TIME_HEADER, now.toISOString()).header(REQUEST_ID_HEADER, request.id);
    // Node writes the machine's time, which a moved clock has left behind.
    if (settings.demo) response.header('date', now.toUTCString());
    // Or the stop would wait for the caller to drop a kept-alive connection.
    if (stopping) response.header('connection', 'close');
    done(null, payload);
  });
}
