import type { Duplex } from 'node:stream';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { DatabaseDown } from '../errors';
import type { Driver } from './driver';
import { postgresListener } from './postgresListener';
import { postgresPool } from './postgresPool';
import { createScope } from './scope';

// An error that the server did not send comes from the connection.
function connectionFault(error: unknown): never {
  if (error instanceof pg.DatabaseError || error instanceof TypeError) throw error;
  throw new DatabaseDown('The database did not answer', { cause: error });
}

/** So that the statements which a transaction starts together leave in one packet. */
function holdForTick(socket: Duplex): void {
  socket.cork();
  process.nextTick(() => socket.uncork());
}

export interface PoolLimits {
  connections?: number;
  /** Milliseconds after which a silent database counts as gone. */
  queryTimeout?: number;
}

export function openPostgres(url: string, { connections = 16, queryTimeout }: PoolLimits = {}): Driver {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // Compiling a query takes up to a second, and the planner asks for it even for branches that never run.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  };
  const pool = postgresPool({ ...config, max: connections, query_timeout: queryTimeout });
  const listener = postgresListener(config);
  const scope = createScope<pg.PoolClient>();

  function query(statement: pg.QueryConfig, values?: unknown[]) {
    const client = scope.current();
    if (client) holdForTick(client.connection.stream);
    return (client ?? pool).query(statement, values).catch(connectionFault);
  }

  async function between<Result>(
    [open, close, undo]: [string, string, string],
    work: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(connectionFault);
    let broken = false;
    try {
      await client.query(open).catch(connectionFault);
      const result = await work(client);
      const { command } = await client.query(close).catch(connectionFault);
      if (command === 'ROLLBACK') throw new Error('A failed statement was ignored inside a transaction');
      return result;
    } catch (error) {
      // Closing a connection undoes its work too, and does not wait on a server that is gone.
      if (error instanceof DatabaseDown) broken = true;
      else await client.query(undo).catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    kind: 'postgres',
    // Drizzle only ever calls `query` on its client, since transactions are opened here.
    orm: drizzle({ client: { query } as unknown as pg.Pool, casing: 'snake_case' }),
    query: async (text, values, name) => (await query({ text, name }, values)).rows,
    script: async (text) => void (await query({ text })),
    transaction: (work) => between(['begin', 'commit', 'rollback'], (client) => scope.run(client, work)),
    exclusively(name, work) {
      const lock = `hashtext(${pg.escapeLiteral(name)})`;
      const unlock = `select pg_advisory_unlock(${lock})`;
      return between([`select pg_advisory_lock(${lock})`, unlock, unlock], () => work());
    },
    listen: listener.listen,
    async close() {
      await listener.close();
      await pool.end();
    },
  };
}
