import { FORMAT_TAGS, UNREAD_TAGS } from '@dodam/domain/rules/community/richText';
import sanitize from 'sanitize-html';

/** Keeps formatting and web links. Scripts, handlers, styles and images are dropped. */
export const cleanHtml = (html: string): string =>
  sanitize(html, {
    allowedTags: FORMAT_TAGS,
    nonTextTags: UNREAD_TAGS,
    allowedAttributes: { a: ['href'] },
    allowedSchemes: ['http', 'https'],
    allowProtocolRelative: false,
    // Pasted blocks that the app cannot draw still end their lines.
    transformTags: { pre: 'p', tr: 'p', dt: 'p', dd: 'p' },
  });
