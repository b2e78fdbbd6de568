import { refreshTokens } from '@dodam/domain/endpoints/account/auth';
import { addChild } from '@dodam/domain/endpoints/account/household';
import { getMe } from '@dodam/domain/endpoints/account/profile';
import { birthDateAhead } from '@dodam/domain/refusals/account';
import { signInNeeded } from '@dodam/domain/refusals/common';
import { HOUR, MINUTE } from '@dodam/domain/rules/time';
import { call } from '@/libs/api/client';
import { signInWithCode } from '@/libs/hooks/account/useSignIn';
import { serverNow } from '@/libs/stores/clock';
import { savedValue } from '@/libs/stores/saved';
import { endSession, useSession } from '@/libs/stores/session';
import { device } from './support/device';
import { parent, server } from './support/server';

const signIn = () => signInWithCode(parent.authId, '000000');
const refuse = (refusal: () => Error) => () => Promise.reject(refusal());

test('four calls that get 401 together share one refresh', async () => {
  await signIn();
  server.generation++;
  expect(await Promise.all([1, 2, 3, 4].map(() => call(getMe)))).toEqual(Array(4).fill(parent));
  expect(server.callsTo(refreshTokens)).toHaveLength(1);
});

test('a lost refresh reply signs nobody out', async () => {
  await signIn();
  server.generation++;
  server.loseNextReplyOf = refreshTokens;
  await expect(call(getMe)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await call(getMe)).toEqual(parent);
});

test('a refused refresh ends the sign-in', async () => {
  await signIn();
  server.generation++;
  server.on(refreshTokens, refuse(signInNeeded));
  await expect(call(getMe)).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().user).toBeNull();
});

test('a phone two hours fast refreshes only when the token nears its end on the server', async () => {
  server.clockOffset = -2 * HOUR;
  await signIn();
  await call(getMe);
  expect(server.callsTo(refreshTokens)).toHaveLength(0);
  expect((Date.now() - serverNow()) / HOUR).toBeCloseTo(2, 1);

  server.clockOffset += 14.5 * MINUTE;
  for (let n = 0; n < 3; n++) await call(getMe);
  expect(server.callsTo(refreshTokens)).toHaveLength(1);
});

test('a key is kept after a lost reply, and renewed after a refusal', async () => {
  await signIn();
  const add = () => call(addChild, { body: { name: 'Haru' } }).catch(() => undefined);
  server.on(addChild, () => ({}));
  server.loseNextReplyOf = addChild;
  await add();
  server.on(addChild, refuse(birthDateAhead));
  await add();
  await add();
  const [lost, retry, next] = server.callsTo(addChild).map(({ headers }) => headers['Idempotency-Key']);
  expect(retry).toBe(lost);
  expect(next).not.toBe(lost);
});

test('signing out drops a call in flight, the tokens and the drafts', async () => {
  await signIn();
  await savedValue('draft').write('A fever since this morning');
  server.on(getMe, () => endSession().then(() => parent));
  await expect(call(getMe)).rejects.toMatchObject({ code: 'signed_out' });
  expect([...device.secrets.items, ...device.database.items]).toEqual([]);
});
