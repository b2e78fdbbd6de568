import { found, notFound } from '@dodam/domain/refusals/common';
import { usualCategories } from '@dodam/domain/rules/shop/catalog';
import { familyWarnings, shelfFilter, shelfReason } from '@dodam/domain/rules/shop/family';
import { koreanDate } from '@dodam/domain/rules/time';
import type { Page, PageQuery } from '@dodam/domain/schemas/common';
import type { ProductQuery } from '@dodam/domain/schemas/shop/products';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { mapPage } from '../../core/paging';
import { childrenOf } from '../../repository/account/children';
import {
  curatedCategories,
  findProduct,
  pageAllProducts,
  pageProducts,
  type FullProduct,
} from '../../repository/shop/products';
import { childAnswer } from '../../serializer/account/children';
import { productAnswer } from '../../serializer/shop/products';
import { fromCatalogCache } from './catalogCache';

const SHELF_LENGTH = 10;

/** Reads and describes a page at one instant, so that its prices agree with its order. */
export async function productPage(ctx: Context, read: (now: Date) => Promise<Page<FullProduct>>) {
  const now = ctx.clock.now();
  return mapPage(await read(now), (product) => productAnswer(product, now));
}

export const browseProducts = (ctx: Context, query: ProductQuery) =>
  productPage(ctx, (now) => pageProducts(ctx.db, query, now));

export const allProducts = (ctx: Context, query: PageQuery & { q?: string }) =>
  productPage(ctx, (now) => pageAllProducts(ctx.db, query, now));

export async function anyProduct(ctx: Context, id: string) {
  const now = ctx.clock.now();
  return productAnswer(found(await findProduct(ctx.db, id, now)), now);
}

export async function productOnSale(ctx: Context, id: string) {
  const product = await anyProduct(ctx, id);
  if (!product.active) throw notFound();
  return product;
}

export async function categories(ctx: Context) {
  const inUse = await curatedCategories(ctx.db);
  const usual = usualCategories.filter((category) => inUse.includes(category));
  return { items: [...new Set([...usual, ...inUse])], nextCursor: null };
}

export async function myShelves(ctx: Context, actor: Actor) {
  const today = koreanDate(ctx.clock.now());
  const shelves = (await childrenOf(ctx.db, actor.id)).map(async (child) => {
    const reason = shelfReason(child, today);
    if (!reason) return [];
    const query = { ...shelfFilter(reason), inStock: 'true', sort: 'reviews', limit: SHELF_LENGTH } as const;
    const { items } = await fromCatalogCache(ctx, `shelf ${JSON.stringify(reason)}`, () =>
      browseProducts(ctx, query),
    );
    // Nothing is recommended for a child that would then carry a warning about that child.
    const family = [childAnswer(ctx.cipher, child)];
    const products = items.filter((product) => familyWarnings(product, family, today).length === 0);
    return products.length > 0 ? [{ childId: child.id, childName: child.name, reason, products }] : [];
  });
  return { items: (await Promise.all(shelves)).flat(), nextCursor: null };
}
