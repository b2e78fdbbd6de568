import { readFile } from 'node:fs/promises';
import { parseContact } from '@dodam/domain/rules/account/contacts';
import { invariants } from '../areas/all';
import { systemClock } from '../core/clock';
import { CommandError } from '../core/errors';
import { readBoundaries } from '../libs/boundaries';
import { seedNeighborhoods } from '../seeder/starter';
import { importNeighborhoods } from '../services/account/neighborhoods';
import { makeOperator } from '../services/account/profile';
import { audit } from '../services/audit';
import { assertInstalled, withDatabase, type StorageOptions } from './storage';

export async function addOperator(typed: string, options: StorageOptions): Promise<void> {
  const contact = parseContact(typed);
  if (!contact) throw new CommandError('Give a Korean mobile number or an e-mail address.');
  await withDatabase(options, (db) => makeOperator(db, contact.value, systemClock.now()));
  console.log(`${contact.value} is an operator.`);
}

export async function importBoundaries(file: string, options: StorageOptions): Promise<void> {
  const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    throw new CommandError(`Cannot read ${file} (${error.code}).`);
  });
  const units = readBoundaries(bytes);
  const { added, updated, retired } = await withDatabase(options, async (db) => {
    // First, or a later first start would put the starter list over what was imported.
    await seedNeighborhoods(db);
    return importNeighborhoods(db, units);
  });
  console.log(`${units.length} neighborhoods: ${added} added, ${updated} updated, ${retired} retired.`);
}

export async function runAudit(options: StorageOptions): Promise<void> {
  assertInstalled(options);
  const problems = await withDatabase(options, (db) => audit(db, invariants));
  if (problems.length > 0) throw new CommandError(problems.join('\n'));
  console.log(`All ${invariants.length} invariants hold.`);
}
