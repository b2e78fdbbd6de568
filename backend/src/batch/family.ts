import { HOUR } from '@dodam/domain/rules/time';
import { purgeKeptRecords } from '../services/family/deletion';
import type { Job } from './jobs';

export const familyJobs: Job[] = [
  { name: 'purge records past their retention', every: 12 * HOUR, run: purgeKeptRecords },
];
