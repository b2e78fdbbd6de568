import { found, notFound } from '@dodam/domain/refusals/common';
import { cartFull, optionNeeded, tooManyUnits } from '@dodam/domain/refusals/shop';
import { MAX_CART_LINES, MAX_QTY } from '@dodam/domain/rules/shop/checkout';
import type { Choice } from '@dodam/domain/schemas/shop/cart';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { newId } from '../../core/ids';
import {
  addUnits,
  deleteItem,
  insertItem,
  readShopper,
  setUnits,
  type Offer,
  type Shopper,
} from '../../repository/shop/cart';
import { cartAnswer } from '../../serializer/shop/cart';
import { ownOrder } from './orders';

/** The product's plain variant is read too, which tells an unknown product from an unknown option. */
export const shopperFor = (ctx: Context, actor: Actor, choices: Choice[] = []) =>
  readShopper(
    ctx.db,
    actor.id,
    choices.flatMap(({ productId, optionId }) => (optionId ? [productId, optionId] : productId)),
    ctx.clock.now(),
  );

export function offerFor({ offers }: Shopper, { productId, optionId }: Choice): Offer {
  const ofProduct = offers.filter((offer) => offer.productId === productId);
  if (ofProduct.length === 0) throw notFound();
  const offer = ofProduct.find(({ variantId }) => variantId === (optionId ?? productId));
  if (!offer || (!optionId && offer.removed)) throw optionNeeded();
  return offer;
}

const cartHasRoom = ({ offers }: Shopper, offer: Offer) =>
  offer.cartItem !== null || offers.filter(({ cartItem }) => cartItem).length < MAX_CART_LINES;

const roomOnLine = (offer: Offer) => MAX_QTY - (offer.cartItem?.qty ?? 0);

/** Gives the write, and shows its effect in `offer`. */
function putInCart(actor: Actor, offer: Offer, qty: number): Writes {
  const before = offer.cartItem;
  const id = before?.id ?? newId();
  offer.cartItem = { id, qty: (before?.qty ?? 0) + qty };
  return before
    ? addUnits(actor.id, id, qty)
    : insertItem({ id, userId: actor.id, variantId: offer.variantId, qty });
}

export const myCart = async (ctx: Context, actor: Actor) =>
  cartAnswer(await shopperFor(ctx, actor), ctx.clock.now());

/** Goods that are sold out may be added, and are flagged. */
export async function addToCart(ctx: Context, actor: Actor, choice: Choice) {
  const shopper = await shopperFor(ctx, actor, [choice]);
  const offer = offerFor(shopper, choice);
  if (!offer.active) throw notFound();
  if (offer.removed) throw optionNeeded();
  if (choice.qty > roomOnLine(offer)) throw tooManyUnits(MAX_QTY);
  if (!cartHasRoom(shopper, offer)) throw cartFull(MAX_CART_LINES);
  const writes = putInCart(actor, offer, choice.qty);
  return { answer: cartAnswer(shopper, ctx.clock.now()), writes };
}

/** A quantity of 0 removes the line. */
export async function changeCartLine(ctx: Context, actor: Actor, id: string, qty: number) {
  const shopper = await shopperFor(ctx, actor);
  const offer = found(shopper.offers.find(({ cartItem }) => cartItem?.id === id));
  const writes = qty > 0 ? setUnits(ctx.db, actor.id, id, qty) : deleteItem(ctx.db, actor.id, id);
  offer.cartItem = qty > 0 ? { id, qty } : null;
  return { answer: cartAnswer(shopper, ctx.clock.now()), writes };
}

export async function refillCart(ctx: Context, actor: Actor, orderId: string) {
  const { lines } = await ownOrder(ctx, actor, orderId);
  const shopper = await readShopper(
    ctx.db,
    actor.id,
    lines.map((line) => line.variantId),
    ctx.clock.now(),
  );
  const writes: Writes[] = [];
  let skipped = 0;
  for (const line of lines) {
    const offer = found(shopper.offers.find(({ variantId }) => variantId === line.variantId));
    const qty = Math.min(line.qty, roomOnLine(offer));
    if (!offer.active || offer.removed) skipped++;
    else if (!cartHasRoom(shopper, offer)) throw cartFull(MAX_CART_LINES);
    else if (qty > 0) writes.push(putInCart(actor, offer, qty));
  }
  return { answer: { ...cartAnswer(shopper, ctx.clock.now()), skipped }, writes };
}
