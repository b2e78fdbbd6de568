import { AsyncResource } from 'node:async_hooks';
import { z } from 'zod';
import type { Db } from '../../core/database/db';
import { appliedMigrations, runMigrations } from '../../core/database/migrate';
import { CommandError } from '../../core/errors';
import { inLanes } from '../../core/inLanes';
import type { ArchiveEntry } from '../../libs/archive';
import type { FileStore } from '../../libs/files/port';
import * as tables from '../../repository/installation/tables';

export interface Tally {
  rows: number;
  files: number;
}

interface Installation {
  db: Db;
  files: FileStore;
  onProgress(tally: Tally): void;
}

const opening = z.object({ dodamBackup: z.literal(1), migrations: z.array(z.string()).min(1) });
const rowList = z.array(z.string());
const closing = z.object({
  rows: z.number(),
  files: z.number(),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});

const json = (name: string, value: unknown) => ({ name, bytes: Buffer.from(JSON.stringify(value)) });

/** Connections that read for a backup of PostgreSQL. */
const READERS = 3;
/** Files, or lists of rows, in hand at once. */
const LANES = 8;

/** One moment of the database, and the uploads that it lists. Gives how many of those had no file. */
export function backUp({ db, files, onProgress }: Installation, add: (entry: ArchiveEntry) => Promise<void>) {
  const tally = { rows: 0, files: 0 };
  // Bound out here, so that it opens a transaction of its own where it would join the one below.
  const inOtherTransaction = AsyncResource.bind((work: () => Promise<void>) => db.transaction(work));

  async function addRows(names: string[]) {
    await tables.pinTables(db, names);
    const stretches = tables.stretchesOf(db, names);
    const copy = async () => {
      for await (const stretch of stretches) {
        const { count, list } = await tables.readRows(db, stretch);
        if (list) await add({ name: `rows/${stretch.table}/${stretch.page}.json`, bytes: Buffer.from(list) });
        tally.rows += count;
        onProgress(tally);
      }
    };
    if (db.driver.kind === 'embedded') return copy();
    const view = await tables.shareView(db);
    const help = () => inOtherTransaction(() => tables.joinView(db, view, names).then(copy));
    await inLanes(READERS, (place) => (place === 0 ? copy() : help()));
  }

  async function addFiles() {
    let absent = 0;
    const ids = tables.uploadIds(db);
    await inLanes(LANES, async () => {
      for await (const id of ids) {
        const bytes = await files.get(id);
        if (bytes) await add({ name: `files/${id}`, bytes });
        if (bytes) tally.files++;
        else absent++;
        onProgress(tally);
      }
    });
    return absent;
  }

  return db.transaction(async () => {
    await tables.freezeView(db);
    const names = await tables.tableNames(db);
    if (!names.includes('migrations')) throw new CommandError('This database has no Dodam installation.');
    await add(json('start.json', { dodamBackup: 1, migrations: await appliedMigrations(db.driver) }));
    await addRows(names.filter((name) => name !== 'migrations'));
    const absent = await addFiles();
    await add(json('end.json', { ...tally, sequences: await tables.readSequences(db) }));
    return absent;
  });
}

const notWhole = () => new CommandError('This is not a whole Dodam backup. Nothing was restored.');

function read<Shape extends z.ZodType>(shape: Shape, bytes: Buffer | string | undefined) {
  try {
    return shape.parse(JSON.parse(String(bytes)));
  } catch {
    throw notWhole();
  }
}

async function load(
  { db, files, onProgress }: Installation,
  entries: AsyncGenerator<ArchiveEntry>,
  added: string[],
) {
  const tally = { rows: 0, files: 0 };
  const loadRows = await tables.rowLoader(db);
  let last: Buffer | undefined;
  await inLanes(LANES, async () => {
    for await (const { name, bytes } of entries) {
      last = bytes;
      const table = /^rows\/(\w+)\/\d+\.json$/.exec(name)?.[1];
      const file = /^files\/([\da-f-]{36})$/.exec(name)?.[1];
      if (table) {
        const list = bytes.toString();
        tally.rows += read(rowList, list).length;
        await loadRows(table, list);
      } else if (file) {
        const present = await files.get(file);
        if (present && !present.equals(bytes)) {
          throw new CommandError(
            'The file store holds other files of the same names. Restore into an empty one.',
          );
        }
        if (!present) added.push(file);
        if (!present) await files.put(file, bytes);
        tally.files++;
      }
      onProgress(tally);
    }
  });
  const end = read(closing, last);
  if (end.rows !== tally.rows || end.files !== tally.files) throw notWhole();
  for (const sequence of end.sequences) await tables.setSequence(db, sequence);
}

/** All or nothing, and only into an empty database. A backup of an older version is brought up to this one. */
export async function restore(target: Installation, entries: AsyncGenerator<ArchiveEntry>): Promise<void> {
  const { db, files } = target;
  const added: string[] = [];
  await db.transaction(async () => {
    if ((await tables.tableNames(db)).length > 0) {
      throw new CommandError(
        'This database is not empty, and a restore never overwrites. Give it a new one.',
      );
    }
    try {
      const first = await entries.next();
      await runMigrations(db.driver, read(opening, first.done ? undefined : first.value.bytes).migrations);
      await tables.withGuardsLifted(db, () => load(target, entries, added));
      await runMigrations(db.driver);
      await tables.refreshStatistics(db);
    } catch (error) {
      for (const file of added) await files.remove(file);
      throw error;
    }
  });
}
