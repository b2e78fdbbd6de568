import { availableParallelism } from 'node:os';
import { findChromium } from './chromium.mjs';
import { buildWeb, install, installTestPrograms, run } from './setup.mjs';

install();
installTestPrograms(Boolean(findChromium()));

const workers = `--maxWorkers=${Math.max(2, Math.min(availableParallelism() - 1, 4))}`;
run('npx', ['vitest', 'run', workers]);
run('npm', ['test', '-s', '-w', 'frontend', '--', workers]);
buildWeb();
run('npx', ['vitest', 'run', '-c', 'e2e/vitest.config.ts', workers]);
