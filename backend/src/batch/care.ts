import { MINUTE, SECOND } from '@dodam/domain/rules/time';
import { closePayoutWeek, sendDuePayouts } from '../services/care/payouts';
import { wakeBookings } from '../services/care/timers';
import type { Job } from './jobs';

export const careJobs: Job[] = [
  { name: 'move due bookings on', every: 2 * SECOND, run: wakeBookings },
  { name: 'close the payout week', every: MINUTE, run: closePayoutWeek },
  { name: 'send due payouts', every: 10 * SECOND, run: sendDuePayouts },
];
