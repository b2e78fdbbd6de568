import type { Db } from '../core/database/db';
import { CommandError } from '../core/errors';
import { newKey, type Keyring } from '../libs/cipher';
import { claimDatabase } from '../services/account/installation';
import { missingKeys, rotateKeys } from '../services/installation/keys';
import { bucketSettings, keySettings, readEnvironment } from './environment';
import { assertInstalled, openFiles, withDatabase, type StorageOptions } from './storage';

export const printNewKey = () => console.log(newKey().secret);

/** Running without a key would lock people out of their own records, or lift suspensions. */
export async function assertKeys(db: Db, keyring: Keyring): Promise<void> {
  const problems = (await missingKeys(db, keyring)).map(({ id, use }) =>
    use === 'encrypts'
      ? `This database has data encrypted with the key ${id}, which is not in DODAM_KEYS.`
      : `This database recognises suspended contacts by the key ${id}. Keep it in DODAM_RETIRED_KEYS.`,
  );
  if (problems.length > 0) throw new CommandError(problems.join('\n'));
}

export async function rotate(options: StorageOptions): Promise<void> {
  const { keyring, bucket } = readEnvironment(process.env, (settings) => ({
    keyring: keySettings(settings),
    bucket: bucketSettings(settings),
  }));
  assertInstalled(options);
  const { values, files, hashesRemain } = await withDatabase(options, async (db) => {
    await claimDatabase(db, 'production');
    await assertKeys(db, keyring);
    return rotateKeys(db, await openFiles(options, bucket), keyring);
  });
  console.log(`Encrypted ${values} values and ${files} files again, with the key ${keyring[0].id}.`);
  console.log('Sign-ins last while their key is in DODAM_KEYS, and move to the first key as they are used.');
  if (hashesRemain) console.log('When you take an older key out, move it to DODAM_RETIRED_KEYS.');
}
