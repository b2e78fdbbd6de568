import { DAY } from '@dodam/domain/rules/time';
import pg from 'pg';
import { until } from '../production/support/loopback';
import type { Cast } from './cast';
import type { Acknowledged } from './traffic';
import type { World } from './world';

/** Only these may have moved on after the last answer, by a job or by a rival. */
const MAY_BECOME = {
  pending_payment: ['paid', 'cancelled'],
  requested: ['accepted', 'declined', 'cancelled', 'expired'],
};

const UNFINISHED = `
  select (select count(*) from charges where status = 'open') + (select count(*) from refunds where status = 'pending')
    + (select count(*) from payouts where status <> 'paid') + (select count(*) from orders where status = 'pending_payment')
    + (select count(*) from bookings where status = 'requested') as count`;

type Rows = (text: string) => Promise<any[]>;

async function checkAcknowledged(rows: Rows, table: string, acknowledged: Acknowledged, problems: string[]) {
  const stored = await rows(`
    select id, status, (select coalesce(sum(amount), 0)::int from refunds where subject_id = entity.id) as refunded
    from ${table} entity`);
  // Every call was repeated until it was answered, so a row that nobody was told of is a duplicate.
  if (stored.length !== acknowledged.size)
    problems.push(`${acknowledged.size} ${table} were acknowledged, and ${stored.length} exist`);
  for (const { id, status, refunded } of stored) {
    const told = acknowledged.get(id);
    const kept = told?.status === status || MAY_BECOME[told?.status ?? '']?.includes(status);
    const refundKept =
      told &&
      (['paid', 'refunded'].includes(told.paymentState) ? refunded === told.owed : refunded >= told.owed);
    if (!kept || !refundKept)
      problems.push(
        `${id} in ${table} was ${JSON.stringify(told)}, and is ${status} with ${refunded} refunded`,
      );
  }
}

/** Lets the jobs finish, and then compares what people were told, the database and the processor's books. */
export async function reckon(world: World, cast: Cast, acknowledged: Record<string, Acknowledged>) {
  const { problems, bridge } = world;
  const client = new pg.Client(world.postgres.url());
  await client.connect();
  const rows: Rows = async (text) => (await client.query(text)).rows;
  try {
    await world.moveClock(world.now() + 8 * DAY);
    // A new process runs every job at once.
    await world.killApi(0);
    await until(
      'the jobs to finish',
      async () => {
        await world.moveClock(world.now() + 10_000);
        const [{ payouts }] = await rows('select count(*)::int as payouts from payouts');
        return payouts > 0 && Number((await rows(UNFINISHED))[0].count) === 0;
      },
      240_000,
    );

    for (const [table, told] of Object.entries(acknowledged))
      await checkAcknowledged(rows, table, told, problems);
    problems.push(...(await world.ok(cast.owner, 'GET', '/admin/audit')).problems);

    for (const { id, stock } of cast.products) {
      const [{ gone }] = await rows(`
        select coalesce(sum(qty), 0)::int as gone from order_lines join orders on orders.id = order_id
        where product_id = '${id}' and not restocked and status <> 'cancelled'`);
      const left = (await world.ok(cast.owner, 'GET', `/admin/products/${id}`)).stock;
      if (left !== stock - gone)
        problems.push(`Of ${stock} units of ${id}, ${gone} were sold and ${left} are left`);
    }

    for (const { id, status, amount, refunded } of await rows(
      'select id, status, amount::int, refunded::int from charges',
    )) {
      const entry = bridge.books.get(id);
      const agrees =
        entry?.status === status &&
        (status !== 'approved' || (entry!.amount === amount && entry!.refunded === refunded));
      if (!agrees)
        problems.push(`The charge ${id} is ${status} here, and ${JSON.stringify(entry)} at the processor`);
    }
    const [{ ledger }] = await rows(`
      select sum(case when debit = 'processor' then amount when credit = 'processor' then -amount end)::float8 as ledger from ledger`);
    if (ledger !== bridge.balance())
      problems.push(`The ledger has ${ledger} won, and the processor ${bridge.balance()}`);

    const moved = (kind: string) =>
      [...bridge.books.values()].filter((entry) => entry.kind === kind && entry.status === 'approved').length;
    return {
      ledger,
      processor: bridge.balance(),
      charges: moved('charge'),
      refunds: moved('refund'),
      payouts: moved('pay-out'),
    };
  } finally {
    await client.end();
  }
}
