import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../..', import.meta.url));

/** A demo of its own, in memory, on a free port. */
export async function startDemo(flags: string[] = []) {
  const command = ['--import', 'tsx', 'backend/src/cli/main.ts', 'demo', '--memory', '--port', '0', ...flags];
  const child = spawn(process.execPath, command, { cwd: root, stdio: ['ignore', 'pipe', 'inherit'] });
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
    async stop() {
      child.kill('SIGKILL');
      if (child.exitCode === null) await once(child, 'exit');
    },
  };
}
