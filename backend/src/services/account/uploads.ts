import { notOwnUpload } from '@dodam/domain/refusals/account';
import { found, notFound, operatorsOnly } from '@dodam/domain/refusals/common';
import {
  FULL_WIDTH,
  PICTURE_WIDTHS,
  pictureWidthFor,
  purposeRules,
  type UploadPurpose,
} from '@dodam/domain/rules/account/uploads';
import { DAY, plus } from '@dodam/domain/rules/time';
import { id as idSchema } from '@dodam/domain/schemas/common';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { loggable } from '../../core/errors';
import { newId } from '../../core/ids';
import { acceptFile, toWebp, WEBP } from '../../libs/images';
import type { Upload } from '../../models/account/uploads';
import * as repository from '../../repository/account/uploads';
import { logOperator } from './operatorLog';

// Long enough for a form that was left half-way to be finished.
const UNUSED_LIFETIME = 7 * DAY;

const urlOf = ({ id, purpose }: Upload) => `/${purposeRules[purpose].public ? 'pictures' : 'files'}/${id}`;
const idsIn = (urls: readonly string[]) =>
  urls.flatMap((url) => idSchema.safeParse(url.split('/').at(-1)).data ?? []);
const keyOf = (id: string, width = FULL_WIDTH) => (width === FULL_WIDTH ? id : `${id}.${width}`);

export async function storeUpload(ctx: Context, actor: Actor, purpose: UploadPurpose, sent: Buffer) {
  const rule = purposeRules[purpose];
  if (rule.public && actor.role !== 'admin') throw operatorsOnly();
  const { bytes, type } = await acceptFile(sent, rule.document ?? false);
  const upload = {
    id: newId(),
    ownerId: actor.id,
    purpose,
    contentType: type,
    recordId: null,
    createdAt: ctx.clock.now(),
  };
  // The row comes first, so that no bytes are ever stored that the purge does not know of.
  await ctx.db.commit(repository.insertUpload(upload));
  await ctx.ports.files.put(upload.id, rule.encrypted ? ctx.cipher.encrypt(bytes) : bytes);
  return { url: urlOf(upload) };
}

/**
 * Makes `urls` the record's files of this purpose. Each must be the caller's own unused upload, or the record's
 * already. Those that the record no longer lists are let go.
 */
export async function attachUploads(
  ctx: Context,
  actor: Actor,
  urls: readonly string[],
  record: { purpose: UploadPurpose; recordId: string; field: string },
): Promise<Writes> {
  const { purpose, recordId } = record;
  const uploads = urls.length > 0 ? await repository.findUploads(ctx.db, idsIn(urls)) : [];
  const isFree = (upload: Upload) => upload.ownerId === actor.id && upload.recordId === null;
  // Many products may show one picture, which then belongs to none of them.
  const shared = purposeRules[purpose].public;
  const isUsable = (upload: Upload) =>
    upload.purpose === purpose &&
    (isFree(upload) || (shared ? upload.recordId !== null : upload.recordId === recordId));
  if (!urls.every((url) => uploads.some((upload) => urlOf(upload) === url && isUsable(upload)))) {
    throw notOwnUpload(record.field);
  }
  const fresh = uploads.filter(isFree).map(({ id }) => id);
  return [
    fresh.length > 0 && repository.linkUploads(ctx.db, fresh, recordId),
    !shared &&
      repository.unlinkUploads(
        ctx.db,
        record,
        uploads.map(({ id }) => id),
      ),
  ];
}

async function removeUnused(ctx: Context, ids: string[]): Promise<void> {
  for (const id of ids) {
    await ctx.db.transaction(async () => {
      if (!(await repository.deleteUnusedUpload(ctx.db, id))) return;
      await Promise.all(PICTURE_WIDTHS.map((width) => ctx.ports.files.remove(keyOf(id, width))));
    });
  }
}

/** Erases these files once the commit is durable. Takes URLs or ids. */
export function eraseUploads(ctx: Context, urls: readonly string[]): Writes {
  const ids = idsIn(urls);
  const after = () =>
    removeUnused(ctx, ids).catch((error) =>
      ctx.log.warn({ error: loggable(error) }, 'Files are left to the purge'),
    );
  return ids.length > 0 && { ...repository.condemnUploads(ctx.db, ids), after };
}

export async function purgeUploads(ctx: Context): Promise<number> {
  const unused = await repository.unusedUploads(ctx.db, plus(ctx.clock.now(), -UNUSED_LIFETIME), 100);
  await removeUnused(
    ctx,
    unused.map(({ id }) => id),
  );
  return unused.length;
}

/** A narrower picture is made when first asked for, and kept unless it is secret. */
async function readBytes({ ports: { files }, cipher }: Context, upload: Upload, wanted = FULL_WIDTH) {
  const width = upload.contentType === WEBP ? pictureWidthFor(wanted) : FULL_WIDTH;
  const { encrypted } = purposeRules[upload.purpose];
  let bytes = encrypted ? undefined : await files.get(keyOf(upload.id, width));
  if (!bytes) {
    const stored = found(await files.get(upload.id));
    bytes = encrypted ? cipher.decrypt(stored) : stored;
    if (width < FULL_WIDTH) bytes = await toWebp(bytes, width);
    if (!encrypted) await files.put(keyOf(upload.id, width), bytes);
  }
  return { bytes, type: upload.contentType };
}

export async function readPicture(ctx: Context, id: string, width?: number) {
  const upload = found(await repository.findUpload(ctx.db, id));
  if (!purposeRules[upload.purpose].public) throw notFound();
  return readBytes(ctx, upload, width);
}

export async function readFile(ctx: Context, actor: Actor, id: string, width?: number) {
  const upload = found(await repository.findUpload(ctx.db, id));
  if (upload.ownerId !== actor.id) {
    const mayView = ctx.hooks.map((area) => area.mayViewFile?.[upload.purpose]).find(Boolean);
    if (!upload.recordId || !(await mayView?.(ctx, actor, upload))) throw notFound();
    if (actor.role === 'admin' && purposeRules[upload.purpose].encrypted) {
      await logOperator(ctx, actor, `view ${upload.purpose}`, upload.ownerId);
    }
  }
  return readBytes(ctx, upload, width);
}
