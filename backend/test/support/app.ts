import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect } from 'vitest';
import { buildApp } from '../../src/app';
import { newKey } from '../../src/libs/cipher';
import { memoryFiles } from '../../src/libs/files/memory';
import { testProcessor } from '../../src/libs/payments/testProcessor';
import { OPERATOR_CONTACT, seedStarter } from '../../src/seeder/starter';
import { createClient } from './client';
import { openTestDatabase } from './database';
import { HOME, PROFILE } from './fixtures';
import { scriptable } from './processor';

/** Wednesday, 10:00 in Korea. The clock stands still until a test moves it. */
export const START = '2027-01-06T10:00:00+09:00';

export async function startApp({ settings = {}, ports = {} } = {}) {
  const db = await openTestDatabase();
  let time = Date.parse(START);
  const clock = {
    now: () => new Date(time),
    /** Neither of these runs the jobs: `runDue` does. */
    advance: (ms: number) => void (time += ms),
    set: (to: string | Date) => void (time = new Date(to).getTime()),
  };
  const processor = scriptable(testProcessor(db));
  const sentCodes: { to: string; code: string }[] = [];
  const app = await buildApp({
    db,
    clock,
    keyring: [newKey()],
    ports: {
      processor,
      files: memoryFiles(),
      codes: { send: async (to, code) => void sentCodes.push({ to: to.value, code }) },
      ...ports,
    },
    settings: {
      demo: { fixedCode: '000000', moveClock: async (to) => clock.set(to), accounts: [] },
      limits: false,
      corsOrigins: [],
      logLevel: 'warn',
      ...settings,
    },
  });
  await seedStarter(app.ctx);
  const guest = createClient(app.server, () => undefined);

  /** The client's token stays fresh however the clock moves. */
  async function signIn(contact = `${randomUUID()}@example.com`) {
    const { accessToken, refreshToken, user } = await guest.ok.post('/auth/otp/verify', {
      contact,
      code: '000000',
    });
    const sessionId = app.ctx.tokens.sessionOf(accessToken, clock.now())!;
    const client = createClient(app.server, () => app.ctx.tokens.signAccess(user.id, sessionId, clock.now()));
    return { ...client, id: user.id as string, contact, accessToken, refreshToken };
  }

  /** Someone new, with a profile in Mangwon 1-dong and an address. */
  async function member(profile = {}) {
    const client = await signIn();
    await client.ok.put('/me/profile', { ...PROFILE, ...profile });
    return { ...client, addressId: (await client.ok.post('/me/addresses', HOME)).id as string };
  }

  /** The audit is clean, and the processor's own books equal the ledger to the won. */
  async function expectCleanBooks() {
    expect(await app.audit()).toEqual([]);
    const [books] = await db.rows<{ processor: number; ledger: number }>(sql`select
      (select coalesce(sum(amount), 0)::float8 from test_books where status = 'approved') as processor,
      (select coalesce(sum(case when debit = 'processor' then amount when credit = 'processor' then -amount end), 0)::float8 from ledger) as ledger`);
    expect(books.ledger).toBe(books.processor);
  }

  return {
    ...app,
    db,
    clock,
    processor,
    sentCodes,
    guest,
    signIn,
    member,
    operator: () => signIn(OPERATOR_CONTACT),
    expectCleanBooks,
    async close() {
      await app.server.close();
      await db.driver.close();
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;
export type Member = Awaited<ReturnType<TestApp['member']>>;

/** One app for the tests of a file or a `describe`. It is ready once they run. */
export function useApp(options?: Parameters<typeof startApp>[0]): TestApp {
  const app = {} as TestApp;
  beforeAll(async () => void Object.assign(app, await startApp(options)));
  afterAll(() => app.close?.());
  return app;
}
