import { z } from 'zod';
import { MAX_REASON, reportStatuses } from '../../rules/account/reports';
import { report } from '../account/reports';
import { instant, pageQuery, text } from '../common';

export const deskSummary = z.object({
  waiting: z.object({
    ordersToShip: z.number(),
    returns: z.number(),
    failedRefunds: z.number(),
    failedPayouts: z.number(),
    applications: z.number(),
    problems: z.number(),
    reports: z.number().describe('Texts and members with an open report'),
  }),
  today: z
    .object({
      goods: z.number(),
      orders: z.number(),
      care: z.number(),
      bookings: z.number(),
      refunds: z.number(),
    })
    .describe('Won charged and number of charges since midnight in Korea, and won refunded, from the ledger'),
});
export type DeskSummary = z.input<typeof deskSummary>;

export const memberStanding = z.object({
  userId: z.string(),
  nickname: z.string(),
  suspendedAt: instant.nullable(),
});

export const suspensionInput = z.object({ reason: text(MAX_REASON).describe('The member is told this') });

export const reportQueueQuery = pageQuery.extend({ status: z.enum(reportStatuses).default('open') });
export type ReportQueueQuery = z.output<typeof reportQueueQuery>;

export const queuedReport = report.extend({
  reporterNickname: z.string(),
  author: memberStanding
    .nullable()
    .describe('Who wrote it, or the reported member. Null for a former member'),
  content: z
    .object({
      title: z.string().optional(),
      text: z.string(),
      images: z.array(z.string()),
      hidden: z.boolean(),
    })
    .nullable()
    .describe('Null for a member, and for a text that its author has deleted'),
});
export type QueuedReport = z.input<typeof queuedReport>;

export const logQuery = pageQuery.extend({ kind: z.enum(['changes', 'views']).optional() });
export type LogQuery = z.output<typeof logQuery>;

export const logEntry = z.object({
  id: z.string(),
  operatorId: z.string(),
  operatorContact: z.string().nullable(),
  action: z
    .string()
    .describe('A call such as `POST /admin/orders/{id}/ship`, or a view such as `view id_document`'),
  targetId: z.string().nullable(),
  targetNickname: z.string().nullable().describe('When the target is a member'),
  createdAt: instant,
});
export type LogEntry = z.input<typeof logEntry>;
