import { accountJobs } from '../batch/account';
import { authRoutes } from '../routes/account/auth';
import { fileRoutes } from '../routes/account/files';
import { householdRoutes } from '../routes/account/household';
import { inboxRoutes } from '../routes/account/inbox';
import { profileRoutes } from '../routes/account/profile';
import { reportRoutes } from '../routes/account/reports';
import type { Area } from './area';

export const account: Area = {
  routes: [
    ...authRoutes,
    ...profileRoutes,
    ...householdRoutes,
    ...inboxRoutes,
    ...fileRoutes,
    ...reportRoutes,
  ],
  jobs: accountJobs,
};
