import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../core/context';
import { loggable } from '../core/errors';

/** Safe to run twice, and in several processes at once. */
export interface Job {
  name: string;
  /** Milliseconds between runs. */
  every: number;
  /** Works through one batch. While it gives a count above zero it is run again. */
  run(ctx: Context): Promise<unknown>;
  /** Upkeep that no deadline depends on, so a move of the clock does not wait for it. */
  upkeep?: true;
}

async function drain(ctx: Context, job: Job, stop?: AbortSignal): Promise<boolean> {
  let worked = false;
  try {
    while (!stop?.aborted && Number(await job.run(ctx)) > 0) worked = true;
  } catch (error) {
    ctx.log.error({ error: loggable(error), job: job.name }, 'A job failed');
  }
  return worked;
}

const MAX_ROUNDS = 10;

/** Runs everything that is due, and then whatever that made due. */
export async function runDue(ctx: Context, jobs: Job[]): Promise<void> {
  for (let round = 0, worked = true; worked && round < MAX_ROUNDS; round++) {
    worked = false;
    for (const job of jobs) if (!job.upkeep && (await drain(ctx, job))) worked = true;
  }
}

/** Gives the function that stops them, which waits for the batches in hand. */
export function startJobs(ctx: Context, jobs: Job[]): () => Promise<void> {
  const stop = new AbortController();
  const loops = jobs.map(async (job) => {
    // A signal of its own, since one signal warns of a leak past ten listeners.
    const signal = AbortSignal.any([stop.signal]);
    if (!job.upkeep) await drain(ctx, job, signal);
    while (await sleep(job.every, true, { signal }).catch(() => false)) await drain(ctx, job, signal);
  });
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
