import { tooLarge, unreadableRequest } from '@dodam/domain/refusals/common';
import type { FastifyInstance } from 'fastify';

const MAX_DEPTH = 16;
const MAX_VALUES = 10_000;

/** Refuses a body that would be slow to validate, before any schema sees it. */
function assertModest(body: unknown): void {
  let values = 0;
  const visit = (value: unknown, depth: number) => {
    if (++values > MAX_VALUES) throw tooLarge();
    if (typeof value !== 'object' || value === null) return;
    if (depth > MAX_DEPTH) throw unreadableRequest();
    for (const inner of Object.values(value)) visit(inner, depth + 1);
  };
  visit(body, 1);
}

export function acceptJson(server: FastifyInstance): void {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (request: Parameters<typeof parse>[0], text: string) => {
      // Many clients send a JSON content type with no body.
      if (text === '') return undefined;
      const body = await new Promise((resolve, reject) => {
        void parse(request, text, (error, value) => (error ? reject(error) : resolve(value)));
      });
      assertModest(body);
      return body;
    },
  );
}
