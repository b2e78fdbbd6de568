import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR } from '@dodam/domain/rules/time';
import { CARDS } from '../production/support/bridge';
import type { Cast } from './cast';
import type { Dice } from './dice';
import type { World } from './world';

/** The last thing that the API said of each order and booking, and what it promised to refund. */
export type Acknowledged = Map<string, { status: string; paymentState: string; owed: number }>;

export function trafficOf(world: World, cast: Cast) {
  const acknowledged = { orders: new Map() as Acknowledged, bookings: new Map() as Acknowledged };

  /** Gives the entity, or nothing after a refusal that the rules allow here. Any other refusal is a problem. */
  async function act(
    kind: keyof typeof acknowledged,
    person,
    url: string,
    payload?: object,
    allowed: string[] = [],
  ) {
    const { status, body } = await world.call(person, 'POST', url, payload);
    if (status >= 400) {
      if (!allowed.includes(body.code))
        world.problems.push(`${url} was refused: ${body.code}, ${body.detail}`);
      return undefined;
    }
    const owed = body.refunds.reduce((sum, { amount }) => sum + amount, 0);
    acknowledged[kind].set(body.id, { status: body.status, paymentState: body.paymentState, owed });
    return body;
  }

  async function checkOut(buyer, dice: Dice) {
    const fromCart = dice.chance(0.2);
    const lines = fromCart
      ? undefined
      : [0, 1]
          .slice(dice.below(2))
          .map(() => ({ productId: dice.pick(cast.products).id, qty: 1 + dice.below(2) }));
    if (fromCart)
      await world.ok(buyer, 'POST', '/cart/items', { productId: cast.products.at(-1).id, qty: 1 });
    const { total } = await world.ok(buyer, 'POST', '/orders/quote', { lines });
    const refusals = [
      'out_of_stock',
      'deal_limit',
      'price_changed',
      'invalid_state',
      ...(fromCart ? ['invalid_input'] : []),
    ];
    return act(
      'orders',
      buyer,
      '/orders',
      { addressId: buyer.addressId, expectedTotal: total, lines },
      refusals,
    );
  }

  /** Says whether the buyer saw it paid. */
  async function purchase(buyer, dice: Dice): Promise<boolean> {
    let order = await checkOut(buyer, dice);
    if (!order) return sleep(20, false);
    const path = `/orders/${order.id}`;
    const pay = (paymentMethod: string) =>
      act('orders', buyer, `${path}/pay`, { paymentMethod }, ['payment_declined', 'invalid_state']);
    if (dice.chance(0.05)) await pay(CARDS.declining);
    if (dice.chance(0.02)) return false;
    // A double tap, and then asking again until the buyer gives up and leaves it to the jobs.
    if (dice.chance(0.05)) await Promise.all([pay(CARDS.good), pay(CARDS.good)]);
    do order = await pay(CARDS.good);
    while (order?.paymentState === 'processing' && dice.chance(0.7));
    if (order?.status !== 'paid') return false;

    if (dice.chance(0.1)) await act('orders', buyer, `${path}/cancel`);
    else if (dice.below(10) === 0) {
      await act('orders', cast.owner, `/admin${path}/ship`, { carrier: 'Post', trackingNumber: '1' });
      await act('orders', cast.owner, `/admin${path}/deliver`);
      if (dice.chance(0.5)) await act('orders', cast.owner, `/admin${path}/refund`, { reason: 'Broken' });
    }
    return true;
  }

  /** Books the caregiver at `place` for noon, sometimes against a rival. Gives the rest of the day, for when noon comes. */
  async function book(place: number, noon: number, dice: Dice): Promise<() => Promise<void>> {
    const [caregiver, parent] = [cast.caregivers[place], cast.parents[place]];
    const ask = (who, allowed?: string[]) =>
      act(
        'bookings',
        who,
        '/bookings',
        {
          caregiverId: caregiver.user.id,
          childIds: [who.childId],
          startAt: new Date(noon).toISOString(),
          endAt: new Date(noon + 1.5 * HOUR).toISOString(),
          addressId: who.addressId,
          paymentMethod: dice.chance(0.05) ? CARDS.declining : CARDS.good,
        },
        allowed,
      );
    const move = (who, { id }, name: string, allowed?: string[]) =>
      act('bookings', who, `/bookings/${id}/${name}`, undefined, allowed);
    const accept = (request) =>
      request && move(caregiver, request, 'accept', ['time_taken', 'payment_declined', 'invalid_state']);

    let booking = await ask(parent);
    const rival = dice.chance(0.15) && (await ask(cast.parents.at(-1), ['time_taken', 'limit_reached']));
    [booking] = await Promise.all([accept(booking), accept(rival)]);
    while (booking?.paymentState === 'charging' && dice.chance(0.7)) booking = await accept(booking);
    const live = booking?.status === 'accepted' || booking?.paymentState === 'charging';
    if (live && dice.chance(0.25)) booking = await move(parent, booking, 'cancel', ['invalid_state']);

    return async () => {
      if (booking?.status !== 'accepted') return;
      await move(caregiver, booking, 'start');
      await move(caregiver, booking, 'complete');
      if (dice.chance(0.1))
        await act('bookings', cast.owner, `/admin/bookings/${booking.id}/refund`, {
          reason: 'Late',
          amount: 5000,
        });
    };
  }

  return { acknowledged, purchase, book };
}
