import { SERVER_TIME_HEADER } from '@dodam/domain/endpoints/system';
import { notFound, Refusal } from '@dodam/domain/refusals/common';
import { MAX_UPLOAD_BYTES } from '@dodam/domain/rules/account/uploads';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';
import { isLostRace, loggable } from '../../core/errors';
import type { Settings } from '../../core/settings';
import type { Route } from '../route';
import { compileValidator } from './input';
import { languageOf } from './language';
import { serveOpenApi } from './openapi';
import { problemReply, toRefusal } from './problems';
import { registerRoute, send } from './register';
import { serveWebApp } from './webApp';

const MAX_BODY_BYTES = 256 * 1024;

function refuse(error: unknown, request: FastifyRequest, response: FastifyReply): FastifyReply {
  const refusal = toRefusal(error);
  if ((refusal.status >= 500 && !(error instanceof Refusal)) || isLostRace(error)) {
    request.log.error({ error: loggable(error), route: request.routeOptions.url }, 'A call failed');
  }
  return send(response, problemReply(refusal, languageOf(request)));
}

export const createServer = (settings: Settings): FastifyInstance =>
  Fastify({
    logger: { level: settings.logLevel },
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: (error, request, response) => void refuse(error, request, response),
  });

export async function mountRoutes(server: FastifyInstance, ctx: Context, routes: Route[]): Promise<void> {
  const { settings } = ctx;
  server.setValidatorCompiler(compileValidator);
  // Answers arrive already encoded by their schemas.
  server.setSerializerCompiler(() => JSON.stringify);
  server.setErrorHandler(refuse);
  server.setNotFoundHandler((request, response) => refuse(notFound(), request, response));
  server.decorateRequest('actor');

  // Many clients send a JSON content type with no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  server.addHook('onSend', (_request, response, payload, done) => {
    response.header(SERVER_TIME_HEADER, ctx.clock.now().toISOString());
    done(null, payload);
  });

  await server.register(helmet, {
    contentSecurityPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    hsts: !settings.demo,
  });
  await server.register(cors, {
    origin: settings.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 3600,
  });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
  await serveOpenApi(server);
  if (settings.webFolder) await serveWebApp(server, settings.webFolder);
  for (const route of routes) registerRoute(server, ctx, route);
}
