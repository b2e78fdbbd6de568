import { buildWeb, install, run } from './setup.mjs';

install();
buildWeb();
run('npm', ['run', '-s', 'build:cli']);
run('npx', ['tsx', 'e2e/screenshots.ts']);
