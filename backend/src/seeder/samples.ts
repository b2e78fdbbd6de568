import type { Job } from '../batch/jobs';
import type { Context } from '../core/context';
import { seedCommunity } from './community/seed';
import { seedCare } from './care/seed';
import { samplePeople, type SamplePeople } from './people';
import { sampleDealsJob, seedShop } from './shop/seed';
import { once } from './starter';

const steps: Record<string, (ctx: Context, people: SamplePeople) => Promise<void>> = {
  shop: seedShop,
  care: seedCare,
  community: seedCommunity,
};

/** Jobs that keep the samples lively. */
export const sampleJobs: Job[] = [sampleDealsJob];

export const seedSamples = (ctx: Context, onStart?: () => void) =>
  once(ctx.db, 'samples', async () => {
    onStart?.();
    const people = await samplePeople(ctx);
    for (const [name, step] of Object.entries(steps)) await once(ctx.db, name, () => step(ctx, people));
  });
