import { createClient } from '../../support/client';
import { HOME, PRODUCT as PLAIN_PRODUCT, PROFILE } from '../../support/fixtures';

/** With the characters that a backup or a log could spoil. */
export const PRODUCT = { ...PLAIN_PRODUCT, title: '젖병 "세트", (2개) \\ 🍼', description: 'One\nTwo' };

export async function overHttp(base: string, { method, url, payload, headers }) {
  const json = payload !== undefined && !(payload instanceof FormData);
  const response = await fetch(base + url, {
    method: method.toUpperCase(),
    headers: { ...(json && { 'content-type': 'application/json' }), ...headers },
    body: json ? JSON.stringify(payload) : payload,
  });
  const rawPayload = Buffer.from(await response.arrayBuffer());
  return {
    statusCode: response.status,
    headers: Object.fromEntries(response.headers),
    rawPayload,
    json: () => JSON.parse(rawPayload.toString()),
  };
}

/** The tests' usual client, over a real connection. */
export const clientOf = (server: { url: string }, token?: string) =>
  createClient({ inject: (call) => overHttp(server.url, call) }, () => token);

export type Client = ReturnType<typeof clientOf>;

export async function signIn(
  server: { url: string },
  contact: string,
  codeFor = (_contact: string) => '000000',
) {
  const guest = clientOf(server);
  await guest.ok.post('/auth/otp/request', { contact });
  const tokens = await guest.ok.post('/auth/otp/verify', { contact, code: codeFor(contact) });
  const client = clientOf(server, tokens.accessToken);
  await client.ok.put('/me/profile', PROFILE);
  return { ...client, ...tokens, addressId: (await client.ok.post('/me/addresses', HOME)).id };
}

export const orderOne = (buyer: Client & { addressId: string }, product) =>
  buyer.ok.post('/orders', {
    addressId: buyer.addressId,
    expectedTotal: 28_000,
    lines: [{ productId: product.id, qty: 1 }],
  });
