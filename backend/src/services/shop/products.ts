import { found } from '@dodam/domain/refusals/common';
import { ageRangeReversed, dealNotCheaper, productRecalled, skuTaken } from '@dodam/domain/refusals/shop';
import type { ProductChange, ProductInput } from '@dodam/domain/schemas/shop/editing';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import type { ProductRow } from '../../models/shop/catalog';
import { unendedDealsOf } from '../../repository/shop/deals';
import { buyersOf } from '../../repository/shop/orders';
import { findIdBySku, insertProduct, lockProduct, updateProduct } from '../../repository/shop/products';
import { insertVariants } from '../../repository/shop/stock';
import { notify } from '../account/inbox';
import { attachUploads } from '../account/uploads';
import { anyProduct } from './catalog';
import { editCatalog } from './catalogCache';
import { recallNotice } from './notices';
import { changeVariants, firstVariants } from './variants';

const NOTICES_AT_ONCE = 1000;

async function assertSound(ctx: Context, product: Partial<ProductRow> & { id: string }): Promise<void> {
  if ((product.ageMinMonths ?? 0) > (product.ageMaxMonths ?? Infinity)) throw ageRangeReversed();
  if (product.active && product.recallNotice) throw productRecalled();
  const holder = product.sku && (await findIdBySku(ctx.db, product.sku));
  if (holder && holder !== product.id) throw skuTaken();
}

const attachImages = async (ctx: Context, actor: Actor, recordId: string, images?: string[]) =>
  images && attachUploads(ctx, actor, images, { purpose: 'product', recordId, field: 'images' });

export const addProduct = (ctx: Context, actor: Actor, { options = [], stock, ...fields }: ProductInput) =>
  editCatalog(ctx, async () => {
    const product = { ...fields, id: newId(), createdAt: ctx.clock.now() };
    await assertSound(ctx, product);
    await ctx.db.commit(
      insertProduct(product),
      await attachImages(ctx, actor, product.id, product.images),
      insertVariants(firstVariants(product.id, options, stock)),
    );
    return anyProduct(ctx, product.id);
  });

export const editProduct = (ctx: Context, actor: Actor, id: string, change: ProductChange) =>
  editCatalog(ctx, async () => {
    const { options, stockChange, ...fields } = change;
    const product = { ...found(await lockProduct(ctx.db, id)), ...fields };
    await assertSound(ctx, product);
    const deals = await unendedDealsOf(ctx.db, id, ctx.clock.now());
    if (deals.some((deal) => deal.dealPrice >= product.price)) throw dealNotCheaper('price');
    await ctx.db.commit(
      updateProduct(id, fields),
      await attachImages(ctx, actor, id, fields.images),
      await changeVariants(ctx, id, change),
    );
    return anyProduct(ctx, id);
  });

/** Sending the same notice again tells nobody twice. A new wording is sent to everyone. */
export const recall = (ctx: Context, id: string, notice: string) =>
  editCatalog(ctx, async () => {
    const product = found(await lockProduct(ctx.db, id));
    await ctx.db.commit(updateProduct(id, { active: false, recallNotice: notice }));
    const buyers = product.recallNotice === notice ? [] : await buyersOf(ctx.db, id);
    while (buyers.length > 0) {
      const batch = buyers.splice(0, NOTICES_AT_ONCE);
      await ctx.db.commit(
        notify(
          ctx,
          batch.map((buyer) => recallNotice(buyer, product, notice)),
        ),
      );
    }
    return anyProduct(ctx, id);
  });
