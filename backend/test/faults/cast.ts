import { DAY } from '@dodam/domain/rules/time';
import { PRODUCT } from '../production/support/shopper';
import { fileForm } from '../support/client';
import { HOME, PROFILE } from '../support/fixtures';
import { OWNER, type World } from './world';

const WHOLE_WEEK = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '00:00', end: '24:00' }));

/** Everyone and everything that the traffic needs, made through the API before any fault. */
export async function assembleCast(
  world: World,
  size: { buyers: number; caregivers: number; purchases: number },
) {
  async function signIn(contact: string) {
    await world.ok(undefined, 'POST', '/auth/otp/request', { contact });
    const code = (contact === OWNER ? world.mail : world.sms).codeFor(contact);
    const person = await world.ok(undefined, 'POST', '/auth/otp/verify', { contact, code });
    await world.ok(person, 'PUT', '/me/profile', PROFILE);
    return Object.assign(person, { addressId: (await world.ok(person, 'POST', '/me/addresses', HOME)).id });
  }
  let phones = 1000;
  const newcomer = () => signIn(`010-1000-${phones++}`);
  const several = (count: number, make: () => Promise<any>) =>
    Promise.all(Array.from({ length: count }, make));
  const owner = await signIn(OWNER);

  async function caregiver() {
    const person = await newcomer();
    const { url } = await world.ok(
      person,
      'POST',
      '/uploads?purpose=id_document',
      fileForm(Buffer.from('%PDF-1.4 card')),
    );
    await world.ok(person, 'POST', '/caregiver/application', {
      legalName: '김도담',
      idDocUrl: url,
      bio: '안녕하세요',
      // Odd, so that fees and half refunds round.
      hourlyRate: 15_555,
      slots: WHOLE_WEEK,
      payoutAccount: { bank: '국민', number: '123456789012', holder: '김도담' },
    });
    await world.ok(owner, 'POST', `/admin/caregivers/${person.user.id}/approve`);
    return person;
  }

  async function parent() {
    const person = await newcomer();
    const child = await world.ok(person, 'POST', '/me/children', { name: '하루', birthDate: '2025-03-01' });
    return Object.assign(person, { childId: child.id });
  }

  // The first sells out, and the second is on a deal with a limit.
  const stocks = [Math.ceil(size.purchases / 20), ...Array(4).fill(size.purchases * 4)];
  const products = await Promise.all(
    stocks.map((stock, n) =>
      world.ok(owner, 'POST', '/admin/products', { ...PRODUCT, price: 9900 * (n + 1), stock }),
    ),
  );
  await world.ok(owner, 'POST', '/admin/deals', {
    productId: products[1].id,
    dealPrice: 14_900,
    startsAt: new Date(world.now() - DAY).toISOString(),
    endsAt: new Date(world.now() + 6 * DAY).toISOString(),
    perUserLimit: 3,
  });

  return {
    owner,
    products,
    buyers: await several(size.buyers, newcomer),
    caregivers: await several(size.caregivers, caregiver),
    parents: await several(size.caregivers + 1, parent),
  };
}

export type Cast = Awaited<ReturnType<typeof assembleCast>>;
