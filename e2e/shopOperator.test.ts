import { expect, test } from 'vitest';
import { control, fill, gone, see, shoot, tap, useDemo } from './support/app';
import { shopOf } from './support/shop';

const demo = useDemo('--empty');
const shop = shopOf(demo);

test('the operator lists a product with an option, and puts it on a deal', async () => {
  const operator = await demo.operator();
  const page = await demo.open(operator, { path: '/admin' });
  await tap(page, /^Products/);
  await tap(page, 'New product');
  await tap(page, 'Save');
  await see(page, 'Not saved');
  await fill(page, /^Title$/, 'Rain boots');
  await fill(page, /^Price/, '25,000');
  await tap(page, 'Clothes', 'radio');
  await shoot(page, 'operator-product');
  await tap(page, 'Add an option');
  await fill(page, /^Option name$/, '130 mm');
  await fill(page, /^Extra price/, '2000');
  await fill(page, /^Stock$/, '5');
  await tap(page, 'Save');
  await tap(page, /Rain boots.*Stock 5/);

  await tap(page, 'New deal');
  await fill(page, 'Deal price', '26000');
  await tap(page, 'Save');
  await see(page, 'A deal price must be below the list price');
  await fill(page, 'Deal price', '19000');
  await see(page, '₩27,000');
  await shoot(page, 'operator-deal');
  await tap(page, 'Save');
  await see(page, 'Deal saved');
  expect((await operator.get('/deals/active')).items).toMatchObject([{ dealPrice: 19_000, perUserLimit: 2 }]);

  await control(page, /On a deal · ₩19,000/).waitFor();

  await demo.visit(page, '/admin/deals');
  await tap(page, /Rain boots/);
  await see(page, 'only its end can change');
  await tap(page, 'End this deal');
  await see(page, 'The list price applies at once');
  await tap(page, 'End this deal');
  await see(page, 'No deals are live or planned');
  await tap(page, 'Choose a product for a new deal');
  await tap(page, /Rain boots/);
  await see(page, 'Limit per person');
});

test('saving a product leaves alone the stock that was sold meanwhile', async () => {
  const [product, buyer] = await Promise.all([shop.product({ stock: 20 }), demo.member()]);
  const page = await demo.open(await demo.operator(), { path: `/admin/product?id=${product.id}` });
  await fill(page, /^Title$/, 'A better title');
  await fill(page, 'Add to the 20 in stock', '-1');
  await shop.paidOrder(buyer, product.id, 6);
  await tap(page, 'Save');
  await see(page, 'Product saved');
  expect(await shop.stockOf(product.id)).toBe(13);
});

test('an order is shipped, then refunded as lost', async () => {
  const [product, buyer] = await Promise.all([shop.product(), demo.member()]);
  const order = await shop.paidOrder(buyer, product.id);
  const page = await demo.open(await demo.operator(), { path: '/admin/orders' });
  await tap(page, order.number);
  await tap(page, 'Mark as shipped');
  await fill(page, 'Carrier', 'CJ');
  await fill(page, 'Tracking number', '0012-3456');
  await tap(page, 'Mark as shipped');
  await see(page, 'CJ · tracking 0012-3456');
  await tap(page, 'Refund this order');
  await see(page, 'The buyer gets ₩28,000 back');
  await tap(page, 'Refund this order');
  await see(page, 'The parcel was lost');
  expect(await shop.statusesOf(buyer)).toEqual(['refunded']);
});

