import { expect, test } from 'vitest';
import { seedCare } from '../../src/seeder/care/seed';
import { CAREGIVER_CONTACT, PARENT_CONTACT, samplePeople } from '../../src/seeder/people';
import { useApp } from '../support/app';

const app = useApp();

test('the samples are backed by real bookings, and seeding twice adds nothing', async () => {
  const people = await samplePeople(app.ctx);
  await seedCare(app.ctx, people);
  const [parent, caregiver] = [await app.signIn(PARENT_CONTACT), await app.signIn(CAREGIVER_CONTACT)];
  const look = async () => [await parent.ok.get('/caregivers'), await caregiver.ok.get('/earnings')];
  const [search, earnings] = await look();

  expect(search.total).toBe(5);
  expect(search.items[0]).toMatchObject({
    userId: caregiver.id,
    hourlyRate: 15_000,
    bookedByMe: 2,
    sessionCount: 12,
    answerMinutes: 12,
    rebookedNearby: null,
  });
  expect(search.items.map((one) => one.rebookedNearby)).toContain(5);
  expect(earnings.pending).toBe(0);
  expect(earnings.payouts.map((payout) => payout.status)).toEqual(Array(7).fill('paid'));
  expect(earnings.weeks.reduce((sum, week) => sum + week.amount, 0)).toBe(earnings.paid);
  expect((await (await app.operator()).ok.get('/admin/caregivers?status=pending')).items).toHaveLength(1);

  await seedCare(app.ctx, people);
  await app.runDue();
  expect(await look()).toEqual([search, earnings]);
  await app.expectCleanBooks();
});
