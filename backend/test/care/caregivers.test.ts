import { DAY, HOUR, koreanDate } from '@dodam/domain/rules/time';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { useApp } from '../support/app';
import { ACCOUNT, AHYEON, careKit, everyDay, expectRefusal, SEOGYO } from './people';

const app = useApp();
const { time, application, caregiver, parent, admin, booking, inbox } = careKit(app);
afterEach(() => app.expectCleanBooks());

describe('an application', () => {
  test('is pending and unlisted until approved, which erases the ID file', async () => {
    const [person, mom, operator] = [await app.member(), await parent(), await app.operator()];
    const sent = await application(person, { certUrls: [await person.upload('certificate')] });
    expect(await person.ok.post('/caregiver/application', sent)).toMatchObject({
      userId: person.id,
      status: 'pending',
    });
    expect(await mom.finds(person)).toBe(false);
    await expectRefusal(mom.get(`/caregivers/${person.id}`), 'not_found');
    await expectRefusal(mom.ask(person), 'not_found');
    expect([(await mom.get(sent.idDocUrl)).status, (await operator.get(sent.idDocUrl)).status]).toEqual([
      404, 200,
    ]);
    expect((await operator.ok.get(`/admin/caregivers/${person.id}`)).legalName).toBe('김햇살');
    const views = await app.db.rows(
      sql`select action from operator_log where target_id = ${person.id} order by id`,
    );
    expect(views).toEqual([{ action: 'view id_document' }, { action: 'view caregiver_record' }]);

    await admin(`caregivers/${person.id}/approve`, { certificateChecked: true });
    expect(await mom.finds(person, { certified: 'true' })).toBe(true);
    expect((await person.ok.get('/me')).role).toBe('caregiver');
    expect((await person.get(sent.idDocUrl)).status).toBe(404);
    const seen = await mom.ok.get(`/caregivers/${person.id}`);
    expect(seen.badges.map(({ kind }) => kind)).toEqual(['id', 'certificate']);
    expect(JSON.stringify(seen)).not.toMatch(/김햇살|1234"|\/files\//);
    expect(JSON.stringify(await app.db.rows(sql`select * from caregivers`))).not.toMatch(/김햇살|456-78/);
    await expectRefusal(person.post('/caregiver/application', await application(person)), 'invalid_state');
  });

  test('gives the reason for a rejection, and can be sent again', async () => {
    const person = await app.member();
    await person.ok.post('/caregiver/application', await application(person));
    await admin(`caregivers/${person.id}/reject`, { reason: 'The photo is blurred' });
    expect((await person.ok.get('/caregiver/profile')).profile).toMatchObject({
      status: 'rejected',
      statusReason: 'The photo is blurred',
      idDocUrl: null,
    });
    expect(await person.ok.post('/caregiver/application', await application(person))).toMatchObject({
      status: 'pending',
      statusReason: null,
    });
  });

  test('is not approved unseen when it was sent again during the check', async () => {
    const [person, operator] = [await app.member(), await app.operator()];
    const apply = async () => person.ok.post('/caregiver/application', await application(person));
    const approve = ({ appliedAt }) => operator.post(`/admin/caregivers/${person.id}/approve`, { appliedAt });
    const seen = await apply();
    app.clock.advance(1000);
    const latest = await apply();
    expect((await approve(seen)).body.code).toBe('invalid_state');
    expect((await approve(latest)).body.status).toBe('approved');
  });

  test("refuses a rate out of range, a backward slot and another person's file", async () => {
    const [person, other] = [await app.member(), await app.member()];
    const faults = [
      { hourlyRate: 9_999 },
      { hourlyRate: 50_001 },
      { slots: everyDay('12:00', '09:00') },
      { minAgeMonths: 24, maxAgeMonths: 12 },
      { idDocUrl: await other.upload('id_document') },
    ];
    for (const fault of faults)
      await expectRefusal(
        person.post('/caregiver/application', await application(person, fault)),
        'invalid_input',
      );
    expect((await person.ok.get('/caregiver/profile')).profile).toBeNull();
  });

  test('changing the payout account needs a code', async () => {
    const sitter = await caregiver();
    const payoutAccount = { ...ACCOUNT, number: '999-999-9876' };
    await expectRefusal(
      sitter.put('/caregiver/payout-account', { payoutAccount, code: '111111' }),
      'code_incorrect',
    );
    await sitter.ok.patch('/caregiver/profile', { payoutAccount });
    expect((await sitter.ok.get('/earnings')).account.last4).toBe('1234');
    await sitter.ok.put('/caregiver/payout-account', { payoutAccount, code: '000000' });
    expect((await sitter.ok.get('/earnings')).account.last4).toBe('9876');
    expect(await inbox(sitter)).toContain('Your payout account was changed');
  });
});

describe('search', () => {
  test('touching slots fit in search and in booking, and slots with a gap do not', async () => {
    const mom = await parent();
    const joined = await caregiver({ slots: [...everyDay('09:00', '12:00'), ...everyDay('12:00', '15:00')] });
    const apart = await caregiver({ slots: [...everyDay('09:00', '12:00'), ...everyDay('12:30', '15:00')] });
    const wanted = time(1, '11:00', '13:00');
    expect((await mom.search(wanted)).items.find(({ userId }) => userId === joined.id).price).toBe(30_000);
    expect((await mom.ask(joined, wanted)).status).toBe(200);
    expect(await mom.finds(apart, wanted)).toBe(false);
    await expectRefusal(mom.ask(apart, wanted), 'outside_availability');
  });

  test('leaves out exactly those whom a request would be refused', async () => {
    const mom = await parent();
    const wanted = time(2);
    const changed = async (changes) => {
      const sitter = await caregiver();
      await sitter.ok.patch('/caregiver/profile', changes);
      return sitter;
    };
    const blocker = await caregiver();
    await blocker.ok.put(`/me/blocks/${mom.id}`);
    const cases = [
      [await caregiver({}, { neighborhoodId: AHYEON }), 'not_nearby'],
      [await changed({ paused: true }), 'caregiver_unavailable'],
      [await changed({ daysOff: [koreanDate(wanted.startAt)] }), 'outside_availability'],
      [await changed({ minAgeMonths: 24 }), 'invalid_input'],
      [(await booking('accepted')).sitter, 'time_taken'],
      [blocker, 'caregiver_unavailable'],
    ];
    for (const [sitter, code] of cases) {
      expect(await mom.finds(sitter, { ...wanted, childIds: mom.childId })).toBe(false);
      await expectRefusal(mom.ask(sitter), code);
    }
    expect(await mom.finds(await caregiver({}, { neighborhoodId: SEOGYO }), wanted)).toBe(true);
  });

  test('offers the nearest times when nobody is free, and they can be booked', async () => {
    const far = { neighborhoodId: '1144058500' };
    const [mom, sitter] = [await parent(far), await caregiver({ slots: everyDay('09:00', '16:00') }, far)];
    const { items, nearestTimes } = await mom.search(time(2));
    expect(items).toEqual([]);
    expect(nearestTimes[0]).toEqual({ ...time(2, '13:00', '16:00'), caregivers: 1 });
    for (const offered of nearestTimes) expect((await mom.ask(sitter, offered)).status).toBe(200);
    const inHours = (hours) => new Date(+app.clock.now() + hours * HOUR).toISOString();
    expect(await mom.search({ startAt: inHours(2), endAt: inHours(4) })).toMatchObject({
      items: [],
      obstacle: 'too_soon',
    });
  });

  test('free times leave out accepted bookings', async () => {
    const { mom, sitter } = await booking('accepted', {
      sitter: await caregiver({ slots: everyDay('09:00', '21:00') }),
    });
    const { free } = await mom.ok.get(
      `/caregivers/${sitter.id}/free-times?days=1&from=${koreanDate(+app.clock.now() + 2 * DAY)}`,
    );
    expect(free.slice(0, 2)).toEqual([time(2, '09:00', '14:00'), time(2, '17:00', '21:00')]);
  });

  test('pages in the order asked for, and keeps a saved list', async () => {
    const [mom, cheap] = [await parent(), await caregiver({ hourlyRate: 10_000 })];
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await mom.search({ sort: 'price', limit: '3', cursor });
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(paged).toEqual((await mom.search({ sort: 'price' })).items);
    expect(paged[0].userId).toBe(cheap.id);

    await mom.ok.put(`/me/saved-caregivers/${cheap.id}`);
    expect((await mom.ok.get('/me/saved-caregivers')).items).toMatchObject([
      { userId: cheap.id, saved: true },
    ]);
    await mom.ok.delete(`/me/saved-caregivers/${cheap.id}`);
    expect((await mom.search({ saved: 'true' })).total).toBe(0);
  });
});

test('each slot has an id of its own and names its caregiver', async () => {
  const [mom, sitter] = [await parent(), await caregiver()];
  const { slots } = await mom.ok.get(`/caregivers/${sitter.id}`);
  expect(slots[0]).toMatchObject({ caregiverId: sitter.id, weekday: 0, start: '00:00', end: '24:00' });
  expect(new Set(slots.map(({ id }) => id)).size).toBe(7);
  expect((await sitter.ok.get('/caregiver/profile')).profile.slots).toEqual(slots);
});
