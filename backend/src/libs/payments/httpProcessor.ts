import { createHmac, timingSafeEqual } from 'node:crypto';
import { paymentMethod } from '@dodam/domain/schemas/money/payments';
import { z } from 'zod';
import { ServiceDown } from '../../core/errors';
import { callRemote, readAnswer, within } from '../remote';
import type { Processor } from './port';

const PARTY = 'The processor';

const outcome = z.union([
  z.object({ status: z.literal('approved'), ref: z.string().min(1).max(200) }),
  z.object({ status: z.enum(['declined', 'voided', 'pending', 'unknown']) }),
]);
const methodList = z.object({ methods: z.array(paymentMethod) });
const methodPage = z.object({ url: z.url({ protocol: /^https?$/ }) });

/** The contract of docs/integrations.md. */
export function httpProcessor(bridge: { url: string; secret: string; timeout?: number }): Processor {
  const sign = (prefix: string, body: string | Buffer) =>
    createHmac('sha256', bridge.secret).update(`${prefix}.`).update(body).digest('hex');

  async function call<Shape extends z.ZodType>(
    operation: string,
    request: { key?: string } & Record<string, unknown>,
    shape: Shape,
  ) {
    const body = JSON.stringify(request);
    const timestamp = String(Math.floor(Date.now() / 1000));
    const signature = sign(`${timestamp}.${operation}`, body);
    const { headers, bytes } = await callRemote(PARTY, within(bridge.url, `v1/${operation}`), {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'dodam-timestamp': timestamp,
        'dodam-signature': signature,
      },
      body,
      timeout: bridge.timeout,
    });
    // The answer's signature covers the request's, so an approval cannot be replayed for another charge.
    const expected = Buffer.from(sign(signature, bytes));
    const given = Buffer.from(headers.get('dodam-signature') ?? '');
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
      throw new ServiceDown(`${PARTY} gave an answer with a wrong signature`);
    }
    return readAnswer(PARTY, shape, bytes);
  }

  return {
    methods: async (userId, language) => (await call('methods', { userId, language }, methodList)).methods,
    methodPage: async (userId, language) => (await call('method-page', { userId, language }, methodPage)).url,
    charge: (request) => call('charge', request, outcome),
    lookUp: (key) => call('look-up', { key }, outcome),
    void: (key) => call('void', { key }, outcome),
    refund: (request) => call('refund', request, outcome),
    payOut: (request) => call('pay-out', request, outcome),
  };
}
