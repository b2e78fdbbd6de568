import fs from 'node:fs';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { openDatabase } from '../../src/core/database/open';
import { writeFact } from '../../src/repository/account/installation';
import { CARDS } from './support/bridge';
import { cleanUp, newFolder, run, start } from './support/commands';
import { startOutside } from './support/outside';
import { clientOf, orderOne, PRODUCT, signIn } from './support/shopper';

const outside = await startOutside();
afterAll(async () => {
  await cleanUp();
  outside.close();
});

// Each of these starts several processes, one after another.
describe('the embedded database', { timeout: 400_000 }, () => {
  test("has one process at a time, keeps the demo's data, and is refused by serve", async () => {
    const data = ['--data', newFolder()];
    const first = await start(['demo', '--empty', ...data]);
    const member = await signIn(first, 'haru@example.com');
    const document = await member.upload('id_document');
    for (const refused of await Promise.all([
      run(['demo', '--port', '0', ...data]),
      run(['audit', ...data]),
    ])) {
      expect(refused).toEqual({ code: 1, output: expect.stringContaining('Stop that server first') });
    }
    expect(await first.stop()).toBe(0);
    expect(await run(['serve', ...data], outside.env)).toEqual({
      code: 1,
      output: expect.stringContaining('made by "dodam demo"'),
    });

    const again = clientOf(await start(['demo', '--empty', ...data]), member.accessToken);
    expect((await again.ok.get('/me/addresses')).items).toHaveLength(1);
    expect((await again.get(document)).status).toBe(200);
  });

  test('loses nothing when killed between the charge and its record, and is refused by the demo', async () => {
    const env = { ...outside.env, DODAM_DATA: newFolder() };
    await run(['admin', 'add', 'owner@example.com'], env);
    const first = await start(['serve'], env);
    const owner = await signIn(first, 'owner@example.com', outside.mail.codeFor);
    const product = await owner.ok.post('/admin/products', PRODUCT);
    const pay = (client, { id }) => client.ok.post(`/orders/${id}/pay`, { paymentMethod: CARDS.good });
    await pay(owner, await orderOne(owner, product));
    const order = await orderOne(owner, product);
    outside.bridge.mischief = async (operation, act) => {
      if (operation === 'charge') await first.stop('SIGKILL');
      return act();
    };
    await expect(pay(owner, order)).rejects.toThrow('fetch failed');
    await first.stop('SIGKILL');
    outside.bridge.mischief = undefined;
    expect(await run(['demo', '--port', '0'], env)).toEqual({
      code: 1,
      output: expect.stringContaining('belongs to "dodam serve"'),
    });

    const again = clientOf(await start(['serve'], env), owner.accessToken);
    await pay(again, order);
    expect((await again.ok.get('/orders')).items.map(({ status }) => status)).toEqual(['paid', 'paid']);
    expect(outside.bridge.balance()).toBe(56_000);
    expect((await again.ok.get(`/products/${product.id}`)).stock).toBe(18);
    expect(await again.ok.get('/admin/audit')).toEqual({ problems: [] });
  });

  test('syncs every commit to disk', async () => {
    const db = await openDatabase({ folder: newFolder() });
    const sync = vi.spyOn(fs, 'fsyncSync');
    for (const value of ['a', 'b', 'c']) {
      sync.mockClear();
      await writeFact(db, 'test', value);
      expect(sync).toHaveBeenCalled();
    }
    sync.mockRestore();
    await db.driver.close();
  });
});
