import { z } from 'zod';
import { MAX_REASON, reportStatuses, reportTargets } from '../../rules/account/reports';
import { id, instant, text } from '../common';

export const reportInput = z.object({
  targetType: z.enum(reportTargets).describe('`review` is a review of a caregiver'),
  targetId: id,
  reason: text(MAX_REASON),
});
export type ReportInput = z.output<typeof reportInput>;

export const report = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: z.enum(reportTargets),
  targetId: z.string(),
  reason: z.string(),
  status: z.enum(reportStatuses),
  createdAt: instant,
});
