import { notFound } from '@dodam/domain/refusals/common';
import { shorten } from '@dodam/domain/rules/text';
import type { PageQuery } from '@dodam/domain/schemas/common';
import { inGoodStanding } from '../../core/access';
import type { Reportable } from '../../core/context';
import { newId } from '../../core/ids';
import { mapPage } from '../../core/paging';
import * as repository from '../../repository/community/comments';
import type { ShownPost } from '../../repository/community/posts';
import { signed } from '../../serializer/community/posts';
import { notify, type Notice } from '../account/inbox';
import { own, shownPost, type Reader } from './posts';

export async function commentsOn(reader: Reader, postId: string, query: PageQuery) {
  const { ctx, actor, language } = reader;
  await shownPost(reader, postId);
  return mapPage(await repository.pageComments(ctx.db, actor.id, postId, query), (row) =>
    signed(row, language),
  );
}

/** It quotes neither the comment nor its writer, so nothing of theirs outlives a removal or their account. */
function commentNotice(post: ShownPost): Notice {
  const title = shorten(post.title, 40);
  return {
    userId: post.authorId,
    kind: 'comment',
    title: { en: 'New comment on your post', ko: '내 글에 새 댓글이 달렸어요' },
    body: { en: title, ko: title },
    link: `/posts/${post.id}`,
  };
}

export async function writeComment(writer: Reader, postId: string, body: string) {
  const { ctx, actor } = writer;
  const post = await shownPost(writer, postId);
  const author = inGoodStanding(actor);
  const row = {
    id: newId(),
    postId,
    authorId: actor.id,
    body,
    hidden: false,
    createdAt: ctx.clock.now(),
    editedAt: null,
  };
  const tellsAuthor = post.authorId !== actor.id && !post.author.deletedAt;
  await ctx.db.commit(repository.insertComment(row), tellsAuthor && notify(ctx, [commentNotice(post)]));
  return { ...row, author };
}

export async function rewriteComment(writer: Reader, id: string, body: string) {
  const { ctx, actor } = writer;
  const comment = own(actor, await repository.findComment(ctx.db, id));
  if (comment.hidden) throw notFound();
  await shownPost(writer, comment.postId);
  inGoodStanding(actor);
  const changes = { body, editedAt: ctx.clock.now() };
  await ctx.db.commit(repository.changeComment({ id, hidden: false }, changes));
  return { ...comment, ...changes };
}

export async function eraseComment({ ctx, actor }: Reader, id: string): Promise<void> {
  own(actor, await repository.findComment(ctx.db, id));
  await ctx.db.commit(repository.deleteComment(ctx.db, id));
}

export const reportedComment: Reportable = async (ctx, ids) =>
  (await repository.findComments(ctx.db, ids)).map((comment) => ({
    ...comment,
    text: comment.body,
    images: [],
    link: `/posts/${comment.postId}`,
    setHidden: (hidden) => repository.changeComment({ id: comment.id }, { hidden }),
  }));
