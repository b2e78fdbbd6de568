import { SECOND } from '@dodam/domain/rules/time';
import { resolveOpenCharges } from '../services/money/charges';
import { sendDueRefunds } from '../services/money/refunds';
import type { Job } from './jobs';

export const moneyJobs: Job[] = [
  { name: 'resolve open charges', every: 5 * SECOND, run: resolveOpenCharges },
  { name: 'send due refunds', every: 10 * SECOND, run: sendDueRefunds },
];
