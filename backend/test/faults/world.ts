import { randomUUID } from 'node:crypto';
import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startPostgres } from '../../../scripts/postgres.mjs';
import { cleanUp, newFolder, run, start } from '../production/support/commands';
import { startOutside } from '../production/support/outside';
import { overHttp } from '../production/support/shopper';
import { diceFor } from './dice';

export const OWNER = 'owner@example.com';

export interface Person {
  accessToken: string;
  refreshToken: string;
}

/** Two `dodam serve` processes, PostgreSQL with its default durability, and the outside parties. */
export async function startWorld(seed: number) {
  const [postgres, outside] = await Promise.all([startPostgres(), startOutside()]);
  const offsetFile = join(newFolder(), 'offset');
  const env = {
    ...outside.env,
    DATABASE_URL: postgres.url(),
    DODAM_DATA: newFolder(),
    DODAM_RATE_FACTOR: '1000',
    DODAM_PROCESSOR_TIMEOUT_MS: '1500',
    DODAM_LOG_LEVEL: 'warn',
    CLOCK_OFFSET_FILE: offsetFile,
  };
  let offset = 0;
  writeFileSync(offsetFile, '0');
  const startApi = () => start(['serve'], env, new URL('shiftedClock.ts', import.meta.url).href);
  async function close() {
    await cleanUp();
    outside.close();
    postgres.remove();
  }
  const [apis] = await Promise.all([
    Promise.all([startApi(), startApi()]),
    run(['admin', 'add', OWNER], env),
  ]).catch(async (error) => {
    await close();
    throw error;
  });
  const dice = diceFor(seed, 'network');

  const world = {
    ...outside,
    postgres,
    close,
    problems: [] as string[],
    counts: { calls: 0, retries: 0 },
    /** The share of answers that never reach the caller. */
    replyLoss: 0,
    now: () => Date.now() + offset,

    async moveClock(to: number) {
      offset = Math.max(offset, to - Date.now());
      writeFileSync(`${offsetFile}.new`, String(offset));
      renameSync(`${offsetFile}.new`, offsetFile);
      await sleep(50);
    },

    async killApi(place: number) {
      if ((await apis[place].stop('SIGKILL')) !== null)
        world.problems.push(`A process had ended by itself: ${apis[place].output().slice(-2000)}`);
      apis[place] = await startApi();
    },

    /** Calls as the app does: one idempotency key until there is an answer, and a refresh after a 401. */
    async call(person: Person | undefined, method: string, url: string, payload?: unknown) {
      const key = randomUUID();
      world.counts.calls++;
      for (const deadline = Date.now() + 180_000; Date.now() < deadline; world.counts.retries++) {
        const headers = {
          'idempotency-key': key,
          ...(person && { authorization: `Bearer ${person.accessToken}` }),
        };
        const api = dice.pick(apis.filter(({ child }) => !child.killed)) ?? apis[0];
        const answer = await overHttp(api.url, { method, url, payload, headers }).catch(() => undefined);
        const status = answer?.statusCode ?? 503;
        if (status === 500) {
          const line = api
            .output()
            .split('\n')
            .find((logged) => logged.includes(answer!.headers['x-request-id']));
          world.problems.push(`${method} ${url} answered 500: ${line}`);
        }
        if (status >= 500 || dice.chance(world.replyLoss)) await sleep(100);
        else if (status === 401 && person)
          Object.assign(
            person,
            await world.ok(undefined, 'POST', '/auth/refresh', { refreshToken: person.refreshToken }),
          );
        else return { status, body: answer!.json() };
      }
      throw new Error(`${method} ${url} got no answer for three minutes`);
    },

    async ok(person: Person | undefined, method: string, url: string, payload?: unknown) {
      const { status, body } = await world.call(person, method, url, payload);
      if (status >= 300) throw new Error(`${method} ${url} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    },
  };
  return world;
}

export type World = Awaited<ReturnType<typeof startWorld>>;
