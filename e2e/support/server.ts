import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** A demo on a free port, from the bundled command (`npm run build:cli`). */
export async function startDemo(flags: string[]) {
  // Optimising the embedded database's WebAssembly costs more than a short life wins back.
  const command = ['--liftoff-only', 'backend/dist/cli/main.js', 'demo', '--port', '0', ...flags];
  const child = spawn(process.execPath, command, {
    cwd: root,
    env: { ...process.env, DATABASE_URL: undefined },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const origin = await new Promise<string>((resolve, reject) => {
    child.once('exit', () => reject(new Error('The demo did not start')));
    child.stdout.on('data', (chunk) => {
      const address = /running at (http:\/\/[\d.:]+)/.exec(String(chunk));
      if (address) resolve(address[1]);
      else if (String(chunk).includes('"level"')) process.stderr.write(chunk);
    });
  });
  return {
    origin,
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
  };
}
