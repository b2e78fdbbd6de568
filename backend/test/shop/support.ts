import { HOUR } from '@dodam/domain/rules/time';
import type { Member, TestApp } from '../support/app';
import { PRODUCT } from '../support/fixtures';

export const APPROVE = { paymentMethod: 'test_approve' };
export const DECLINE = { paymentMethod: 'test_decline' };
export const PARCEL = { carrier: 'Post', trackingNumber: '0012-3456' };

/** For tests whose processor fails on purpose. */
export const QUIET = { settings: { logLevel: 'error' } };

export const line = (product, qty = 1, option?: number) => ({
  productId: product.id,
  optionId: option === undefined ? undefined : product.options[option].id,
  qty,
});

export const codeOf = (answer) => answer.body.code ?? answer.status;

/** The steps that shop tests share. */
export function useShop(app: TestApp) {
  let signedIn;
  const operator = (): ReturnType<TestApp['operator']> => (signedIn ??= app.operator());
  const admin = async (method: 'get' | 'post' | 'patch' | 'delete', path: string, body?: unknown) =>
    (await operator()).ok[method](`/admin${path}`, body);
  const inHours = (hours: number) => new Date(app.clock.now().getTime() + hours * HOUR).toISOString();

  const product = (fields = {}) => admin('post', '/products', { ...PRODUCT, ...fields });

  const dealOn = ({ id }, fields = {}) =>
    admin('post', '/deals', {
      productId: id,
      dealPrice: 19_000,
      startsAt: inHours(-1),
      endsAt: inHours(2),
      perUserLimit: 2,
      ...fields,
    });

  /** Orders these lines, or else the cart, at the total that checkout shows. */
  async function order(buyer: Member, lines?: unknown[], fields = {}) {
    const { total } = await buyer.ok.post('/orders/quote', { lines });
    return buyer.post('/orders', { addressId: buyer.addressId, expectedTotal: total, lines, ...fields });
  }

  const paid = async (buyer: Member, lines?: unknown[]) =>
    buyer.ok.post(`/orders/${(await order(buyer, lines)).body.id}/pay`, APPROVE);

  async function delivered(buyer: Member, lines: unknown[]) {
    const { id } = await paid(buyer, lines);
    await admin('post', `/orders/${id}/ship`, PARCEL);
    return buyer.ok.post(`/orders/${id}/deliver`);
  }

  return {
    operator,
    admin,
    inHours,
    product,
    dealOn,
    order,
    paid,
    delivered,
    stockOf: async ({ id }) => (await admin('get', `/products/${id}`)).stock,
    inbox: async (member: Member) => (await member.ok.get('/inbox')).items,
    async later(ms: number) {
      app.clock.advance(ms);
      await app.runDue();
    },
  };
}
