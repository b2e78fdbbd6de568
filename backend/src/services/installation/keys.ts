import { purposeRules, uploadPurposes } from '@dodam/domain/rules/account/uploads';
import type { Db } from '../../core/database/db';
import { createCipher, keyIdOf, type Keyring } from '../../libs/cipher';
import type { FileStore } from '../../libs/files/port';
import {
  hasLastingHashes,
  holdUpload,
  keyUses,
  noteKeyUse,
  uploadsAfter,
} from '../../repository/installation/keys';
import { replaceSealed, sealedByOthers, sealedColumns } from '../../repository/installation/tables';

/** The keys that this database needs and the keyring cannot supply. */
export const missingKeys = async (db: Db, keyring: Keyring) =>
  (await keyUses(db)).filter(
    ({ id, use }) =>
      use !== 'nothing' && !keyring.some((key) => key.id === id && (use === 'hashes' || !key.retired)),
  );

export const adoptKey = (db: Db, [current]: Keyring) => noteKeyUse(db, current.id, 'encrypts');

async function resealColumns(db: Db, keyring: Keyring): Promise<number> {
  const cipher = createCipher(keyring);
  let count = 0;
  for (const at of await sealedColumns(db)) {
    // A row that is changed meanwhile moves, so the column is done only when a pass finds nothing.
    for (let before = -1; before < count;) {
      before = count;
      for await (const rows of sealedByOthers(db, at, keyring[0].id)) {
        const resealed = rows.map((row) => ({ ...row, resealed: cipher.seal(cipher.open(row.sealed)) }));
        if (rows.length > 0) await replaceSealed(db, at, resealed);
        count += rows.length;
      }
    }
  }
  return count;
}

async function resealFiles(db: Db, files: FileStore, keyring: Keyring): Promise<number> {
  const cipher = createCipher(keyring);
  const purposes = uploadPurposes.filter((purpose) => purposeRules[purpose].encrypted);
  let count = 0;
  let batch: { id: string }[] = [];
  while ((batch = await uploadsAfter(db, purposes, batch.at(-1)?.id)).length > 0) {
    for (const { id } of batch) {
      await db.transaction(async () => {
        const stored = (await holdUpload(db, id)) && (await files.get(id));
        if (!stored || keyIdOf(stored) === keyring[0].id) return;
        await files.put(id, cipher.encrypt(cipher.decrypt(stored)));
        count++;
      });
    }
  }
  return count;
}

/** Encrypts everything with the first key. Safe to interrupt, to repeat, and to run beside the servers. */
export async function rotateKeys(db: Db, files: FileStore, keyring: Keyring) {
  await adoptKey(db, keyring);
  const done = { values: await resealColumns(db, keyring), files: await resealFiles(db, files, keyring) };
  // The contact behind such a hash is erased, so it can never be hashed again with a new key.
  const hashesRemain = await hasLastingHashes(db);
  for (const { id, use } of await keyUses(db)) {
    if (id !== keyring[0].id && use !== 'nothing')
      await noteKeyUse(db, id, hashesRemain ? 'hashes' : 'nothing');
  }
  return { ...done, hashesRemain };
}
