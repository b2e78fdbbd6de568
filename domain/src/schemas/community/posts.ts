import { z } from 'zod';
import {
  MAX_BODY,
  MAX_BODY_HTML,
  MAX_COMMENT,
  MAX_POST_PHOTOS,
  MAX_TITLE,
} from '../../rules/community/posts';
import { lengthOf, readLines } from '../../rules/community/richText';
import type { Localized } from '../../rules/language';
import { cleanText } from '../../rules/text';
import { stage } from '../account/users';
import { fileUrl, instant, optionalText, pageQuery, text } from '../common';
import { atMostCharacters, REQUIRED, says } from '../issues';

const TOO_MUCH_MARKUP = {
  en: 'This has too much formatting. Paste it as plain text.',
  ko: '서식이 너무 많아요. 서식 없이 붙여 넣어 주세요.',
};

export function bodyFault(html: string): Localized | undefined {
  const lines = html.length <= MAX_BODY_HTML ? readLines(html) : undefined;
  if (!lines) return TOO_MUCH_MARKUP;
  const length = lengthOf(lines);
  if (length === 0) return REQUIRED;
  return length > MAX_BODY ? atMostCharacters(MAX_BODY) : undefined;
}

const bodyHtml = z
  .string()
  .overwrite(cleanText)
  .superRefine((html, context) => {
    const fault = bodyFault(html);
    if (fault) context.addIssue({ code: 'custom', ...says(fault) });
  })
  .describe(`1 to ${MAX_BODY} characters, not counting markup`);

const images = z
  .array(fileUrl)
  .max(MAX_POST_PHOTOS)
  .overwrite((urls) => [...new Set(urls)]);

export const postInput = z.object({
  title: text(MAX_TITLE),
  bodyHtml,
  images: images.default([]),
  stageTag: stage,
});
export type PostInput = z.output<typeof postInput>;

export const postChanges = postInput.extend({ images }).partial();

export const feedScopes = ['neighborhood', 'all'] as const;
export type FeedScope = (typeof feedScopes)[number];

export const feedQuery = pageQuery.extend({
  scope: z.enum(feedScopes).default('neighborhood'),
  stage: stage.optional(),
  q: optionalText(50).optional().describe('Words that must all be in the title or the body, taken literally'),
});
export type FeedQuery = z.output<typeof feedQuery>;

const written = {
  id: z.string(),
  authorId: z.string().nullable().describe('Null for a former member'),
  author: z.object({ nickname: z.string(), stage: stage.nullable() }),
  hidden: z.boolean(),
  createdAt: instant,
  editedAt: instant.nullable(),
};

export const post = z.object({
  ...written,
  neighborhoodId: z.string(),
  neighborhood: z.object({ name: z.string(), nameEn: z.string() }),
  stageTag: stage,
  title: z.string(),
  bodyHtml: z.string(),
  excerpt: z.string().describe('The start of the body, as plain text'),
  images: z.array(z.string()),
  likeCount: z.number(),
  commentCount: z.number(),
  liked: z.boolean(),
});
export type Post = z.input<typeof post>;

export const commentInput = z.object({ body: text(MAX_COMMENT) });

export const comment = z.object({ ...written, postId: z.string(), body: z.string() });
export type PostComment = z.input<typeof comment>;
