import { buildWeb, install, run } from './setup.mjs';

install();
buildWeb();
run('npx', ['tsx', 'e2e/screenshots.ts']);
