import { buildWeb, install } from './setup.mjs';

install();
buildWeb();
console.log('Starting Dodam.');

// In this process, so that a stop signal reaches the server itself.
(await import('tsx/esm/api')).register();
process.argv.splice(2, 0, 'demo');
await import('../backend/src/cli/main.ts');
