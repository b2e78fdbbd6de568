import { addDays, DAY, koreanDate, koreanInstant } from '@dodam/domain/rules/time';
import { expect } from 'vitest';
import type { TestApp } from '../support/app';
import type { Answer } from '../support/client';

export const SEOGYO = '1144066000';
export const AHYEON = '1144055500';
export const ACCOUNT = { bank: '국민은행', number: '123-456-781234', holder: '김햇살' };
export const everyDay = (start: string, end: string) =>
  [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start, end }));

export const expectRefusal = async (call: Promise<Answer>, code: string) => {
  const { status, body } = await call;
  expect([status >= 400 && status < 500, body.code]).toEqual([true, code]);
};

/** The people and steps of childcare. Only the calls' required fields are sent, unless a test adds more. */
export function careKit(app: TestApp) {
  /** Korean time, some days from the clock's today. */
  const time = (days: number, start = '14:00', end = '17:00') => {
    const date = addDays(koreanDate(app.clock.now()), days);
    return {
      startAt: koreanInstant(date, start).toISOString(),
      endAt: koreanInstant(date, end).toISOString(),
    };
  };

  const application = async (person, offer = {}) => ({
    legalName: '김햇살',
    idDocUrl: await person.upload('id_document'),
    certUrls: [],
    bio: 'Eight years at a daycare center.',
    hourlyRate: 15_000,
    slots: everyDay('00:00', '24:00'),
    payoutAccount: ACCOUNT,
    ...offer,
  });

  async function caregiver(offer = {}, profile = {}) {
    const person = await app.member({ nickname: '햇살', ...profile });
    await person.ok.post('/caregiver/application', await application(person, offer));
    await admin(`caregivers/${person.id}/approve`);
    return person;
  }

  async function parent(profile = {}) {
    const person = await app.member(profile);
    const { id: childId } = await person.ok.post('/me/children', { name: '하루', birthDate: '2025-11-01' });
    const need = (more = {}) => ({
      childIds: [childId],
      addressId: person.addressId,
      paymentMethod: 'test_approve',
      ...time(2),
      ...more,
    });
    const ask = (sitter, more = {}) => person.post('/bookings', need({ caregiverId: sitter.id, ...more }));
    const search = (query = {}) =>
      person.ok.get(`/caregivers?${new URLSearchParams({ limit: '100', ...query })}`);
    return {
      ...person,
      childId,
      need,
      ask,
      search,
      finds: async (sitter, query = {}) =>
        (await search(query)).items.some(({ userId }) => userId === sitter.id),
      askAll: async (sitters, more = {}) =>
        (
          await person.ok.post(
            '/booking-groups',
            need({ caregivers: sitters.map(({ id }) => ({ caregiverId: id })), ...more }),
          )
        ).items,
    };
  }

  const admin = async (path: string, body?: object) => (await app.operator()).ok.post(`/admin/${path}`, body);

  /** A booking of 45,000 won in two days, taken as far as `stage`. */
  async function booking(
    stage: 'requested' | 'accepted' | 'in_progress' | 'completed',
    { mom, sitter, ...more }: any = {},
  ) {
    mom ??= await parent();
    sitter ??= await caregiver();
    const { id, startAt, endAt } = await mom.ok.post(
      '/bookings',
      mom.need({ caregiverId: sitter.id, ...more }),
    );
    const url = `/bookings/${id}`;
    if (stage !== 'requested') await sitter.ok.post(`${url}/accept`);
    if (stage === 'in_progress' || stage === 'completed') {
      app.clock.set(startAt);
      await sitter.ok.post(`${url}/start`);
    }
    if (stage === 'completed') {
      app.clock.set(endAt);
      await sitter.ok.post(`${url}/complete`);
    }
    return {
      id,
      url,
      mom,
      sitter,
      read: () => mom.ok.get(url),
      earnings: () => sitter.ok.get('/earnings'),
      /** Sets the clock this long after the start, without running the jobs. */
      atStart: (offset = 0) => app.clock.set(new Date(Date.parse(startAt) + offset)),
    };
  }

  async function pass(duration: number) {
    app.clock.advance(duration);
    await app.runDue();
  }

  const inbox = async (person): Promise<string[]> =>
    (await person.ok.get('/inbox?limit=100')).items.map(({ title }) => title);

  return { time, application, caregiver, parent, admin, booking, pass, passWeek: () => pass(7 * DAY), inbox };
}
