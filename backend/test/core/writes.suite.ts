import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { insertRows, updateRow } from '../../src/core/database/writes';
import { isLostRace } from '../../src/core/errors';
import { newId } from '../../src/core/ids';
import { users } from '../../src/models/account/users';
import { ledger } from '../../src/models/money/ledger';
import type { TestApp } from '../support/app';

/** What must hold on both databases. */
export function testWrites(app: TestApp) {
  const person = (fields = {}) => ({
    id: newId(),
    createdAt: new Date('2027-01-06T01:02:03.456Z'),
    ...fields,
  });
  const stored = async (id: string) => (await app.db.select().from(users).where(eq(users.id, id)))[0];

  test('rows keep their values and defaults', async () => {
    const [full, bare] = [person({ nickname: `$1 "'\\ 하루`, mutedKinds: ['deal'] }), person()];
    await app.db.commit(insertRows(users, [full, bare]));
    expect(await stored(full.id)).toMatchObject(full);
    expect(await stored(bare.id)).toMatchObject({ nickname: '', mutedKinds: [], role: 'parent' });
    const changes = { mutedKinds: ['order', 'deal'], suspendedAt: full.createdAt, stage: null };
    await app.db.commit(updateRow(users, { id: bare.id, deletedAt: null }, changes));
    expect(await stored(bare.id)).toMatchObject(changes);
  });

  test('a lost compare-and-set undoes the whole commit', async () => {
    const [before, added] = [person(), person()];
    await app.db.commit(insertRows(users, [before]));
    const commit = app.db.commit(
      insertRows(users, [added]),
      updateRow(users, { id: before.id, role: 'admin' }, { nickname: 'x' }),
    );
    await expect(commit).rejects.toSatisfy(isLostRace);
    expect(await stored(added.id)).toBeUndefined();
  });

  test('writes run in order', async () => {
    const [before, added] = [person({ authId: 'taken' }), person({ authId: 'taken' })];
    await app.db.commit(insertRows(users, [before]));
    await app.db.commit(updateRow(users, { id: before.id }, { authId: null }), insertRows(users, [added]));
    expect((await stored(added.id)).authId).toBe('taken');
  });

  test('the one handle joins the transaction, and what waits for a commit is dropped with it', async () => {
    const row = person();
    let ran = false;
    const work = app.db.transaction(async () => {
      await app.db.commit({ ...insertRows(users, [row])!, after: async () => (ran = true) });
      expect(await stored(row.id)).toBeDefined();
      throw new Error('undo');
    });
    await expect(work).rejects.toThrow('undo');
    expect([await stored(row.id), ran]).toEqual([undefined, false]);
  });

  test('the ledger is append-only', async () => {
    await expect(app.db.delete(ledger)).rejects.toMatchObject({
      cause: { message: 'ledger is append-only' },
    });
  });
}
