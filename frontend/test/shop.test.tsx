import { listAddresses } from '@dodam/domain/endpoints/account/household';
import { listOwedRefunds, listPaymentMethods, retryRefund } from '@dodam/domain/endpoints/money/payments';
import { getCart, setCartQty } from '@dodam/domain/endpoints/shop/cart';
import { getProduct, listActiveDeals, listProducts } from '@dodam/domain/endpoints/shop/catalog';
import { getOrder, payOrder, placeOrder, quoteOrder } from '@dodam/domain/endpoints/shop/orders';
import { outOfStock } from '@dodam/domain/refusals/shop';
import { totalsOf } from '@dodam/domain/rules/shop/prices';
import { HOUR, MINUTE } from '@dodam/domain/rules/time';
import { screen } from '@testing-library/react-native';
import * as goodsText from '@/libs/hooks/shop/useGoodsText';
import { launch, press, storeSignIn } from './support/app';
import { pageOf, parent, server } from './support/server';

const fromNow = (ms: number) => new Date(Date.now() + server.clockOffset + ms).toISOString();

const goods = { title: 'Bottle set', titleEn: null, ageMinMonths: null, ageMaxMonths: null, allergens: null };
const line = {
  ...goods,
  id: 'line',
  productId: 'bottle',
  qty: 1,
  unitPrice: 19_000,
  listPrice: 25_000,
  available: 5,
  problem: null,
  deal: null,
};
const cart = { ...totalsOf([line]), lines: [line], unpaidOrder: null };
const home = {
  id: 'home',
  recipient: 'Haru',
  phone: '010-0000-0001',
  line1: '12 Example-ro',
  line2: '',
  postcode: '04000',
};

function serveDeal(left: number) {
  const deal = {
    id: 'deal',
    dealPrice: 19_000,
    perUserLimit: 2,
    sold: 3,
    startsAt: fromNow(-HOUR),
    endsAt: fromNow(left),
  };
  const product = {
    ...goods,
    id: 'bottle',
    price: 25_000,
    stock: 22,
    images: ['/pictures/a', '/pictures/b'],
    options: [],
    ratingCount: 0,
    pickReason: 'Quick to wash',
    deal,
    nextDeal: null,
  };
  server.on(listActiveDeals, () => pageOf([{ ...deal, product }]));
  server.on(listProducts, () => pageOf([product]));
}

/** Gives the order, whose payment stays open until a test ends it. */
function serveStalledPayment() {
  const order = {
    ...cart,
    id: 'order',
    number: '270106-1',
    status: 'pending_payment',
    paymentState: 'unpaid',
    holdEndsAt: fromNow(15 * MINUTE),
    addressSnapshot: home,
    timeline: [],
    refunds: [],
    returns: [],
    deliveredAt: null,
  };
  server.on(listAddresses, () => pageOf([home]));
  server.on(listPaymentMethods, () => pageOf([{ id: 'card', label: 'My card' }]));
  server.on(quoteOrder, () => cart);
  server.on(placeOrder, () => ({ ...order }));
  server.on(payOrder, () => ({ ...order, paymentState: 'processing' }));
  server.on(getOrder, () => ({ ...order }));
  return order;
}

async function pay() {
  await screen.findByRole('radio', { name: 'My card' });
  await screen.findByText(/12 Example-ro/);
  await press('Pay ₩22,000');
}

beforeEach(() => storeSignIn());

test("a deal counts down by the server's clock, and a tick redraws only the countdown", async () => {
  server.clockOffset = -2 * HOUR;
  serveDeal(30 * MINUTE);
  // Every card names its product through this hook.
  const cardDraws = jest.spyOn(goodsText, 'useGoodsText');
  launch();
  const tick = async () => {
    const shown = (await screen.findByText(/^Ends in (2\d|30):\d\d$/)).props.children.props.children;
    await screen.findByText(new RegExp(`^(?!${shown})Ends in`));
  };
  await tick();
  await tick();
  expect(cardDraws).toHaveBeenCalled();
  cardDraws.mockClear();
  await tick();
  expect(cardDraws).not.toHaveBeenCalled();
  cardDraws.mockRestore();
});

test('a tapped product is drawn before its own answer, with unknown allergens as "Not stated"', async () => {
  serveDeal(HOUR);
  server.on(getProduct, () => new Promise(() => {}));
  launch();
  await press(/Ends in/);
  expect(await screen.findByText('Quick to wash')).toBeOnTheScreen();
  expect(screen.getAllByText('Not stated')).toHaveLength(3);
});

test('a quantity changes at once, and goes back when the server refuses it', async () => {
  let refuse = () => {};
  server.on(getCart, () => cart);
  server.on(setCartQty, () => new Promise((_, reject) => (refuse = () => reject(outOfStock()))));
  launch('/cart');
  await press('Increase Bottle set');
  expect(await screen.findByText('Check out · ₩38,000')).toBeOnTheScreen();
  refuse();
  expect(await screen.findByText('Check out · ₩22,000')).toBeOnTheScreen();
});

test.each([
  [{ status: 'paid', paymentState: 'paid' }, /We are packing it/],
  [{ paymentState: 'declined' }, /Your card was declined/],
])('a payment that stalls is followed to its outcome: %j', async (outcome, said) => {
  Object.assign(serveStalledPayment(), outcome);
  launch('/checkout');
  await pay();
  expect(await screen.findByText(said)).toBeOnTheScreen();
  expect(server.callsTo(payOrder)).toHaveLength(1);
});

test('a failed refund is listed for the operator, who sends it again', async () => {
  server.user = { ...parent, role: 'admin' };
  storeSignIn();
  const owed = [{ id: 'refund', amount: 22_000, subjectType: 'order', failures: 2, createdAt: fromNow(0) }];
  server.on(listOwedRefunds, () => pageOf([...owed]));
  server.on(retryRefund, () => ({ ...owed.pop(), status: 'paid' }));
  launch('/admin/refunds');
  await screen.findByText('Failed ×2');
  await press('Send again now');
  expect(await screen.findByText('No refunds are waiting')).toBeOnTheScreen();
});
