import { familyJobs } from '../batch/family';
import { familyRoutes } from '../routes/family/me';
import type { Area } from './area';

export const family: Area = { routes: familyRoutes, jobs: familyJobs };
