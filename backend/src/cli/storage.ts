import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Option } from 'commander';
import type { Db } from '../core/database/db';
import { openDatabase, type DatabaseSource } from '../core/database/open';
import { CommandError } from '../core/errors';
import { diskFiles } from '../libs/files/disk';
import type { FileStore } from '../libs/files/port';
import type { Bucket } from '../libs/files/s3';

export interface StorageOptions {
  data: string;
}

export const dataOption = () =>
  new Option('--data <dir>', 'folder of the uploads, and of the database unless DATABASE_URL is set')
    .env('DODAM_DATA')
    .default('.data');

export const databaseSource = ({ data }: StorageOptions): DatabaseSource =>
  process.env.DATABASE_URL ? { url: process.env.DATABASE_URL } : { folder: resolve(data) };

export const openFiles = async ({ data }: StorageOptions, bucket?: Bucket): Promise<FileStore> =>
  bucket ? (await import('../libs/files/s3')).s3Files(bucket) : diskFiles(join(data, 'files'));

/** For commands that would otherwise make an empty database in a mistyped folder, and report success. */
export function assertInstalled(options: StorageOptions): void {
  const source = databaseSource(options);
  if ('folder' in source && !existsSync(join(source.folder, 'database'))) {
    throw new CommandError(`There is no database in ${source.folder}. Set --data or DATABASE_URL.`);
  }
}

export async function withDatabase<Result>(
  options: StorageOptions,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(databaseSource(options));
  try {
    return await work(db);
  } finally {
    await db.driver.close();
  }
}