test('the day’s orders are shipped from their list, with the carrier typed once', async () => {
  const [product, buyer] = await Promise.all([shop.product(), demo.member()]);
  const first = await shop.paidOrder(buyer, product.id, 2);
  const second = await shop.paidOrder(buyer, product.id, 3);
  const page = await demo.open(await demo.operator(), { path: '/admin' });
  await tap(page, /^Orders to ship:/);
  await see(page, `${product.title} × 3`);
  await tap(page, 'Mark as shipped: ');
  await see(page, '12 Example-ro, 302');
  await fill(page, 'Carrier', 'Hanjin');
  await fill(page, 'Tracking number', '1111');
  await page.keyboard.press('Enter');
  await gone(page, second.number);
  await gone(page, 'Tracking number');
  await tap(page, 'Mark as shipped: ');
  await fill(page, 'Tracking number', '2222');
  await tap(page, /^Mark as shipped$/);
  await gone(page, first.number);
  expect((await buyer.get('/orders')).items).toMatchObject([
    { carrier: 'Hanjin', trackingNumber: '1111' },
    { carrier: 'Hanjin', trackingNumber: '2222' },
  ]);

  await demo.visit(page, '/admin/log');
  await page
    .getByRole('button', { name: /Shipped an order/ })
    .first()
    .click();
  await see(page, first.number);
  await tap(page, 'Mark as delivered');
  await see(page, 'Has the parcel arrived?');
  expect(await shop.statusesOf(buyer)).toEqual(['shipped', 'shipped']);
  await tap(page, 'Mark as delivered');
  await expect.poll(() => shop.statusesOf(buyer)).toEqual(['shipped', 'delivered']);
});

test('a recall stops the sale and shows on the order', async () => {
  const [product, buyer] = await Promise.all([shop.product(), demo.member()]);
  const order = await shop.paidOrder(buyer, product.id);
  const page = await demo.open(await demo.operator(), { path: `/admin/product?id=${product.id}` });
  await tap(page, 'Recall this product');
  await fill(page, 'What is wrong', 'The cap can come off. Stop using it.');
  await tap(page, 'Recall this product');
  await see(page, 'Product saved');

  const phone = await demo.open(buyer, { path: `/orders/${order.id}` });
  await see(phone, 'The cap can come off');
  await control(phone, product.title).click();
  await see(phone, 'This product is no longer sold');
});

async function deliveredOrder() {
  const [product, buyer] = await Promise.all([shop.product(), demo.member()]);
  const order = await shop.paidOrder(buyer, product.id);
  await shop.ship(order.id);
  await buyer.post(`/orders/${order.id}/deliver`, {});
  return { product, buyer, order };
}

test('a return is withdrawn, asked for again, and declined with a reason', async () => {
  const { buyer, order } = await deliveredOrder();
  const page = await demo.open(buyer, { path: `/orders/${order.id}` });
  async function askReturn(reason: string) {
    await tap(page, 'Return items');
    await fill(page, 'Tell us what happened', reason);
    await tap(page, 'Request return · ₩28,000');
    await see(page, 'Return requested');
  }
  await askReturn('Too small');
  await tap(page, 'Withdraw request');
  await see(page, 'Withdraw this return?');
  await shoot(page, 'return-withdraw');
  await tap(page, 'Withdraw request');
  await see(page, 'Return withdrawn');
  await askReturn('We have two now');

  const desk = await demo.open(await demo.operator(), { path: '/admin/returns' });
  await tap(desk, /^Decline$/);
  await fill(desk, 'Reason', 'It has been used.');
  await shoot(desk, 'return-decline');
  await tap(desk, /^Decline$/);
  await see(desk, 'No returns here');
  await page.reload();
  await see(page, 'Dodam: It has been used.');
  await shoot(page, 'return-declined');
  expect((await buyer.get(`/orders/${order.id}`)).refunds).toEqual([]);
});

test('a reported review reaches the operator, who removes it', async () => {
  const { product, buyer } = await deliveredOrder();
  await buyer.put(`/products/${product.id}/review`, { rating: 1, text: 'Cheaper at my shop' });
  const page = await demo.open(await demo.member(), { path: `/products/${product.id}` });
  await tap(page, /^More for/);
  await tap(page, 'Report review');
  await tap(page, 'Spam or advertising', 'radio');
  await shoot(page, 'review-report');
  await tap(page, 'Send report');
  await see(page, 'We will look into it.');

  const desk = await demo.open(await demo.operator(), { path: '/admin/reports' });
  await see(desk, 'Cheaper at my shop');
  await shoot(desk, 'review-reported');
  await tap(desk, 'Remove');
  await see(desk, 'Remove this for good?');
  await tap(desk, 'Remove');
  await see(desk, 'No reports here');
  expect((await buyer.get(`/products/${product.id}/reviews`)).items).toEqual([]);
});
