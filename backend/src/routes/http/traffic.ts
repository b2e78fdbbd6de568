import { tooManyRequests, unavailable } from '@dodam/domain/refusals/common';
import { MINUTE, SECOND } from '@dodam/domain/rules/time';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';

// Calls a minute, in each process. Mobile carriers put many people behind one address.
const PER_SIGN_IN = 600;
const PER_ADDRESS = 3000;
const UPLOADS_PER_SIGN_IN = 60;

export const bearerOf = ({ headers }: FastifyRequest) =>
  headers.authorization?.replace(/^Bearer /i, '') ?? '';

/** One subscriber has a whole IPv6 /64, so it counts as one address. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip ?? '');

/** Runs before the database is asked anything. */
export async function limitRates(server: FastifyInstance, ctx: Context, factor: number): Promise<void> {
  await server.register(rateLimit, { global: false, cache: 20_000 });
  const count = server.createRateLimit({
    timeWindow: MINUTE,
    keyGenerator(request) {
      const token = bearerOf(request);
      const session = token && ctx.tokens.sessionOf(token, ctx.clock.now());
      if (!session) return `address ${addressOf(request)}`;
      return `${request.routeOptions.config.endpoint?.upload ? 'uploads' : 'session'} ${session}`;
    },
    max: (_request, key) =>
      factor *
      (key.startsWith('address')
        ? PER_ADDRESS
        : key.startsWith('uploads')
          ? UPLOADS_PER_SIGN_IN
          : PER_SIGN_IN),
  });
  server.addHook('onRequest', async (request, response) => {
    const limit = await count(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    response.header('retry-after', limit.ttlInSeconds);
    throw tooManyRequests();
  });
}

/** For overload that no count of calls shows, since it waits in the event loop. */
export async function shedWhenBehind(server: FastifyInstance): Promise<void> {
  await server.register(import('@fastify/under-pressure'), {
    maxEventLoopDelay: SECOND,
    // Its measure loses the first turn of each interval, so an interval must hold several slow turns.
    sampleInterval: 4 * SECOND,
    pressureHandler: (_request, response) => void response.send(unavailable()),
  });
}
