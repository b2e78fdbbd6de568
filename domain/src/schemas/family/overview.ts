import { z } from 'zod';
import { activeStatuses } from '../../rules/care/bookingMoves';
import { noticeKinds } from '../account/inbox';
import { instant } from '../common';

const nextBooking = z.object({
  id: z.string(),
  side: z.enum(['parent', 'caregiver']),
  nickname: z.string().describe("The other side's"),
  status: z.enum([...activeStatuses, 'completed']).describe('Completed while it waits for my review'),
  startAt: instant,
  endAt: instant,
  unreadMessages: z.number(),
});

const openOrder = z.object({
  id: z.string(),
  status: z.enum(['pending_payment', 'paid', 'shipped']),
  title: z.string().describe('Of its first line'),
  titleEn: z.string().nullable(),
  lineCount: z.number(),
});

export const comingUp = z.object({ bookings: z.array(nextBooking), orders: z.array(openOrder) });
export type ComingUp = z.input<typeof comingUp>;

export const noticeSettings = z.object({
  muted: z.array(z.enum(noticeKinds)).max(noticeKinds.length).describe('Kept in the inbox, and not pushed'),
  marketing: z.boolean(),
});
export type NoticeSettings = z.input<typeof noticeSettings>;

export const deletionBlocker = z.object({
  kind: z.enum(['order', 'return', 'booking', 'problem', 'refund', 'earnings']),
  link: z.string().describe('A path in the app'),
});
export type DeletionBlocker = z.input<typeof deletionBlocker>;
