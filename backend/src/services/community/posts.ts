import { found, invalidInput, notFound } from '@dodam/domain/refusals/common';
import { plainText } from '@dodam/domain/rules/community/richText';
import type { Language } from '@dodam/domain/rules/language';
import { bodyFault, type FeedQuery, type PostInput } from '@dodam/domain/schemas/community/posts';
import { inGoodStanding, type Actor } from '../../core/access';
import type { Context, Reportable } from '../../core/context';
import { newId } from '../../core/ids';
import { mapPage } from '../../core/paging';
import { cleanHtml } from '../../libs/postHtml';
import type { Upload } from '../../models/account/uploads';
import * as repository from '../../repository/community/posts';
import { postAnswer } from '../../serializer/community/posts';
import { attachUploads, eraseUploads } from '../account/uploads';

/** Who is reading, and in which language a former member is named. */
export interface Reader {
  ctx: Context;
  actor: Actor;
  language: Language;
}

export async function feed({ ctx, actor, language }: Reader, query: FeedQuery) {
  const neighborhoodId = query.scope === 'all' ? undefined : actor.neighborhoodId;
  if (neighborhoodId === null) return { items: [], nextCursor: null };
  const page = await repository.pagePosts(ctx.db, actor.id, { ...query, neighborhoodId });
  return mapPage(page, (post) => postAnswer(post, language));
}

export const shownPost = async ({ ctx, actor }: Reader, id: string) =>
  found(await repository.findShownPost(ctx.db, actor.id, id));

export const readPost = async (reader: Reader, id: string) =>
  postAnswer(await shownPost(reader, id), reader.language);

/** Someone else's post or comment answers as a missing one does. */
export function own<Row extends { authorId: string }>(actor: Actor, row: Row | undefined): Row {
  if (row?.authorId !== actor.id) throw notFound();
  return row;
}

function cleanBody(sent: string) {
  const bodyHtml = cleanHtml(sent);
  // What is stored is held to the same limits as what was sent.
  const fault = bodyFault(bodyHtml);
  if (fault) throw invalidInput(fault, 'bodyHtml');
  return { bodyHtml, bodyText: plainText(bodyHtml) };
}

const attachPhotos = ({ ctx, actor }: Reader, recordId: string, urls: string[]) =>
  attachUploads(ctx, actor, urls, { purpose: 'post', recordId, field: 'images' });

export async function writePost(writer: Reader, input: PostInput) {
  const { ctx, actor } = writer;
  const { neighborhoodId } = inGoodStanding(actor);
  const id = newId();
  const row = { ...input, ...cleanBody(input.bodyHtml), id, authorId: actor.id, neighborhoodId };
  await ctx.db.commit(
    repository.insertPost({ ...row, createdAt: ctx.clock.now() }),
    await attachPhotos(writer, id, input.images),
  );
  return readPost(writer, id);
}

export async function rewritePost(writer: Reader, id: string, changes: Partial<PostInput>) {
  const { ctx, actor } = writer;
  const { editedAt } = own(actor, await shownPost(writer, id));
  inGoodStanding(actor);
  const body = changes.bodyHtml === undefined ? {} : cleanBody(changes.bodyHtml);
  await ctx.db.commit(
    repository.changePost(
      { id, hidden: false, editedAt },
      { ...changes, ...body, editedAt: ctx.clock.now() },
    ),
    changes.images && (await attachPhotos(writer, id, changes.images)),
  );
  return readPost(writer, id);
}

export async function erasePost({ ctx, actor }: Reader, id: string): Promise<void> {
  const { images } = own(actor, await repository.findPost(ctx.db, id));
  await ctx.db.commit(repository.deletePost(ctx.db, id), eraseUploads(ctx, images));
}

export async function setLike(reader: Reader, id: string, liked: boolean) {
  const { ctx, actor } = reader;
  await shownPost(reader, id);
  await ctx.db.commit(
    liked ? repository.insertLike(id, actor.id) : repository.deleteLike(ctx.db, id, actor.id),
  );
  return readPost(reader, id);
}

export const mayViewPostPhoto = async (ctx: Context, actor: Actor, { recordId }: Upload): Promise<boolean> =>
  actor.role === 'admin' ||
  (recordId !== null && (await repository.findShownPost(ctx.db, actor.id, recordId)) !== undefined);

export const reportedPost: Reportable = async (ctx, ids) =>
  (await repository.findPosts(ctx.db, ids)).map((post) => ({
    ...post,
    text: post.bodyText,
    link: `/posts/${post.id}`,
    setHidden: (hidden) => repository.changePost({ id: post.id }, { hidden }),
  }));
