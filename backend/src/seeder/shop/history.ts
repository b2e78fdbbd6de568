import { DAY, HOUR, MINUTE, plus } from '@dodam/domain/rules/time';
import type { Context } from '../../core/context';
import { anyProduct } from '../../services/shop/catalog';
import { checkOut, quoteFor } from '../../services/shop/checkout';
import { receiveMine, ship } from '../../services/shop/fulfilment';
import { myOrders } from '../../services/shop/orders';
import { pay } from '../../services/shop/payment';
import { writeReview } from '../../services/shop/reviews';
import { at, type SampleFamily, type SamplePeople } from '../people';
import { idOfSample, sampleProducts, type SampleProduct } from './catalog';

const REMARKS: [rating: number, text: string][] = [
  [5, '설명 그대로예요. 다음에도 여기서 살게요.'],
  [5, 'Just as described, and it came the next day.'],
  [4, '만족해요. 포장만 조금 줄이면 더 좋겠어요.'],
  [5, '동네 친구 추천으로 샀는데 잘 샀어요.'],
  [5, ''],
  [4, 'Good quality. I would wait for a deal next time.'],
  [5, '조카 선물로 하나 더 사려고요.'],
  [3, '품질은 괜찮은데 우리 아이와는 잘 안 맞았어요.'],
  [4, ''],
  [5, '고르느라 밤새 검색하지 않아도 돼서 좋았어요.'],
  [5, 'Our second time buying this.'],
  [5, '배송이 빠르고 포장도 꼼꼼했어요.'],
  [5, ''],
];

interface Goods extends SampleProduct {
  productId: string;
  optionId: string | null;
}

async function goodsOnShelves(ctx: Context): Promise<Goods[]> {
  const goods: Goods[] = [];
  for (const sample of await sampleProducts()) {
    const productId = await idOfSample(ctx, sample);
    if (productId)
      goods.push({
        ...sample,
        productId,
        optionId: (await anyProduct(ctx, productId)).options[0]?.id ?? null,
      });
  }
  return goods;
}

/** Orders at `moment`, ships the next day and arrives the day after, as far as those have passed. */
async function buy(
  ctx: Context,
  family: SampleFamily,
  goods: Goods[],
  moment: Date,
  qty: (item: Goods) => number = () => 1,
) {
  const lines = goods.map((item) => ({ productId: item.productId, optionId: item.optionId, qty: qty(item) }));
  const then = at(ctx, moment);
  const { total: expectedTotal } = await quoteFor(then, family, { lines });
  const { answer, writes } = await checkOut(then, family, {
    lines,
    expectedTotal,
    addressId: family.addressId,
    note: '',
  });
  await ctx.db.commit(writes);
  const { id, number } = answer;
  await pay(then, family, id, 'test_approve');
  const [shippedAt, deliveredAt] = [plus(moment, 14 * HOUR), plus(moment, 41 * HOUR)];
  const parcel = { carrier: '도담택배', trackingNumber: `0000-${number.slice(-8, -4)}-${number.slice(-4)}` };
  if (shippedAt < ctx.clock.now()) await ship(at(ctx, shippedAt), id, parcel);
  if (deliveredAt < ctx.clock.now()) await receiveMine(at(ctx, deliveredAt), family, id);
}

const BASKET_SIZES = [2, 1, 3, 2, 4, 1, 3];
const [OLDEST_DAYS, NEWEST_DAYS] = [56, 6];

/** A family's goods as a few orders of one to four things, which differ from family to family. */
function basketsOf(goods: Goods[], place: number): Goods[][] {
  const baskets: Goods[][] = [];
  for (const left = [...goods]; left.length > 0;) {
    const size = BASKET_SIZES[(place + baskets.length) % BASKET_SIZES.length] ?? 1;
    baskets.push(left.splice((5 * place) % left.length, size));
  }
  return baskets;
}

const hasOrders = async (ctx: Context, family: SampleFamily) =>
  (await myOrders(ctx, family, { limit: 1 })).items.length > 0;

/** Ratings, "bought by" counts and deal meters all come from these orders, made by the real services. */
export async function seedHistory(ctx: Context, { neighbors, parent }: SamplePeople): Promise<void> {
  const goods = await goodsOnShelves(ctx);
  const onDeal = goods.filter(({ deal }) => deal?.pauseHours === 0);
  const now = ctx.clock.now();
  for (const [place, family] of neighbors.entries()) {
    if (await hasOrders(ctx, family)) continue;
    const rank = (item: Goods) => (place + goods.indexOf(item)) % neighbors.length;
    const bought = goods.filter((item) => rank(item) < item.buyers);
    const baskets = basketsOf(bought, place);
    for (const [turn, basket] of baskets.entries()) {
      const daysAgo = OLDEST_DAYS - ((OLDEST_DAYS - NEWEST_DAYS) * turn) / baskets.length;
      const moment = plus(now, -Math.round(daysAgo) * DAY - (97 * place + 53 * turn) * MINUTE);
      await buy(ctx, family, basket, moment);
      for (const item of basket) {
        const remark = REMARKS[(rank(item) + 4 * goods.indexOf(item)) % REMARKS.length];
        const [rating, text] = rank(item) === 0 && item.review ? [5, item.review] : (remark ?? [5, '']);
        await writeReview(at(ctx, plus(moment, 4 * DAY)), family, item.productId, {
          rating,
          text,
          photos: [],
        });
      }
    }
    // Today's order, which the operator has yet to ship.
    const first = place % onDeal.length;
    const basket = [...onDeal, ...onDeal].slice(first, first + (place % 3 === 1 ? 2 : 1));
    await buy(ctx, family, basket, now, ({ deal }) => Math.min(1 + (place % 2), deal?.perUserLimit ?? 1));
  }

  if (await hasOrders(ctx, parent)) return;
  // None is on a deal, so the sample parent has every limit to spend.
  const plain = goods.filter(({ deal, buyers }) => !deal && buyers > 0);
  await buy(ctx, parent, plain.slice(2, 4), plus(now, -4 * DAY));
  await buy(ctx, parent, plain.slice(1, 2), plus(now, -20 * HOUR));
}
