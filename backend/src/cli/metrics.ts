import Fastify from 'fastify';
import { collectDefaultMetrics, Histogram, register } from 'prom-client';
import type { Answered } from '../core/settings';
import { bind } from './listen';

/** On a port of its own, on loopback, so that no proxy rule can make it public by mistake. */
export async function serveMetrics(port: number) {
  collectDefaultMetrics();
  const calls = new Histogram({
    name: 'dodam_call_seconds',
    help: 'Time taken to answer calls',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.25, 1, 5],
  });
  const server = Fastify().get('/metrics', async (_request, response) =>
    response.type(register.contentType).send(await register.metrics()),
  );
  return {
    port: await bind(server, '127.0.0.1', port),
    count: ({ ms, ...labels }: Answered) => calls.observe(labels, ms / 1000),
  };
}
