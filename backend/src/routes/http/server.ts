import { SERVER_TIME_HEADER } from '@dodam/domain/endpoints/system';
import { notFound, Refusal } from '@dodam/domain/refusals/common';
import { MAX_UPLOAD_BYTES } from '@dodam/domain/rules/account/uploads';
import { MINUTE } from '@dodam/domain/rules/time';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';
import { isLostRace, loggable } from '../../core/errors';
import type { Settings } from '../../core/settings';
import type { Route } from '../route';
import { createGate } from './gate';
import { addHeaders } from './headers';
import { compileValidator } from './input';
import { acceptJson } from './json';
import { languageOf } from './language';
import { logAnswers, logOptions, REQUEST_ID_HEADER } from './logging';
import { serveOpenApi } from './openapi';
import { problemReply, toRefusal } from './problems';
import { admit, registerRoute, send } from './register';
import { limitRates, shedWhenBehind } from './traffic';
import { serveWebApp } from './webApp';

declare module 'fastify' {
  interface FastifyInstance {
    /** Rejects with `error`, unless the path is under /admin and the caller is no operator. */
    refuseUnrouted(request: FastifyRequest, error: unknown): Promise<never>;
  }
}

const MAX_BODY_BYTES = 256 * 1024;
const UPLOAD_BYTES_IN_HAND = 6 * MAX_UPLOAD_BYTES;

function refuse(error: unknown, request: FastifyRequest, response: FastifyReply): FastifyReply {
  const refusal = toRefusal(error);
  if ((refusal.status >= 500 && !(error instanceof Refusal)) || isLostRace(error)) {
    request.log.error({ error: loggable(error), route: request.routeOptions.url }, 'A call failed');
  }
  if (refusal.status === 503) response.header('retry-after', 2);
  return send(response, problemReply(refusal, languageOf(request)));
}

export const createServer = (settings: Settings): FastifyInstance =>
  Fastify({
    ...logOptions(settings),
    trustProxy: settings.trustedProxies ?? false,
    requestTimeout: 2 * MINUTE,
    // A call that reaches a stopping server on an open connection is still answered.
    return503OnClosing: false,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: (error, request, response) =>
      void request.server.refuseUnrouted(request, error).catch((first) => refuse(first, request, response)),
  });

export async function mountRoutes(server: FastifyInstance, ctx: Context, routes: Route[]): Promise<void> {
  const { settings } = ctx;
  server.setValidatorCompiler(compileValidator);
  // Answers arrive already encoded by their schemas.
  server.setSerializerCompiler(() => JSON.stringify);
  server.setErrorHandler(refuse);
  server.decorateRequest('actor');

  acceptJson(server);
  addHeaders(server, ctx);
  logAnswers(server, settings);

  if (settings.corsOrigins.length > 0) {
    await server.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, REQUEST_ID_HEADER],
      maxAge: 3600,
    });
  }
  if (settings.maxInFlight) await shedWhenBehind(server);
  if (settings.rateFactor) await limitRates(server, ctx, settings.rateFactor);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
  await serveOpenApi(server);
  if (settings.webFolder) await serveWebApp(server, settings.webFolder, settings.processorOrigin);

  const gates = {
    calls: createGate(settings.maxInFlight ?? Infinity),
    uploadBytes: createGate(settings.maxInFlight ? UPLOAD_BYTES_IN_HAND : Infinity),
  };
  server.addHook('onClose', gates.calls.idle);
  server.decorate('refuseUnrouted', async (request, error) => {
    if (/^\/admin(\/|\?|$)/.test(request.url)) await admit(ctx, gates.calls, request, 'admin');
    throw error;
  });
  // A not-found handler would run only after the body had been judged.
  server.addHook('onRequest', (request, _response, done) =>
    request.is404 ? void server.refuseUnrouted(request, notFound()).catch(done) : done(),
  );
  for (const route of routes) registerRoute(server, ctx, route, gates);
}
