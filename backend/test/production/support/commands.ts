import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { packagePath } from '../../../src/core/paths';
import { until } from './loopback';

export type Env = Record<string, string | undefined>;

const children = new Set<ChildProcess>();
const folders: string[] = [];

export function newFolder(): string {
  folders.push(mkdtempSync(join(tmpdir(), 'dodam-test-')));
  return folders.at(-1)!;
}

export async function cleanUp(): Promise<void> {
  await Promise.all([...children].map((child) => child.kill('SIGKILL') && once(child, 'exit')));
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
}

/** The real command, in a process of its own, with none of this shell's settings. */
function launch(args: string[], env: Env, preload?: string) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(DODAM_|DATABASE_URL$|PORT$)/.test(name),
  );
  const imports = ['tsx', ...(preload ? [preload] : [])].flatMap((module) => ['--import', module]);
  const child = spawn(process.execPath, [...imports, 'backend/src/cli/main.ts', ...args], {
    cwd: packagePath(''),
    env: { ...Object.fromEntries(inherited), ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  children.add(child.once('exit', () => children.delete(child)));
  let output = '';
  for (const stream of [child.stdout!, child.stderr!]) stream.on('data', (chunk) => (output += chunk));
  return {
    child,
    output: () => output,
    exited: once(child, 'close').then(([code]) => code as number | null),
  };
}

export async function run(args: string[], env: Env = {}) {
  const { exited, output } = launch(args, env);
  return { code: await exited, output: output() };
}

export async function start(args: string[], env: Env = {}, preload?: string) {
  const { child, output, exited } = launch([...args, '--port', '0'], env, preload);
  const url = await until('the server', () => {
    if (child.exitCode !== null) throw new Error(`The server ended: ${output()}`);
    return /running at (http:\/\/127\.0\.0\.1:\d+)/.exec(output())?.[1];
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited);
  return { url, child, output, stop };
}

export type Running = Awaited<ReturnType<typeof start>>;
