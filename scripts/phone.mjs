import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { expoEnv, install, root } from './setup.mjs';

install();

// The app looks for the API on port 4000 of the machine that served its bundle.
const api = spawn(
  process.execPath,
  ['--import', 'tsx', 'backend/src/cli/main.ts', 'demo', '--lan', '--port', '4000'],
  {
    cwd: root,
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
const expo = spawn(
  process.execPath,
  [join(root, 'node_modules/expo/bin/cli'), 'start', ...process.argv.slice(2)],
  {
    cwd: join(root, 'frontend'),
    stdio: 'inherit',
    env: { ...process.env, ...expoEnv },
  },
);

const stop = () => [api, expo].forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
for (const child of [api, expo]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}
