import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
  const folders = [process.env.PG_BIN, ...(process.env.PATH ?? '').split(delimiter), ...debian.reverse()];
  return folders.find((folder) => folder && existsSync(join(folder, 'initdb')));
}

export const freePort = () =>
  new Promise((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address();
      probe.close(() => resolve(port));
    });
  });

// PostgreSQL refuses to run as root.
function owner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A private server on loopback, for tests and benchmarks. `settings` override PostgreSQL's defaults. */
export async function startPostgres(settings = {}) {
  const bin = findPostgres();
  if (!bin) throw new Error("PostgreSQL's server programs were not found. Install them, or set PG_BIN.");
  const folder = mkdtempSync(join(tmpdir(), 'dodam-postgres-'));
  const user = owner();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(join(bin, program), ['-D', folder, ...args], { ...user, cwd: folder, stdio: 'ignore' });
  const port = await freePort();
  const options = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  const halt = (mode = 'fast') => run('pg_ctl', '-w', '-m', mode, 'stop');

  run('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: (database = 'postgres') => `postgres://postgres@127.0.0.1:${port}/${database}`,
    start,
    halt,
    remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) halt('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
