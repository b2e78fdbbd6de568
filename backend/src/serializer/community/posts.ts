import { FORMER_MEMBER } from '@dodam/domain/rules/account/members';
import type { Language } from '@dodam/domain/rules/language';
import { shorten } from '@dodam/domain/rules/text';
import { extend } from '../../core/extend';
import type { Author, ShownPost } from '../../repository/community/posts';

const EXCERPT_LENGTH = 120;

/** Nothing links a former member's posts and comments to one another. */
export const signed = <Row extends { authorId: string; author: Author }>(row: Row, language: Language) =>
  row.author.deletedAt
    ? { ...row, authorId: null, author: { nickname: FORMER_MEMBER[language], stage: null } }
    : row;

export const postAnswer = (post: ShownPost, language: Language) =>
  extend(signed(post, language), { excerpt: shorten(post.bodyText, EXCERPT_LENGTH) });
