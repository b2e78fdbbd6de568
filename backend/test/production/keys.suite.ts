import { expect, test } from 'vitest';
import { buildApp } from '../../src/app';
import { assertKeys } from '../../src/cli/keys';
import { newKey, type Keyring } from '../../src/libs/cipher';
import { suspendedContacts } from '../../src/models/account/users';
import { adoptKey, rotateKeys } from '../../src/services/installation/keys';
import { useApp } from '../support/app';
import { createClient } from '../support/client';

export function keyRotationSuite() {
  const app = useApp();

  async function withKeys(keyring: Keyring) {
    const { server } = await buildApp({ ...app.ctx, keyring });
    const guest = createClient(server, () => undefined);
    const signIn = (contact: string) => guest.ok.post('/auth/otp/verify', { contact, code: '000000' });
    return { guest, signIn, as: ({ accessToken }) => createClient(server, () => accessToken) };
  }

  test('a new key takes over, and files, answers, sign-ins and suspensions survive', async () => {
    const [old, fresh] = [newKey(), newKey()];
    const retired = { ...old, retired: true };
    await adoptKey(app.db, [old]);
    const before = await withKeys([old]);
    const tokens = await before.signIn('haru@example.com');
    const document = await before.as(tokens).upload('id_document', Buffer.from('%PDF-1.4 card'));
    const addChild = (client) =>
      client.ok.post('/me/children', { name: '하루', birthDate: '2025-03-01' }, { 'idempotency-key': 'k' });
    const child = await addChild(before.as(tokens));
    const { ctx } = await buildApp({ ...app.ctx, keyring: [old] });
    await app.db
      .insert(suspendedContacts)
      .values({ digest: ctx.cipher.digest('barred@example.com'), createdAt: new Date() });

    await expect(assertKeys(app.db, [fresh, retired])).rejects.toThrow('not in DODAM_KEYS');
    const rotate = () => rotateKeys(app.db, app.ctx.ports.files, [fresh, old]);
    expect(await rotate()).toMatchObject({ values: 1, files: 1 });
    expect(await rotate()).toMatchObject({ values: 0, files: 0 });
    const renewed = await (await withKeys([fresh, old])).guest.ok.post('/auth/refresh', tokens);

    await expect(assertKeys(app.db, [fresh])).rejects.toThrow('DODAM_RETIRED_KEYS');
    await assertKeys(app.db, [fresh, retired]);
    const after = await withKeys([fresh, retired]);
    expect((await after.as(renewed).get(document)).bytes.toString()).toBe('%PDF-1.4 card');
    expect(await addChild(after.as(renewed))).toEqual(child);
    expect((await after.as(tokens).get('/me')).status).toBe(401);
    expect((await after.guest.post('/auth/refresh', renewed)).status).toBe(200);
    const barred = await after.signIn('barred@example.com');
    const [row] = await app.db.driver.query<{ suspended: boolean }>(
      'select suspended_at is not null as suspended from users where id = $1',
      [barred.user.id],
    );
    expect(row.suspended).toBe(true);
  });
}
