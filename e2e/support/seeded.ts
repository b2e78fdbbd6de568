import { execSync } from 'node:child_process';
import { existsSync, renameSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { root, startDemo } from './server';

/** Once a run: bundles the command, and makes the folder for all the demos' data. */
export async function setup(project) {
  execSync('npm run -s build:cli', { cwd: root });
  const folder = await mkdtemp(join(tmpdir(), 'dodam-browser-'));
  project.provide('demos', folder);
  return () => rm(folder, { recursive: true, force: true });
}

/** A demo's first start is slow, so it is made once for these flags, and each caller gets a copy of its data. */
export async function seededData(folder: string, flags: string[]): Promise<string> {
  const seeded = join(folder, `seeded${flags.join('')}`);
  const data = await mkdtemp(join(folder, 'data-'));
  if (!existsSync(seeded)) {
    await (await startDemo(['--data', data, ...flags])).stop('SIGTERM');
    try {
      renameSync(data, seeded);
    } catch {
      return data; // Another file got there first.
    }
  }
  await cp(seeded, data, { recursive: true });
  return data;
}
