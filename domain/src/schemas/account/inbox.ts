import { z } from 'zod';
import { id, instant } from '../common';

/** Each kind has its own switch in the notification settings. */
export const noticeKinds = ['booking', 'message', 'order', 'comment', 'deal', 'stock', 'account'] as const;
export type NoticeKind = (typeof noticeKinds)[number];

export const inboxEntry = z.object({
  id: z.string(),
  kind: z.enum(noticeKinds),
  title: z.string(),
  body: z.string(),
  link: z.string().nullable().describe('A path in the app, such as /orders/{id}'),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type InboxEntry = z.input<typeof inboxEntry>;

export const unreadCount = z.object({ unread: z.number() });

export const markReadInput = z.object({
  ids: z.array(id).max(100).optional().describe('All, when left out'),
});

export const deviceInput = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,1024}$/),
  platform: z.enum(['ios', 'android', 'web']),
});
