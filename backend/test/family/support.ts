import { addDays, koreanDate, koreanInstant } from '@dodam/domain/rules/time';
import { sql } from 'drizzle-orm';
import type { Member, TestApp } from '../support/app';

export async function approvedCaregiver(app: TestApp) {
  const caregiver = await app.member({ nickname: 'Sunny' });
  await caregiver.ok.post('/caregiver/application', {
    legalName: 'Kim Legalname',
    idDocUrl: await caregiver.upload('id_document'),
    certUrls: [await caregiver.upload('certificate')],
    bio: 'Eight years at a daycare center.',
    hourlyRate: 15_000,
    slots: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '09:00', end: '22:00' })),
    payoutAccount: { bank: 'Shinhan', number: '110123456789', holder: 'Kim Legalname' },
  });
  await (await app.operator()).ok.post(`/admin/caregivers/${caregiver.id}/approve`);
  return caregiver;
}

/** Tomorrow from 18:00 to 21:00. */
export function askForCare(app: TestApp, parent: Member, caregiver: Member, childId: string, fields = {}) {
  const day = addDays(koreanDate(app.clock.now()), 1);
  return parent.ok.post('/bookings', {
    caregiverId: caregiver.id,
    childIds: [childId],
    startAt: koreanInstant(day, '18:00'),
    endAt: koreanInstant(day, '21:00'),
    addressId: parent.addressId,
    paymentMethod: 'test_approve',
    ...fields,
  });
}

/** The tables in which any row holds this text. */
export async function tablesHolding(app: TestApp, text: string): Promise<string[]> {
  const tables = await app.db.rows<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const found: string[] = [];
  for (const { name } of tables) {
    const rows = await app.db.rows(
      sql`select 1 from ${sql.identifier(name)} t where strpos(t::text, ${text}) > 0`,
    );
    if (rows.length > 0) found.push(name);
  }
  return found;
}
