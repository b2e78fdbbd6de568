import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { control, fill, gone, see, shoot, tap, useDemo } from './support/app';
import { HOUR, MINUTE, shopOf, totals } from './support/shop';

const demo = useDemo('--empty');
const shop = shopOf(demo);

async function addAndOpenCart(page: Page) {
  await tap(page, 'Add to cart');
  await see(page, 'Added to your cart');
  await tap(page, /^Cart/);
}

async function atCheckout(dealTimes = {}) {
  const [product, buyer] = await Promise.all([shop.deal({}, dealTimes), demo.member()]);
  const page = await demo.open(buyer, { path: `/products/${product.id}` });
  await tap(page, 'Buy now');
  await control(page, 'Test card (approves)', 'radio').waitFor();
  return { product, buyer, page };
}

/** The server gets the payment, and the app never hears of it. */
const losePayReplies = (page: Page) =>
  page.route('**/orders/*/pay', async (route) => {
    await route.fetch();
    await route.abort();
  });

test('a deal starts and ends on Shop home without a reload', async () => {
  const product = await shop.deal({}, { startsIn: HOUR, lasts: HOUR });
  const page = await demo.open(await demo.member());
  await see(page, 'No deals right now');
  await see(page, 'The next one starts');
  await shoot(page, 'shop-no-deals');
  await page.clock.install();
  for (const expected of [/Ends in/, 'No deals right now']) {
    await demo.advanceClock(HOUR + MINUTE);
    await page.clock.fastForward(HOUR + MINUTE);
    await see(page, expected);
  }
  await see(control(page, product.title), '₩25,000');
  await gone(page, '₩19,000');
});

test('acceptance check 2: one deal item costs 19,000 + 3,000 shipping', async () => {
  const product = await shop.deal();
  const page = await demo.open(await demo.member());
  await tap(page, product.title);
  await addAndOpenCart(page);
  await expect.poll(totals(page)).toContain('Subtotal ₩19,000 Shipping ₩3,000 Total ₩22,000');
  await see(page, '₩11,000 more for free shipping');
});

test('acceptance check 3: two deal items ship free, for 38,000', async () => {
  const [product, buyer] = await Promise.all([shop.deal(), demo.member()]);
  const page = await demo.open(buyer, { path: `/products/${product.id}` });
  await addAndOpenCart(page);
  await tap(page, `Increase ${product.title}`);
  await expect.poll(totals(page)).toContain('Subtotal ₩38,000 Shipping ₩0 Total ₩38,000');
  await expect.poll(async () => (await buyer.get('/cart')).total).toBe(38_000);
});

test('acceptance check 4: a third unit of a deal with limit 2 fails at checkout', async () => {
  const [product, buyer] = await Promise.all([shop.deal(), demo.member()]);
  await shop.paidOrder(buyer, product.id, 2);
  const page = await demo.open(buyer, { path: `/products/${product.id}` });
  await addAndOpenCart(page);
  await tap(page, 'Check out · ₩22,000');
  await tap(page, 'Pay ₩22,000');
  await see(page, 'This deal has a limit of 2 per person');
  expect(await shop.statusesOf(buyer)).toEqual(['paid']);
});

test('acceptance check 5: a declined payment keeps the cart, and the hold ends after 15 minutes', async () => {
  const [product, buyer] = await Promise.all([shop.deal(), demo.member()]);
  const page = await demo.open(buyer, { path: `/products/${product.id}` });
  await addAndOpenCart(page);
  await tap(page, 'Check out · ₩22,000');
  await tap(page, 'Test card (declines)', 'radio');
  await tap(page, 'Pay ₩22,000');
  await see(page, 'Your card was declined');
  await see(page, /We are holding your items for 1[345]:\d\d/);
  await shoot(page, 'checkout-declined');
  expect(await shop.statusesOf(buyer)).toEqual(['pending_payment']);
  expect(await shop.stockOf(product.id)).toBe(9);

  await tap(page, 'Back');
  await see(page, product.title);
  await expect.poll(totals(page)).toContain('Total ₩22,000');
  await tap(page, 'View order');
  await see(page, 'Waiting for your payment');
  await demo.advanceClock(15 * MINUTE);
  await see(page, 'Not paid in time');
  expect(await shop.statusesOf(buyer)).toEqual(['cancelled']);
  expect(await shop.stockOf(product.id)).toBe(10);
});

test('four taps buy a deal with options, and leave the cart as it was', async () => {
  const options = [
    { label: '160 ml', stock: 3 },
    { label: '240 ml', stock: 3, extraPrice: 2000 },
  ];
  const [product, other, buyer] = await Promise.all([
    shop.deal({ options }, { lasts: HOUR }),
    shop.product(),
    demo.member(),
  ]);
  await buyer.post('/cart/items', { productId: other.id, qty: 1 });
  const page = await demo.open(buyer);
  await tap(page, new RegExp(`Ends in.*${product.title}`));
  await tap(page, 'Buy now');
  await tap(page, /^240 ml 3 left/);
  await tap(page, 'Pay ₩22,000');
  await see(page, 'We are packing it');
  await see(page, '240 ml × 1');
  expect((await buyer.get('/cart')).lines).toMatchObject([{ productId: other.id }]);
});

