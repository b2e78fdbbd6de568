import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { homedir, tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './postgres.mjs';

const CACHE = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'dodam', 'seaweedfs');

export const HOW_TO_INSTALL =
  'The S3 tests need SeaweedFS. Put "weed" on the PATH or in WEED_PATH, or install micromamba, which then fetches it.';

/** SeaweedFS's one program, installed from conda-forge if it is missing and micromamba is there. */
export function findSeaweed() {
  const cached = join(CACHE, 'bin', 'weed');
  const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'weed'));
  const find = () => [process.env.WEED_PATH, ...onPath, cached].find((path) => path && existsSync(path));
  if (!find()) spawnSync('micromamba', ['create', '-y', '-q', '-p', CACHE, '-c', 'conda-forge', 'seaweedfs']);
  return find();
}

/** A private store on loopback. It takes some seconds before it answers. */
export async function startSeaweed(weed, { accessKeyId, secretAccessKey }) {
  const folder = mkdtempSync(join(tmpdir(), 'dodam-seaweedfs-'));
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const identities = [{ name: 'dodam', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 30,
    s3: true,
    's3.ip.bind': '127.0.0.1',
    's3.config': join(folder, 's3.json'),
    's3.port.iceberg': 0,
    's3.localSocket': join(folder, 's3.sock'),
    'filer.localSocket': join(folder, 'filer.sock'),
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await freePort();
    flags[`${part}.port.grpc`] = await freePort();
  }
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const server = spawn(weed, ['server', ...args], { cwd: folder, stdio: 'ignore' });
  const exited = once(server, 'exit');
  return {
    url: `http://127.0.0.1:${flags['s3.port']}`,
    async remove() {
      server.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
