import { MINUTE, SECOND } from '@dodam/domain/rules/time';
import { purgeCodes } from '../services/account/codes';
import { purgeKeys } from '../services/account/idempotency';
import { tidyEmbedded } from '../services/account/installation';
import { sendOutbox } from '../services/account/push';
import { purgeSessions } from '../services/account/sessions';
import { purgeUploads } from '../services/account/uploads';
import type { Job } from './jobs';

export const accountJobs: Job[] = [
  { name: 'send the outbox', every: SECOND, run: sendOutbox },
  { name: 'purge sign-in codes', every: 10 * MINUTE, run: purgeCodes },
  { name: 'purge idempotency keys', every: 10 * MINUTE, run: purgeKeys },
  { name: 'purge ended sign-ins', every: 10 * MINUTE, run: purgeSessions },
  { name: 'purge unused uploads', every: 10 * MINUTE, run: purgeUploads },
  { name: 'tidy the embedded database', every: 5 * MINUTE, run: tidyEmbedded, upkeep: true },
];
