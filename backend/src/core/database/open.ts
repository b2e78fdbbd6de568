import { createDb, type Db } from './db';
import type { Driver } from './driver';
import type { EmbeddedSource } from './embedded';
import { migrate } from './migrate';
import type { PoolLimits } from './postgres';

export type DatabaseSource = { url: string } | EmbeddedSource;

// Each driver loads on demand, so that a PostgreSQL server does not carry the embedded one in memory.
export const openDriver = async (source: DatabaseSource, limits?: PoolLimits): Promise<Driver> =>
  'url' in source
    ? (await import('./postgres')).openPostgres(source.url, limits)
    : (await import('./embedded')).openEmbedded(source);

export async function openDatabase(source: DatabaseSource, limits?: PoolLimits): Promise<Db> {
  const driver = await openDriver(source);
  try {
    await migrate(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }
  if (!limits || driver.kind === 'embedded') return createDb(driver);
  // Only now, since a migration may rightly take long.
  await driver.close();
  return createDb(await openDriver(source, limits));
}
