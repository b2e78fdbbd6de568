import pg from 'pg';

interface Waiting {
  statement: pg.QueryConfig;
  values: unknown[] | undefined;
  resolve(result: pg.QueryResult): void;
  reject(error: unknown): void;
}

/** They are answered in turn, so this also bounds how many a slow one can hold up. */
const READS_PER_TRIP = 12;

/** Only hot queries are prepared by name, and a read outside a transaction waits for no row and no disk. */
const isQuickRead = ({ name, text }: pg.QueryConfig) => name !== undefined && text.startsWith('select ');

const isRefusal = (error: unknown) => error instanceof pg.DatabaseError && error.severity === 'ERROR';

const ignore = () => undefined;

/** Connections for statements that stand alone, and for lending to transactions. */
export function postgresPool(config: pg.PoolConfig) {
  const pool = new pg.Pool({ ...config, pipeline: true });
  // A broken connection fails the query that is using it, and the pool makes a new one.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  /** Unlike `pool.query`, this keeps a connection, and what it has prepared, when a statement is merely refused. */
  async function send(trip: Waiting[]): Promise<void> {
    const client = await pool.connect().catch((error) => trip.forEach(({ reject }) => reject(error)));
    if (!client) return;
    let broken = false;
    client.connection.stream.cork();
    const answers = trip.map(({ statement, values, resolve, reject }) =>
      client.query(statement, values).then(resolve, (error) => {
        broken ||= !isRefusal(error);
        reject(error);
      }),
    );
    client.connection.stream.uncork();
    await Promise.all(answers);
    client.release(broken);
  }

  const reads: Waiting[] = [];
  const sendReads = () => {
    while (reads.length > 0) void send(reads.splice(0, READS_PER_TRIP));
  };

  return {
    /** The quick reads of one turn of the event loop share a round trip. Each still takes its own, later snapshot. */
    query: (statement: pg.QueryConfig, values?: unknown[]) =>
      new Promise<pg.QueryResult>((resolve, reject) => {
        const waiting = { statement, values, resolve, reject };
        if (!isQuickRead(statement)) void send([waiting]);
        else if (reads.push(waiting) === 1) setImmediate(sendReads);
      }),
    connect: () => pool.connect(),
    end: () => pool.end(),
  };
}
