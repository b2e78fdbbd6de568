import { randomUUID } from 'node:crypto';
import { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import pino from 'pino';
import { loggable } from '../../core/errors';
import type { Settings } from '../../core/settings';

export const REQUEST_ID_HEADER = 'x-request-id';

// A write for each line would cost a call a twentieth of its time. What is waiting is also written at exit.
const stream = pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });

/** A URL, a header or a network address can name a person, so Fastify's own lines are stripped of them. */
export const logOptions = ({ logLevel }: Settings) =>
  ({
    logger: {
      level: logLevel,
      stream,
      serializers: {
        req: ({ method }) => ({ method }),
        err: (error) => ({ type: error.name, message: '', stack: '', ...loggable(error) }),
      },
    },
    logController: new LogController({ disableRequestLogging: true, requestIdLogLabel: 'requestId' }),
    genReqId: () => randomUUID(),
  }) satisfies FastifyServerOptions;

/** One line a call, naming its route and never its URL. */
export function logAnswers(server: FastifyInstance, { logLevel, onAnswer }: Settings): void {
  if (logLevel !== 'info' && !onAnswer) return;
  server.addHook('onResponse', (request, response, done) => {
    const answered = {
      method: request.method,
      route: request.routeOptions.url ?? 'none',
      status: response.statusCode,
      ms: Math.round(response.elapsedTime * 10) / 10,
    };
    request.log.info(answered);
    onAnswer?.(answered);
    done();
  });
}
