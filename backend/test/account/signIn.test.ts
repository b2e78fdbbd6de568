import { HOUR, MINUTE } from '@dodam/domain/rules/time';
import { describe, expect, test } from 'vitest';
import { useApp } from '../support/app';

const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

describe('with the demo code', () => {
  const app = useApp();
  const refresh = (refreshToken: string) => app.guest.post('/auth/refresh', { refreshToken });

  test('any other code is refused in the spec’s words, in the language asked for', async () => {
    const wrong = { contact: 'a@example.com', code: '123456' };
    const { status, body, headers } = await app.guest.post('/auth/otp/verify', wrong);
    expect({ status, ...body }).toMatchObject({
      status: 400,
      code: 'code_incorrect',
      detail: 'Code incorrect or expired',
    });
    expect(headers['content-type']).toContain('application/problem+json');
    const korean = await app.guest.post('/auth/otp/verify', wrong, { 'accept-language': 'en;q=0.5, ko-KR' });
    expect(korean.body.detail).toBe('인증번호가 틀렸거나 만료됐어요');
  });

  test.each([
    [['Haram.Mom@Example.com ', 'haram.mom@example.com']],
    [['010-1234-5678', '010.1234.5678', '+82 10 1234 5678', '+82 010-1234-5678', '０１０１２３４５６７８']],
  ])('every spelling is one account: %j', async (spellings) => {
    const ids = new Set<string>();
    for (const contact of spellings) ids.add((await app.signIn(contact)).id);
    expect(ids.size).toBe(1);
  });

  test('an access token lapses by the server’s clock, and a refresh gives a new one', async () => {
    const { accessToken, refreshToken } = await app.signIn();
    app.clock.advance(HOUR);
    expect((await app.guest.get('/me', undefined, bearer(accessToken))).status).toBe(401);
    const { body } = await refresh(refreshToken);
    expect((await app.guest.get('/me', undefined, bearer(body.accessToken))).status).toBe(200);
  });

  test('a lost refresh reply signs nobody out, and a replay after the successor ends the sign-in', async () => {
    const person = await app.signIn();
    await refresh(person.refreshToken);
    const second = await refresh(person.refreshToken);
    const third = await refresh(second.body.refreshToken);
    expect(third.status).toBe(200);
    expect((await refresh(person.refreshToken)).status).toBe(401);
    expect((await refresh(third.body.refreshToken)).status).toBe(401);
    expect((await person.get('/me')).status).toBe(401);
  });

  test('neither kind of token passes for the other', async () => {
    const { accessToken, refreshToken } = await app.signIn();
    expect((await refresh(accessToken)).status).toBe(401);
    expect((await app.guest.get('/me', undefined, bearer(refreshToken))).status).toBe(401);
  });

  test('sign-out acts at once, on that sign-in alone', async () => {
    const phone = await app.signIn();
    const tablet = await app.signIn(phone.contact);
    await phone.ok.post('/auth/sign-out');
    expect((await phone.get('/me')).status).toBe(401);
    expect((await refresh(phone.refreshToken)).status).toBe(401);
    expect((await tablet.get('/me')).status).toBe(200);
  });
});

describe('with real codes', () => {
  const app = useApp({ settings: { demo: undefined, limits: true } });
  const verify = async (contact: string, code: string) =>
    (await app.guest.post('/auth/otp/verify', { contact, code })).status;
  const other = (code: string) => (code === '000000' ? '111111' : '000000');

  async function ask(contact: string) {
    await app.guest.ok.post('/auth/otp/request', { contact });
    return app.sentCodes.at(-1)!.code;
  }

  test('a code works once, and only for its contact', async () => {
    const code = await ask('One@Example.com ');
    expect(await verify('someone@example.com', code)).toBe(400);
    expect(await verify('one@example.com', code)).toBe(200);
    expect(await verify('one@example.com', code)).toBe(400);
  });

  test('a code lasts five minutes', async () => {
    const code = await ask('late@example.com');
    app.clock.advance(5 * MINUTE);
    expect(await verify('late@example.com', code)).toBe(400);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code answers %i', async (tries, status) => {
    const contact = `tries${tries}@example.com`;
    const code = await ask(contact);
    for (let n = 0; n < tries; n++) expect(await verify(contact, other(code))).toBe(400);
    expect(await verify(contact, code)).toBe(status);
  });

  test('requests are limited per contact and per address', async () => {
    app.clock.advance(HOUR);
    const request = async (contact: string) =>
      (await app.guest.post('/auth/otp/request', { contact })).status;
    for (let n = 0; n < 5; n++) expect(await request('eager@example.com')).toBe(200);
    expect(await request('eager@example.com')).toBe(429);
    for (let n = 0; n < 25; n++) expect(await request(`other${n}@example.com`)).toBe(200);
    expect(await request('another@example.com')).toBe(429);
  });

  test('the demo’s stand-ins do not exist', async () => {
    expect(await verify('admin@example.com', '000000')).toBe(400);
    expect((await app.guest.post('/dev/clock', { now: '2030-01-01T00:00:00Z' })).status).toBe(404);
    expect((await app.guest.ok.get('/info')).demo).toBeNull();
  });
});
