import { moneyJobs } from '../batch/money';
import { moneyInvariants } from '../repository/money/invariants';
import { paymentRoutes } from '../routes/money/payments';
import type { Area } from './area';

export const money: Area = { routes: paymentRoutes, jobs: moneyJobs, invariants: moneyInvariants };
