import { areas, invariants } from './areas/all';
import { runDue, startJobs, type Job } from './batch/jobs';
import type { Context } from './core/context';
import { createCipher, type Keyring } from './libs/cipher';
import { createTokens } from './libs/tokens';
import { createServer, mountRoutes } from './routes/http/server';
import { systemRoutes } from './routes/system';
import { audit } from './services/audit';

export interface AppParts extends Pick<Context, 'db' | 'clock' | 'ports' | 'settings'> {
  keyring: Keyring;
  /** Jobs of this mode alone, such as the demo's renewal of sample deals. */
  jobs?: Job[];
}

/** Builds the whole API, without listening or starting any job. */
export async function buildApp({ keyring, jobs: ownJobs = [], ...parts }: AppParts) {
  const server = createServer(parts.settings);
  const ctx: Context = {
    ...parts,
    cipher: createCipher(keyring),
    tokens: createTokens(keyring),
    hooks: areas.flatMap((area) => area.hooks ?? []),
    log: server.log,
  };
  const jobs = [...areas.flatMap((area) => area.jobs ?? []), ...ownJobs];
  const installation = { audit: () => audit(ctx.db, invariants), runDue: () => runDue(ctx, jobs) };
  const routes = [...areas.flatMap((area) => area.routes), ...systemRoutes(ctx.settings, installation)];
  await mountRoutes(server, ctx, routes);
  return { server, ctx, routes, ...installation, startJobs: () => startJobs(ctx, jobs) };
}

export type App = Awaited<ReturnType<typeof buildApp>>;
