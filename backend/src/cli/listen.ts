import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join, resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import type { App } from '../app';
import { CommandError } from '../core/errors';
import { packagePath } from '../core/paths';

function parsePort(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(text);
}

export const portOption = () =>
  new Option('--port <n>', 'port to listen on; 0 picks a free one')
    .env('PORT')
    .default(4000)
    .argParser(parsePort);

export function builtWebFolder(): string | undefined {
  const folder = resolve(process.env.DODAM_WEB_DIR ?? packagePath('frontend/dist'));
  return existsSync(join(folder, 'index.html')) ? folder : undefined;
}

/** Serves and runs the jobs until a stop signal, then finishes the calls in flight. Gives the port. */
export async function listen(app: App, host: string, port: number): Promise<number> {
  await app.server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new CommandError(`Port ${port} is in use. Choose another with --port.`)
      : error;
  });
  const stopJobs = app.startJobs();
  let stopping: Promise<void> | undefined;
  const stop = async () => {
    await Promise.all([app.server.close(), stopJobs()]);
    await app.ctx.db.driver.close();
    process.exit(0);
  };
  // Ctrl-C reaches this process both from the terminal and through npm.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));
  return (app.server.server.address() as AddressInfo).port;
}
