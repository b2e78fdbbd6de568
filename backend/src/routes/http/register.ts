import { fillPath, type Endpoint } from '@dodam/domain/endpoints/endpoint';
import { operatorsOnly } from '@dodam/domain/refusals/common';
import { id, problem } from '@dodam/domain/schemas/common';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { z } from 'zod';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { authenticate } from '../../services/account/sessions';
import { KeptReply, type Reply, type Route } from '../route';
import type { Gate } from './gate';
import { readUploadedFile, uploadSize } from './input';
import { languageOf } from './language';
import { perform } from './perform';
import { addressOf, bearerOf } from './traffic';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | undefined;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

const takesGzip = ({ headers }: FastifyRequest) =>
  headers['accept-encoding'] !== undefined && new Negotiator({ headers }).encoding(['gzip']) === 'gzip';

export function send(response: FastifyReply, answer: Reply): FastifyReply {
  const { status, body, headers } =
    answer instanceof KeptReply && takesGzip(response.request) ? answer.gzipped() : answer;
  return response
    .code(status)
    .header('content-type', `application/${status >= 400 ? 'problem+' : ''}json; charset=utf-8`)
    .header('cache-control', 'no-store')
    .headers(headers)
    .send(body);
}

function schemaOf({ path, summary, access, query, body, answer }: Endpoint) {
  const names = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => [name, id]);
  return {
    summary,
    security: access === 'guest' ? [] : [{ bearer: [] }],
    ...(names.length > 0 && { params: z.object(Object.fromEntries(names)) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(answer && { 200: answer }), '4xx': problem },
  };
}

/** Runs before the body is read, so a stranger learns nothing from how their input is judged. */
export async function admit(
  ctx: Context,
  calls: Gate,
  request: FastifyRequest,
  access: Endpoint['access'],
): Promise<void> {
  request.actor = await calls.pass(() => authenticate(ctx, bearerOf(request)));
  if (access === 'admin' && request.actor.role !== 'admin') throw operatorsOnly();
}

export function registerRoute(
  server: FastifyInstance,
  ctx: Context,
  route: Route,
  gates: { calls: Gate; uploadBytes: Gate },
): void {
  const { endpoint } = route;

  async function answer(request: FastifyRequest<{ Params: Record<string, string> }>): Promise<Reply> {
    const call = {
      ctx,
      actor: request.actor,
      params: request.params,
      query: endpoint.query && request.query,
      body: endpoint.body && request.body,
      file: endpoint.upload && (await readUploadedFile(request)),
      language: languageOf(request),
      address: addressOf(request),
    };
    return gates.calls.pass(() => perform(route, call, request.headers['idempotency-key']));
  }

  server.route<{ Params: Record<string, string> }>({
    method: endpoint.method,
    url: fillPath(endpoint.path, (name) => `:${name}`),
    schema: schemaOf(endpoint),
    config: { endpoint },
    onRequest:
      endpoint.access === 'guest' ? [] : [(request) => admit(ctx, gates.calls, request, endpoint.access)],
    handler: async (request, response) =>
      send(
        response,
        await (endpoint.upload
          ? gates.uploadBytes.pass(() => answer(request), uploadSize(request))
          : answer(request)),
      ),
  });
}
