import { createDb, type Db } from './db';
import type { Driver } from './driver';
import type { EmbeddedSource } from './embedded';
import { migrate } from './migrate';

export type DatabaseSource = { url: string } | EmbeddedSource;

// Each driver loads on demand, so that a PostgreSQL server does not carry the embedded one in memory.
const openDriver = async (source: DatabaseSource): Promise<Driver> =>
  'url' in source
    ? (await import('./postgres')).openPostgres(source.url)
    : (await import('./embedded')).openEmbedded(source);

export async function openDatabase(source: DatabaseSource): Promise<Db> {
  const driver = await openDriver(source);
  try {
    await migrate(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }
  return createDb(driver);
}
