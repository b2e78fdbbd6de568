import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, expect, test } from 'vitest';
import { packagePath } from '../../src/core/paths';
import { newPostgresUrl } from '../support/database';
import { HOME } from '../support/fixtures';
import { APPROVE, line } from './support';

const folder = mkdtempSync(join(tmpdir(), 'dodam-'));
const running: ChildProcess[] = [];
afterAll(async () => {
  await Promise.all(running.map((child) => child.kill() && once(child, 'exit')));
  rmSync(folder, { recursive: true });
});

async function startProcess(databaseUrl: string): Promise<string> {
  const command = [
    '--import',
    'tsx',
    packagePath('backend/src/cli/main.ts'),
    'demo',
    '--empty',
    '--port',
    '0',
    '--data',
    folder,
  ];
  const child = spawn(process.execPath, command, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  running.push(child);
  for await (const said of createInterface(child.stdout!)) {
    const address = /http:\/\/127\.0\.0\.1:\d+/.exec(said)?.[0];
    if (address) return address;
  }
  throw new Error('The server did not start');
}

test('two processes sell exactly the stock of a deal, within its limit', async () => {
  const url = await newPostgresUrl();
  const servers = await Promise.all([startProcess(url), startProcess(url)]);
  async function call(server: number, path: string, token?: string, body?: unknown): Promise<any> {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    return (
      await fetch(servers[server] + path, {
        method: body ? 'POST' : 'GET',
        headers,
        body: JSON.stringify(body),
      })
    ).json();
  }
  const signIn = async (contact: string) =>
    (await call(0, '/auth/otp/verify', '', { contact, code: '000000' })).accessToken;

  const operator = await signIn('admin@example.com');
  const product = await call(0, '/admin/products', operator, {
    title: 'Bottles',
    category: 'feeding',
    price: 25_000,
    stock: 25,
  });
  const period = { startsAt: '2020-01-01T00:00:00Z', endsAt: '2099-01-01T00:00:00Z' };
  await call(1, '/admin/deals', operator, {
    productId: product.id,
    dealPrice: 19_000,
    perUserLimit: 1,
    ...period,
  });
  const buyers = await Promise.all(
    Array.from({ length: 60 }, async (_, index) => {
      const token = await signIn(`buyer${index}@example.com`);
      return { token, addressId: (await call(1, '/me/addresses', token, HOME)).id };
    }),
  );

  async function buy(server: number, { token, addressId }) {
    const order = await call(server, '/orders', token, {
      addressId,
      expectedTotal: 22_000,
      lines: [line(product)],
    });
    return order.id ? call(1 - server, `/orders/${order.id}/pay`, token, APPROVE) : order;
  }
  const answers = await Promise.all(buyers.flatMap((buyer) => [buy(0, buyer), buy(1, buyer)]));

  expect(answers.filter(({ id, code }) => !id && code !== 'out_of_stock' && code !== 'deal_limit')).toEqual(
    [],
  );
  const { items } = await call(0, '/admin/orders?status=paid&limit=100', operator);
  expect([items.length, new Set(items.map(({ userId }) => userId)).size]).toEqual([25, 25]);
  expect((await call(1, `/admin/products/${product.id}`, operator)).stock).toBe(0);
  expect(await call(1, '/admin/audit', operator)).toEqual({ problems: [] });
});
