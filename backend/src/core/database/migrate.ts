import { readMigrationFiles } from 'drizzle-orm/migrator';
import { CommandError } from '../errors';
import { packagePath } from '../paths';
import type { Driver } from './driver';

// Drizzle's own runner opens a transaction on its client, which here is not a single connection.
export async function migrate(driver: Driver): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: packagePath('backend/migrations') });
  await driver.transaction(async () => {
    await driver.query(`select pg_advisory_xact_lock(hashtext('migrations'))`);
    await driver.script(
      'create table if not exists migrations (place integer primary key, hash text not null)',
    );
    const applied = await driver.query<{ hash: string }>('select hash from migrations order by place');
    if (applied.some(({ hash }, place) => hash !== migrations[place]?.hash)) {
      throw new CommandError('This database was made by a newer or different version of Dodam.');
    }
    for (const [place, { sql, hash }] of migrations.entries()) {
      if (place < applied.length) continue;
      await driver.script(sql.join('\n'));
      await driver.query('insert into migrations values ($1, $2)', [place, hash]);
    }
  });
}
