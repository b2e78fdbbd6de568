import { readFile } from 'node:fs/promises';
import type { Context } from '../core/context';
import { packagePath } from '../core/paths';
import type { Boundary } from '../libs/boundaries';
import type { Db } from '../core/database/db';
import { readFact, writeFact } from '../repository/account/installation';
import { importNeighborhoods } from '../services/account/neighborhoods';
import { changeProfile, makeOperator } from '../services/account/profile';

export const OPERATOR_CONTACT = 'admin@example.com';
export const MANGWON_1 = '1144069000';

/** Runs a step unless this database has had it. One that was interrupted runs again. */
export async function once(db: Db, name: string, step: () => Promise<unknown>): Promise<void> {
  if (await readFact(db, `seeded ${name}`)) return;
  await step();
  await writeFact(db, `seeded ${name}`, 'yes');
}

/** Seoul's Mapo-gu and Gangnam-gu, so that sign-up works before any import. */
export const seedNeighborhoods = (db: Db) =>
  once(db, 'neighborhoods', async () => {
    const file = await readFile(packagePath('backend/assets/starter-neighborhoods.json'), 'utf8');
    const { neighborhoods } = JSON.parse(file) as {
      neighborhoods: Omit<Boundary, 'romanized' | 'contains'>[];
    };
    await importNeighborhoods(
      db,
      neighborhoods.map((unit) => ({ ...unit, romanized: false, contains: () => false })),
    );
  });

/** All that an empty demo has. */
export async function seedStarter(ctx: Context): Promise<void> {
  await seedNeighborhoods(ctx.db);
  await once(ctx.db, 'operator', async () => {
    const id = await makeOperator(ctx.db, OPERATOR_CONTACT, ctx.clock.now());
    await changeProfile(ctx, id, {
      nickname: 'Dodam',
      stage: 'child',
      neighborhoodId: MANGWON_1,
      acceptTerms: true,
    });
  });
}
