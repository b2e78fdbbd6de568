import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { findChromium } from './chromium.mjs';
import { install, installTestPrograms, root, run, succeeds } from './setup.mjs';

install();
installTestPrograms(Boolean(findChromium()));

// Only the browser tests need the web app, so it is built while the others run.
const build = spawn(
  process.execPath,
  ['-e', "import('./scripts/setup.mjs').then(({ buildWeb }) => buildWeb())"],
  {
    cwd: root,
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
const built = once(build, 'exit');

const workers = `--maxWorkers=${Math.max(2, Math.min(availableParallelism() - 1, 4))}`;
const passed =
  succeeds('npx', ['vitest', 'run', workers]) &&
  succeeds('npm', ['test', '-s', '-w', 'frontend', '--', workers]);
const [buildStatus] = await built;
if (buildStatus !== 0) console.error('The web app did not build.');
if (!passed || buildStatus !== 0) process.exit(1);
run('npx', ['vitest', 'run', '-c', 'e2e/vitest.config.ts', workers]);
