import type { Job } from '../batch/jobs';
import type { Hooks } from '../core/context';
import type { Invariant } from '../repository/audit';
import type { Route } from '../routes/route';

/** Everything that one part of the product adds to the app. */
export interface Area {
  routes: Route[];
  jobs?: Job[];
  invariants?: Invariant[];
  hooks?: Hooks;
}
