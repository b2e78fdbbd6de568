import { SECOND } from '@dodam/domain/rules/time';
import type { Job } from '../../batch/jobs';
import type { Context } from '../../core/context';
import type { SamplePeople } from '../people';
import { seedCatalog } from './catalog';
import { renewSampleDeals } from './deals';
import { seedHistory } from './history';

export async function seedShop(ctx: Context, people: SamplePeople): Promise<void> {
  await seedCatalog(ctx, people.operator);
  await renewSampleDeals(ctx);
  await seedHistory(ctx, people);
}

export const sampleDealsJob: Job = { name: 'renew sample deals', every: 5 * SECOND, run: renewSampleDeals };
