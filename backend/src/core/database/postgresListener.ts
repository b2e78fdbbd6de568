import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

/** One connection that hears notifications, and comes back by itself when the database does. */
export function postgresListener(config: pg.ClientConfig) {
  const listeners: { channel: string; heard: (payload?: string) => void }[] = [];
  let connection: Promise<pg.Client> | undefined;
  let closed = false;

  const subscribe = (client: pg.Client, channel: string) =>
    client.query(`listen ${pg.escapeIdentifier(channel)}`);

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(config);
    client.on('error', () => undefined);
    client.on('notification', ({ channel, payload }) => {
      for (const listener of listeners) if (listener.channel === channel) listener.heard(payload);
    });
    client.once('end', () => void reconnect());
    await client.connect();
    return client;
  }

  async function reconnect(): Promise<void> {
    await sleep(500, undefined, { ref: false });
    if (closed) return;
    try {
      const client = await (connection = connect());
      for (const { channel, heard } of listeners) {
        await subscribe(client, channel);
        heard();
      }
    } catch {
      // The failed connection ends, which starts the next try.
    }
  }

  return {
    async listen(channel: string, heard: (payload?: string) => void) {
      listeners.push({ channel, heard });
      await subscribe(await (connection ??= connect()), channel);
    },
    async close() {
      closed = true;
      await connection?.then((client) => client.end()).catch(() => undefined);
    },
  };
}
