import { readMigrationFiles } from 'drizzle-orm/migrator';
import { CommandError } from '../errors';
import { packagePath } from '../paths';
import type { Driver } from './driver';

export const appliedMigrations = async (driver: Driver): Promise<string[]> =>
  (await driver.query<{ hash: string }>('select hash from migrations order by place')).map(
    ({ hash }) => hash,
  );

/**
 * Run it in a transaction. With `upTo`, it stops at the version that had run those migrations.
 * Drizzle's own runner opens a transaction on its client, which here is not a single connection.
 */
export async function runMigrations(driver: Driver, upTo?: string[]): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: packagePath('backend/migrations') });
  await driver.query(`select pg_advisory_xact_lock(hashtext('migrations'))`);
  await driver.script(
    'create table if not exists migrations (place integer primary key, hash text not null)',
  );
  const applied = await appliedMigrations(driver);
  if ((upTo ?? applied).some((hash, place) => hash !== migrations[place]?.hash)) {
    throw new CommandError(
      `This ${upTo ? 'backup' : 'database'} was made by a newer or different version of Dodam.`,
    );
  }
  for (const [place, { sql, hash }] of migrations.slice(0, upTo?.length).entries()) {
    if (place < applied.length) continue;
    await driver.script(sql.join('\n'));
    await driver.query('insert into migrations values ($1, $2)', [place, hash]);
  }
}

export const migrate = (driver: Driver) => driver.transaction(() => runMigrations(driver));
