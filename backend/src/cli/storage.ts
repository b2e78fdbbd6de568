import { resolve } from 'node:path';
import { Option } from 'commander';
import type { Db } from '../core/database/db';
import { openDatabase, type DatabaseSource } from '../core/database/open';

export interface StorageOptions {
  data: string;
}

export const dataOption = () =>
  new Option('--data <dir>', 'folder of the uploads, and of the database unless DATABASE_URL is set')
    .env('DODAM_DATA')
    .default('.data');

export const databaseSource = ({ data }: StorageOptions): DatabaseSource =>
  process.env.DATABASE_URL ? { url: process.env.DATABASE_URL } : { folder: resolve(data) };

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
