import { createReadStream, createWriteStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { CommandError } from '../core/errors';

export interface ArchiveEntry {
  name: string;
  bytes: Buffer;
}

const MAX_ENTRY_BYTES = 256 * 1024 * 1024;
// Each chunk is a trip to another thread and back, and the default is 16 kB.
const CHUNK_BYTES = 512 * 1024;

/** Writes a tar.gz that only its owner can read, holding in memory only the entries being added. */
export async function writeArchive(
  file: string,
  fill: (add: (entry: ArchiveEntry) => Promise<void>) => Promise<void>,
): Promise<void> {
  const pack = tar.pack();
  const written = pipeline(
    pack,
    createGzip({ level: 1, chunkSize: CHUNK_BYTES }),
    createWriteStream(file, { mode: 0o600, flush: true }),
  );
  const add = ({ name, bytes }: ArchiveEntry) =>
    new Promise<void>((resolve, reject) => {
      // The callback hears of a failure too, and an error event with no listener would end the process.
      pack
        .entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });
  const filled = fill(add).then(
    () => pack.finalize(),
    (error: Error) => pack.destroy(error),
  );
  await written.finally(() => filled);
}

/** Ends without an error only if the whole file was there and its checksum held. */
export async function* readArchive(file: string): AsyncGenerator<ArchiveEntry> {
  const extract = tar.extract();
  const read = pipeline(createReadStream(file), createGunzip({ chunkSize: CHUNK_BYTES }), extract);
  read.catch(() => undefined);
  try {
    for await (const entry of extract) {
      if ((entry.header.size ?? 0) > MAX_ENTRY_BYTES) throw new Error('an entry is too large');
      yield { name: entry.header.name, bytes: await buffer(entry) };
    }
    await read;
  } catch (error) {
    throw new CommandError(`Cannot read ${file} as a backup: ${(error as Error).message}.`);
  }
}
