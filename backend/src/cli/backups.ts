import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { SECOND } from '@dodam/domain/rules/time';
import { createDb } from '../core/database/db';
import { openDriver } from '../core/database/open';
import { CommandError } from '../core/errors';
import { readArchive, writeArchive } from '../libs/archive';
import { backUp, restore, type Tally } from '../services/installation/backups';
import { bucketSettings, readEnvironment } from './environment';
import { assertInstalled, databaseSource, openFiles, type StorageOptions } from './storage';

/** Opens the database as it is, with no migration, and reports once a second. Gives the last count. */
async function withProgress(
  options: StorageOptions,
  verb: string,
  work: (installation: Parameters<typeof backUp>[0]) => Promise<void>,
): Promise<string> {
  const files = await openFiles(options, readEnvironment(process.env, bucketSettings));
  const db = createDb(await openDriver(databaseSource(options)));
  let count = '';
  let due = 0;
  const onProgress = (tally: Tally) => {
    count = `${tally.rows} rows and ${tally.files} files`;
    if (Date.now() < due) return;
    due = Date.now() + SECOND;
    console.log(`${verb}: ${count}`);
  };
  await work({ db, files, onProgress }).finally(() => db.driver.close());
  return count;
}

export async function writeBackup(file: string, options: StorageOptions): Promise<void> {
  if (existsSync(file)) throw new CommandError(`${file} exists already. Choose another name.`);
  assertInstalled(options);
  // Under its own name only when whole, so that an interrupted backup is never taken for one.
  const draft = `${file}.${process.pid}.partial`;
  let absent = 0;
  try {
    const count = await withProgress(options, 'Saving', (installation) =>
      writeArchive(draft, async (add) => void (absent = await backUp(installation, add))),
    );
    await rename(draft, file);
    console.log(`Saved ${count} in ${file}. The keys are not in it: keep them safe, elsewhere.`);
  } catch (error) {
    await rm(draft, { force: true });
    const { path, code } = error as NodeJS.ErrnoException;
    throw path === draft || code === 'ENOSPC' ? new CommandError(`Cannot write ${file} (${code}).`) : error;
  }
  if (absent > 0)
    console.error(`${absent} uploads had no file. If they are many, check --data and the S3 settings.`);
}

export async function restoreBackup(file: string, options: StorageOptions): Promise<void> {
  if (!existsSync(file)) throw new CommandError(`Cannot find ${file}.`);
  const count = await withProgress(options, 'Restoring', (installation) =>
    restore(installation, readArchive(file)),
  );
  console.log(`Restored ${count}. Start with the same keys: DODAM_KEYS, or the demo's keys.json.`);
}
