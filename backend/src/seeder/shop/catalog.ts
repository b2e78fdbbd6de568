import { readFile } from 'node:fs/promises';
import { DAY, plus } from '@dodam/domain/rules/time';
import { productInput } from '@dodam/domain/schemas/shop/editing';
import { z } from 'zod';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { packagePath } from '../../core/paths';
import { findIdBySku } from '../../repository/shop/products';
import { storeUpload } from '../../services/account/uploads';
import { addProduct } from '../../services/shop/products';
import { draw } from '../art';
import { at } from '../people';

const sampleProduct = z.object({
  product: productInput.required({ sku: true }),
  /** Each is `picture:ground`. */
  art: z.array(z.string()),
  /** How many of the sample neighbors have bought it. */
  buyers: z.number(),
  review: z.string().optional(),
  /** With no pause, one deal follows another. With one, the next is announced ahead. */
  deal: z
    .object({ dealPrice: z.number(), perUserLimit: z.number(), hours: z.number(), pauseHours: z.number() })
    .optional(),
});
export type SampleProduct = z.output<typeof sampleProduct>;

let samples: Promise<SampleProduct[]> | undefined;

export const sampleProducts = () =>
  (samples ??= readFile(packagePath('backend/assets/sample-products.json'), 'utf8').then((file) =>
    z.array(sampleProduct).parse(JSON.parse(file)),
  ));

export const idOfSample = (ctx: Context, { product }: SampleProduct) =>
  findIdBySku(ctx.db, product.sku ?? '');

export async function seedCatalog(ctx: Context, operator: Actor): Promise<void> {
  const listedAt = plus(ctx.clock.now(), -60 * DAY);
  const upload = async (art: string) => (await storeUpload(ctx, operator, 'product', await draw(art))).url;
  await Promise.all(
    (await sampleProducts()).map(async (sample, place) => {
      if (await idOfSample(ctx, sample)) return;
      const images = await Promise.all(sample.art.map(upload));
      // The shop lists the newest first, so the first in the file is dated last.
      await addProduct(at(ctx, plus(listedAt, -place)), operator, { ...sample.product, images });
    }),
  );
}
