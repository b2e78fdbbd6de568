import { randomUUID } from 'node:crypto';
import { fillPath, type Endpoint } from '@dodam/domain/endpoints/endpoint';
import { DAY, HOUR } from '@dodam/domain/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { demoClock } from '../../src/libs/demoClock';
import { tableNames } from '../../src/repository/installation/tables';
import { PARENT_CONTACT, CAREGIVER_CONTACT } from '../../src/seeder/people';
import { seedSamples } from '../../src/seeder/samples';
import { START, useApp } from '../support/app';
import { fileForm, picture } from '../support/client';
import { HOME } from '../support/fixtures';
import { fitting, spoiled } from './support/spoil';

let clock;
// The demo's own clock judges where it is asked to move, while the app's stands still.
const moveClock = async (to: Date) => (await (clock ??= demoClock(app.db))).moveTo(to);
const app = useApp({ settings: { demo: { fixedCode: '000000', moveClock, accounts: [] } } });
const SEED = 20270106;
const FITTING_PER_ENDPOINT = 6;

/** The samples' ids by table, so that input gets past "not found" and into the services. */
async function sampleIds(): Promise<Record<string, string[]>> {
  const ids = {};
  for (const table of await tableNames(app.db)) {
    const rows = await app.db.driver.query<{ row: any }>(
      `select to_jsonb(whole) as row from "${table}" whole limit 30`,
    );
    ids[table] = rows.flatMap(({ row }) => row.id ?? row.user_id ?? []);
  }
  return ids;
}

test('no input to any endpoint gives a 500', { timeout: 900_000 }, async () => {
  await seedSamples(app.ctx);
  const ids = await sampleIds();
  const idsFor = (word = '') => {
    const stem = word.replace(/Ids?$|s$/, '').toLowerCase();
    const tables = Object.keys(ids).filter((table) => stem && table.includes(stem));
    const found = (ids[`${stem}s`] ?? tables.flatMap((table) => ids[table])).filter(
      (id) => typeof id === 'string',
    );
    return found.length > 0 ? found : ids.users;
  };
  const tomorrow = (hours: number) => new Date(Date.parse(START) + DAY + hours * HOUR).toISOString();
  const usual = {
    ...HOME,
    contact: 'haru@example.com',
    code: '000000',
    paymentMethod: 'test_approve',
    number: '12345678',
    date: '2027-01-02',
  };
  const known = (field: string) =>
    field === 'date-time'
      ? [tomorrow(0), tomorrow(3)]
      : usual[field]
        ? [usual[field]]
        : /Ids?$/.test(field)
          ? idsFor(field)
          : [];
  const inputs = (schema?: z.ZodType) => {
    if (!schema) return { fits: [undefined], spoilt: [] };
    const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
    const fits = fc.sample(fitting(shape, known), { seed: SEED, numRuns: FITTING_PER_ENDPOINT });
    const complete = fc.sample(fitting({ ...shape, required: Object.keys(shape.properties ?? {}) }, known), {
      seed: SEED,
      numRuns: 20,
    });
    const base = [...complete, ...fits].find((value) => schema.safeParse(value).success) ?? complete[0];
    return {
      fits: [base, ...fits],
      spoilt: [
        ...spoiled(base),
        ...Object.entries(base).flatMap(([name, part]) =>
          spoiled(part)
            .map((bad) => ({ [name]: bad }))
            .filter((lone) => schema.safeParse(lone).success),
        ),
      ],
    };
  };
  const jpeg = await picture();
  const files = [
    jpeg,
    jpeg.subarray(0, 200),
    ...['', '\0\0', 'PK\x03\x04', '<svg/>', '%PDF-', 'a,"b\n'].map((text) => Buffer.from(text)),
  ];
  const faults = new Map<string, string>();
  let accepted = 0;

  async function tryEndpoint(endpoint: Endpoint) {
    const { method, path, access } = endpoint;
    const people =
      access === 'admin'
        ? [await app.operator()]
        : [await app.signIn(PARENT_CONTACT), await app.signIn(CAREGIVER_CONTACT)];
    const [query, body] = [inputs(endpoint.query), inputs(endpoint.body)];
    const pathWith = (id: (candidates: string[]) => string) =>
      fillPath(path, (name) =>
        id(idsFor(name === 'id' ? path.split('/{id}')[0].split(/[/-]/).at(-1) : name)),
      );
    let aim = { person: people[0], path: pathWith(([first]) => first) };

    async function send(to: typeof aim, search: any, payload: unknown) {
      const url = `${to.path}?${new URLSearchParams(typeof search === 'object' && !Array.isArray(search) ? (search ?? {}) : {})}`;
      const json = payload !== undefined && !(payload instanceof FormData);
      const headers = {
        ...(json && { 'content-type': 'application/json' }),
        'idempotency-key': randomUUID(),
      };
      const { status } = await to.person[method.toLowerCase()](
        url,
        json ? JSON.stringify(payload) : payload,
        headers,
      );
      if (status >= 500)
        faults.set(`${method} ${path}`, `${url.slice(0, 300)} ${JSON.stringify(payload)?.slice(0, 400)}`);
      if (status < 300) accepted++;
      return status;
    }

    // First find someone who may reach a real record, and then spoil what they send to it.
    for (const person of people) {
      for (let n = 0; n < (path.includes('{') ? 10 : 1); n++) {
        const to = { person, path: pathWith((candidates) => candidates[n % candidates.length]) };
        if ((await send(to, query.fits[0], body.fits[0])) !== 404) aim = to;
      }
    }
    for (const id of ['x', '%00', '%E0', randomUUID()])
      await send({ ...aim, path: pathWith(() => id) }, query.fits[0], body.fits[0]);
    for (const search of [...query.fits, ...query.spoilt]) await send(aim, search, body.fits[0]);
    for (const payload of [...body.fits, ...body.spoilt]) await send(aim, query.fits[0], payload);
    for (const file of endpoint.upload ? files : []) await send(aim, query.fits[0], fileForm(file));
  }

  // What removes records or moves the clock goes last, so that the rest have something to work on.
  const turnOf = ({ method, path }: Endpoint) =>
    path === '/dev/clock' ? 3 : method === 'DELETE' ? 2 : Number(method !== 'GET');
  const endpoints = app.routes.map(({ endpoint }) => endpoint).sort((a, b) => turnOf(a) - turnOf(b));
  for (const endpoint of endpoints) await tryEndpoint(endpoint);

  expect(Object.fromEntries(faults)).toEqual({});
  expect(accepted).toBeGreaterThan(endpoints.length);
  await app.expectCleanBooks();
});
