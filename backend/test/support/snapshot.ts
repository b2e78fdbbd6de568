import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { openEmbedded } from '../../src/core/database/embedded';
import { migrate } from '../../src/core/database/migrate';
import { packagePath } from '../../src/core/paths';

/** A fresh embedded database takes seconds, so tests start from a copy of a migrated one. */
export default async function setup(project) {
  const hash = createHash('sha256')
    .update(JSON.stringify(readMigrationFiles({ migrationsFolder: packagePath('backend/migrations') })))
    .update(readFileSync(packagePath('node_modules/@electric-sql/pglite/package.json')))
    .digest('hex');
  const file = packagePath(`node_modules/.cache/dodam/${hash}.tar`);
  if (!existsSync(file)) {
    const driver = await openEmbedded({});
    await migrate(driver);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(
      `${file}.${process.pid}`,
      Buffer.from(await (await driver.pglite.dumpDataDir('none')).arrayBuffer()),
    );
    renameSync(`${file}.${process.pid}`, file);
    await driver.close();
  }
  project.provide('snapshot', file);
}
