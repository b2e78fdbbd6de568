import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@dodam/domain/rules/time';
import { afterAll, expect, test } from 'vitest';
import { cleanUp, run, start } from '../production/support/commands';
import { clientOf, orderOne, signIn } from '../production/support/shopper';
import { APPROVE } from '../shop/support';
import { ALLERGY, BACKUPS, CAREGIVER, CERTIFICATE, folderWithKey, PARENT } from './support';

const backups = readdirSync(BACKUPS).filter((name) => name.endsWith('.tar.gz'));
afterAll(cleanUp);

test.each(backups)('the backup %s restores, passes the audit and carries on', async (name) => {
  const data = folderWithKey();
  expect(await run(['restore', join(BACKUPS, name), '--data', data])).toMatchObject({ code: 0 });
  const demo = await start(['demo', '--empty', '--data', data]);
  const guest = clientOf(demo);
  const now = Date.parse((await guest.get('/health')).headers['x-server-time']);
  await guest.ok.post('/dev/clock', { now: new Date(now + 400 * DAY) });

  const [parent, caregiver] = [await signIn(demo, PARENT), await signIn(demo, CAREGIVER)];
  const items = async (path: string) => (await parent.ok.get(path)).items;
  expect(await items('/orders')).toMatchObject([
    { status: 'delivered', total: 28_000 },
    { status: 'cancelled', refunds: [{ amount: 28_000, status: 'paid' }] },
  ]);
  expect(await items('/bookings')).toMatchObject([{ status: 'completed', price: 45_000 }]);
  expect(await items('/posts')).toMatchObject([{ title: '소아과', commentCount: 1 }]);
  const [child] = await items('/me/children');
  expect((await parent.ok.get(`/me/children/${child.id}/care-card`)).allergyNotes).toBe(ALLERGY);
  const { profile } = await caregiver.ok.get('/caregiver/profile');
  expect((await caregiver.get(profile.certUrls[0])).bytes.toString()).toBe(CERTIFICATE);
  expect(await caregiver.ok.get('/earnings')).toMatchObject({ pending: 0, paid: 40_500 });

  const [product] = await items('/products');
  expect((await guest.get(product.images[0])).headers['content-type']).toBe('image/webp');
  const { id } = await orderOne(parent, product);
  expect((await parent.ok.post(`/orders/${id}/pay`, APPROVE)).status).toBe('paid');
  await demo.stop();
  expect(await run(['audit', '--data', data])).toMatchObject({ code: 0 });
});
