import { MINUTE, SECOND } from '@dodam/domain/rules/time';
import { assumeDeliveries, releaseLapsedHolds } from '../services/shop/fulfilment';
import { sendDealReminders, sendRestockAlerts } from '../services/shop/interests';
import type { Job } from './jobs';

export const shopJobs: Job[] = [
  { name: 'release lapsed holds', every: 2 * SECOND, run: releaseLapsedHolds },
  { name: 'assume deliveries', every: MINUTE, run: assumeDeliveries },
  { name: 'send deal reminders', every: 5 * SECOND, run: sendDealReminders },
  { name: 'send restock alerts', every: 15 * SECOND, run: sendRestockAlerts },
];
