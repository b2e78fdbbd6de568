import { expect, test } from 'vitest';
import { photo } from './support/api';
import { control, fill, gone, see, shoot, tap, text, useDemo } from './support/app';
import { shopOf, totals } from './support/shop';

const demo = useDemo();
const shop = shopOf(demo);
const sampleParent = () => demo.signIn('parent@example.com');

test("a child's shelf says why, and See all goes on with the same child", async () => {
  const page = await demo.open(await sampleParent());
  await see(page, 'Made for children of 14 months');
  await shoot(page, 'shop-home');
  await tap(page, 'See all: For 하루');
  await expect.poll(() => control(page, '하루 · 14 months', 'checkbox').isChecked()).toBe(true);
  await fill(page, 'Search products', 'train');
  await see(page, 'No products match');
  await tap(page, 'Clear filters');
  await tap(page, /^Wooden train set/);
  await see(page, '하루 is 14 months old. This is made for 3 years and up.');
});

test('in Korean: a search inside a compound, an allergy warning that does not block, and payment', async () => {
  const page = await demo.open(await sampleParent(), { language: 'ko' });
  await tap(page, '검색');
  await fill(page, '상품 검색', '쿠키');
  await tap(page, /아기 달걀 쿠키.*알레르기 주의/);
  await see(page, '하루 알레르기 주의. 달걀(알류) 성분이 들어 있어요.');
  await tap(page, '장바구니 담기');
  await tap(page, /^장바구니 \(1\)/);
  await expect.poll(totals(page)).toContain('총 결제 금액 9,500원');
  await see(page, '하루 알레르기 주의');
  await tap(page, '9,500원 주문하기');
  await tap(page, /^배송 요청 사항/);
  await tap(page, '아기가 자요', 'radio');
  await tap(page, '9,500원 결제하기');
  await see(page, '상품을 준비하고 있어요');
  await see(page, '아기가 자요, 벨 누르지 마세요');
  await demo.visit(page, '/products');
  await control(page, /^쿠키$/).waitFor();
});

test('a product is saved, and a reminder is set for a deal to come', async () => {
  const buyer = await demo.member();
  const page = await demo.open(buyer, { path: '/deals' });
  await tap(page, 'Starting soon', 'radio');
  await tap(page, 'Remind me: Folding baby bath');
  await control(page, 'Reminder on: Folding baby bath').waitFor();
  await tap(page, /Starts in.*Folding baby bath/);
  await tap(page, 'Save this product');
  await expect.poll(async () => (await buyer.get('/me/saved-products')).items).toHaveLength(1);
  await demo.visit(page, '/saved');
  await tap(page, /^Folding baby bath/);
  await tap(page, 'Remove from saved');
  await tap(page, 'Back');
  await see(page, 'Nothing saved yet');
});

test('offline, what was browsed still opens, and buying is off until the connection is back', async () => {
  const [product, buyer] = await Promise.all([shop.product(), demo.member()]);
  await buyer.post('/cart/items', { productId: product.id, qty: 1 });
  const page = await demo.open(buyer);
  await tap(page, product.title);
  await tap(page, 'Cart (1)');
  await control(page, 'Check out').waitFor();
  await page.context().setOffline(true);
  await see(page, 'Buying is off until you reconnect');
  for (const name of ['Check out', `Increase ${product.title}`, `Remove ${product.title}`])
    expect(await control(page, name).isDisabled()).toBe(true);
  await tap(page, 'Back');
  expect(await control(page, 'Buy now').isDisabled()).toBe(true);
  await tap(page, 'Back');
  await see(page, 'Anti-colic bottle set');
  await shoot(page, 'shop-offline');
  await page.context().setOffline(false);
  await gone(page, "You're offline");
});

test('a delivered order is reviewed, and part of it is returned with a photo', async () => {
  const [product, buyer] = await Promise.all([shop.product(), demo.member()]);
  const order = await shop.paidOrder(buyer, product.id, 2);
  await shop.ship(order.id);
  const page = await demo.open(buyer, { path: `/orders/${order.id}` });
  await see(page, 'CJ · tracking 0000-1234');
  expect(await text(page, 'Cancel order').count()).toBe(0);
  await tap(page, 'I have received it');
  await tap(page, 'Yes, it has');

  await tap(page, 'Write a review');
  await tap(page, '4 stars', 'radio');
  await fill(page, 'What should other parents know?', 'Easy to wash <b>at night</b>');
  await tap(page, 'Post review');
  await control(page, 'Edit my review').waitFor();

  await tap(page, 'Return items');
  await tap(page, `Increase ${product.title}`);
  await tap(page, 'Faulty or wrong item', 'radio');
  await fill(page, 'Tell us what happened', 'The lid is cracked');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photos')]);
  await chooser.setFiles(await photo());
  await control(page, 'Remove photo 1').waitFor();
  await shoot(page, 'return');
  await tap(page, 'Request return · ₩25,000');
  await see(page, 'Return requested');
  expect((await buyer.get(`/orders/${order.id}`)).returns).toMatchObject([
    { fault: true, lines: [{ qty: 1 }], photos: [expect.any(String)] },
  ]);

  const operator = await demo.open(await demo.operator(), { path: '/admin/returns' });
  await see(operator, 'The lid is cracked');
  await shoot(operator, 'operator-returns');
  await tap(operator, 'Approve · ₩25,000');
  await tap(operator, 'Put the goods back in stock', 'checkbox');
  await tap(operator, 'Approve and refund');
  await gone(operator, 'The lid is cracked');
  expect(await shop.stockOf(product.id)).toBe(9);

  await page.reload();
  await see(page, 'Return approved');
  await tap(page, product.title);
  await see(page, 'Easy to wash <b>at night</b>');
});

test('a toast slides in, unless the phone asks for less motion', async () => {
  const { id } = await shop.product();
  async function placesOfToast(reducedMotion: 'reduce' | 'no-preference') {
    const page = await demo.open(await demo.member(), { path: `/products/${id}`, reducedMotion });
    await control(page, 'Add to cart').waitFor();
    const watching = page.evaluate(async () => {
      const tops = new Set<number>();
      for (;;) {
        await new Promise(requestAnimationFrame);
        const toast = document.querySelector('[role=alert]');
        if (toast) tops.add(toast.getBoundingClientRect().top);
        else if (tops.size > 0) return tops.size;
      }
    });
    await tap(page, 'Add to cart');
    return watching;
  }
  // Where it waits unseen, and where it shows.
  expect(await placesOfToast('reduce')).toBeLessThanOrEqual(2);
  expect(await placesOfToast('no-preference')).toBeGreaterThan(2);
});
