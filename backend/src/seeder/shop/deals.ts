import { Refusal } from '@dodam/domain/refusals/common';
import { HOUR, plus } from '@dodam/domain/rules/time';
import type { Context } from '../../core/context';
import { retryRaces } from '../../core/errors';
import { unendedDealsOf } from '../../repository/shop/deals';
import { addDeal } from '../../services/shop/deals';
import { idOfSample, sampleProducts, type SampleProduct } from './catalog';

async function renew(
  ctx: Context,
  productId: string,
  { hours, pauseHours, ...terms }: NonNullable<SampleProduct['deal']>,
) {
  const now = ctx.clock.now();
  const unended = await unendedDealsOf(ctx.db, productId, now);
  const [live] = unended;
  if (unended.some((deal) => deal.startsAt > now) || (live && pauseHours === 0)) return;
  const startsAt = plus(live?.endsAt ?? now, pauseHours * HOUR);
  await addDeal(ctx, { ...terms, productId, startsAt, endsAt: plus(startsAt, hours * HOUR) });
}

export async function renewSampleDeals(ctx: Context): Promise<void> {
  for (const sample of await sampleProducts()) {
    const { deal } = sample;
    const id = deal && (await idOfSample(ctx, sample));
    if (!deal || !id) continue;
    await retryRaces(() => renew(ctx, id, deal)).catch((error: unknown) => {
      // The operator has since recalled or repriced it, or another process was first.
      if (!(error instanceof Refusal)) throw error;
    });
  }
}
