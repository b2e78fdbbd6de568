import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './port';

export function diskFiles(folder: string): FileStore {
  return {
    async put(key, bytes) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      // Written aside and moved in, so that no reader ever sees half a file.
      const draft = join(folder, `.${randomUUID()}`);
      await writeFile(draft, bytes, { flush: true });
      await rename(draft, join(folder, key));
      // The new name must outlive a power cut too. Windows cannot sync a folder.
      if (process.platform === 'win32') return;
      const entries = await open(folder);
      await entries.sync().finally(() => entries.close());
    },
    get: (key) =>
      readFile(join(folder, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    remove: (key) => rm(join(folder, key), { force: true }),
  };
}
