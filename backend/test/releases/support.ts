import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { packagePath } from '../../src/core/paths';
import { keyFrom } from '../../src/libs/cipher';
import { newFolder } from '../production/support/commands';

export const BACKUPS = packagePath('backend/test/releases');
export const [PARENT, CAREGIVER] = ['parent@example.com', 'caregiver@example.com'];
export const ALLERGY = 'Hives after egg';
export const CERTIFICATE = '%PDF-1.4 childcare certificate';

/** A data folder with the key that every release's backup is made under. */
export function folderWithKey(): string {
  const folder = newFolder();
  writeFileSync(
    join(folder, 'keys.json'),
    JSON.stringify([keyFrom('the key of the test backups, and no secret')]),
  );
  return folder;
}
