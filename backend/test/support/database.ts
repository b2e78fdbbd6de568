import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import pg from 'pg';
import { inject } from 'vitest';
import { openDatabase } from '../../src/core/database/open';

/** An empty database on the tests' PostgreSQL server, for files named `*.pg.test.ts`. */
export async function newPostgresUrl(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(`${inject('postgres')}postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return `${inject('postgres')}${name}`;
}

/** On PostgreSQL in `*.pg.test.ts`, and embedded elsewhere. */
export const openTestDatabase = async () =>
  openDatabase(
    inject('postgres')
      ? { url: await newPostgresUrl() }
      : { snapshot: new Blob([readFileSync(inject('snapshot'))]) },
  );
