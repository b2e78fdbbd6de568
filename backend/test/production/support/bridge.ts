import { createHmac } from 'node:crypto';
import { serveHttp } from './loopback';

export const SECRET = 'a-processor-secret-for-tests-only-0123456789';
export const CARDS = { good: 'card_good', declining: 'card_declining' };

type Entry = {
  status: string;
  ref?: string;
  amount: number;
  kind: string;
  refunded?: number;
  chargeKey?: string;
};
type Answer = object | 'fail' | 'drop';

/** Decides what becomes of a call. `act` keeps the books and gives the true answer. */
export type Mischief = (operation: string, act: () => object, request: any) => Answer | Promise<Answer>;

const hmac = (text: string) => createHmac('sha256', SECRET).update(text).digest('hex');

/** A processor that follows docs/integrations.md and keeps books of its own, sharing no code with the API. */
export async function startBridge() {
  const books = new Map<string, Entry>();
  const outcome = ({ status, ref }: Entry) => ({ status, ref });

  function enter(key: string, kind: string, decide: () => Partial<Entry> | false, refusal = 'declined') {
    if (!books.has(key)) {
      const entry = decide();
      books.set(key, {
        kind,
        amount: 0,
        ...(entry ? { status: 'approved', ref: `ref_${key}`, ...entry } : { status: refusal }),
      });
    }
    return outcome(books.get(key)!);
  }

  const operations: Record<string, (request: any) => object> = {
    methods: () => ({ methods: bridge.cards.map((id) => ({ id, label: id })) }),
    'method-page': ({ userId }) => ({ url: `${server.url}/cards/${userId}` }),
    charge: ({ key, method, amount }) =>
      enter(key, 'charge', () => method === CARDS.good && { amount, refunded: 0 }),
    'look-up': ({ key }) => (books.has(key) ? outcome(books.get(key)!) : { status: 'unknown' }),
    void: ({ key }) => enter(key, 'void', () => false, 'voided'),
    refund: ({ key, chargeKey, amount }) =>
      enter(key, 'refund', () => {
        const charge = books.get(chargeKey);
        if (charge?.status !== 'approved' || charge.refunded! + amount > charge.amount) return false;
        charge.refunded! += amount;
        return { amount: -amount, chargeKey };
      }),
    'pay-out': ({ key, amount }) => enter(key, 'pay-out', () => ({ amount: -amount })),
  };

  const bridge = {
    books,
    cards: Object.values(CARDS),
    mischief: undefined as Mischief | undefined,
    /** Refuses a key for good, as a bank might. */
    decline: (key: string) => enter(key, 'refused', () => false),
    balance: () => [...books.values()].reduce((sum, { amount }) => sum + amount, 0),
  };

  const server = await serveHttp(async ({ url, headers }, body, response) => {
    if (url!.startsWith('/cards/'))
      return response.setHeader('content-type', 'text/html').end('<h1>Add a card</h1>');
    const operation = url!.replace('/v1/', '');
    const { 'dodam-timestamp': timestamp, 'dodam-signature': signature } = headers;
    const fresh = Math.abs(Date.now() / 1000 - Number(timestamp)) < 300;
    if (!fresh || signature !== hmac(`${timestamp}.${operation}.${body}`))
      return response.writeHead(401).end();
    const request = JSON.parse(body);
    const act = () => operations[operation](request);
    const answer = await (bridge.mischief ? bridge.mischief(operation, act, request) : act());
    if (answer === 'drop') return response.destroy();
    if (answer === 'fail') return response.writeHead(500).end();
    const text = JSON.stringify(answer);
    return response.writeHead(200, { 'dodam-signature': hmac(`${signature}.${text}`) }).end(text);
  });
  return Object.assign(bridge, server);
}