test('a deal that ends at checkout shows both totals, and charges only once the new one is agreed', async () => {
  const { page, buyer } = await atCheckout({ lasts: HOUR });
  await page.route('**/orders', (route) => demo.advanceClock(HOUR).then(() => route.continue()), {
    times: 1,
  });
  await tap(page, 'Pay ₩22,000');
  await see(page, 'The total was ₩22,000 and is now ₩28,000');
  await tap(page, 'Pay ₩28,000');
  await see(page, 'Pay the new total?');
  expect(await shop.statusesOf(buyer)).toEqual([]);
  await tap(page, 'Pay ₩28,000');
  await see(page, 'Paid ₩28,000');
});

test('a double tap on Pay orders once', async () => {
  const { page, buyer } = await atCheckout();
  await control(page, 'Pay ₩22,000').dblclick();
  await see(page, 'We are packing it');
  expect(await shop.statusesOf(buyer)).toEqual(['paid']);
});

test('after a lost pay reply the paid order opens, and nothing is ordered twice', async () => {
  const { page, buyer } = await atCheckout();
  await losePayReplies(page);
  await tap(page, 'Pay ₩22,000');
  await see(page, 'We are packing it');
  expect(await shop.statusesOf(buyer)).toEqual(['paid']);
});

test('an app that is killed while paying opens the paid order at its next start, once', async () => {
  const { page, buyer, product } = await atCheckout();
  await page.route('**/orders/*/pay', (route) => void route.fetch());
  await tap(page, 'Pay ₩22,000');
  await expect.poll(() => shop.statusesOf(buyer)).toEqual(['paid']);
  await demo.visit(page, '/');
  await see(page, 'We are packing it');

  await page.unrouteAll();
  await demo.visit(page, `/products/${product.id}`);
  await tap(page, 'Buy now');
  await tap(page, 'Pay ₩22,000');
  await expect.poll(() => shop.statusesOf(buyer)).toEqual(['paid', 'paid']);
});

test('an unpaid order is paid from its page, and cancelling it refunds shipping too', async () => {
  const { page, buyer } = await atCheckout();
  await tap(page, 'Test card (declines)', 'radio');
  await tap(page, 'Pay ₩22,000');
  await see(page, 'Your card was declined');
  await demo.visit(page, '/orders');
  await tap(page, /Awaiting payment/);
  await tap(page, 'Pay ₩22,000');
  await tap(page, 'Cancel order');
  await see(page, 'You get ₩22,000 back in full');
  await tap(page, 'Cancel order');
  await see(page, 'Refunded', true);
  expect(await shop.statusesOf(buyer)).toEqual(['cancelled']);
  await tap(page, 'Buy again');
  await control(page, 'Check out · ₩22,000').waitFor();
});

test('a sold-out line is flagged and left out, and the rest is bought', async () => {
  const [product, soldOut, buyer] = await Promise.all([
    shop.deal(),
    shop.product({ stock: 0 }),
    demo.member(),
  ]);
  for (const { id } of [product, soldOut]) await buyer.post('/cart/items', { productId: id, qty: 1 });
  const page = await demo.open(buyer, { path: '/cart' });
  await see(page, 'Out of stock');
  await tap(page, "Tell me when it's back");
  await control(page, 'Stop restock alert').waitFor();
  await tap(page, 'Check out · ₩22,000');
  await tap(page, 'Pay ₩22,000');
  await see(page, 'We are packing it');
  expect((await buyer.get('/cart')).lines).toMatchObject([{ productId: soldOut.id, restockAlert: true }]);
});

test('a first address is added inside Checkout, and the unpaid order is dropped', async () => {
  const [product, buyer] = await Promise.all([shop.product(), demo.member()]);
  await buyer.delete(`/me/addresses/${buyer.addressId}`);
  const page = await demo.open(buyer, { path: `/checkout?productId=${product.id}` });
  await see(page, 'Add a delivery address to pay.');
  await tap(page, 'Add an address');
  await fill(page, 'Recipient', 'Grandma');
  await fill(page, 'Phone number', '+82 10.2222.3333');
  await fill(page, 'Postcode', '0402');
  await fill(page, 'Street address', '7 Other-ro');
  await tap(page, /^Save$/);
  await see(page, 'A postcode has five digits.');
  await shoot(page, 'checkout-address');
  await fill(page, 'Postcode', '04021');
  await tap(page, /^Save$/);
  await see(page, '04021 · 010-2222-3333');
  await tap(page, 'Test card (declines)', 'radio');
  await tap(page, 'Pay ₩28,000');
  await see(page, 'Your card was declined');

  await demo.visit(page, '/orders');
  await tap(page, /Awaiting payment/);
  await see(page, '7 Other-ro');
  await tap(page, 'Drop order');
  await see(page, 'we stop holding the items');
  await tap(page, 'Drop order');
  await see(page, 'Dropped before payment. Nothing was charged.');
  await shoot(page, 'order-dropped');
  expect(await shop.stockOf(product.id)).toBe(10);
});
