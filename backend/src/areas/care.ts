import { careJobs } from '../batch/care';
import { careInvariants } from '../repository/care/invariants';
import { bookingRoutes } from '../routes/care/bookings';
import { caregiverRoutes } from '../routes/care/caregivers';
import { careOperatorRoutes } from '../routes/care/operator';
import { sessionRoutes } from '../routes/care/sessions';
import { bookingChargeEnded } from '../services/care/acceptance';
import { mayViewDocument, mayViewPhoto } from '../services/care/applications';
import { mayViewLogPhoto } from '../services/care/careLog';
import { careCardChanged, removingChild } from '../services/care/careSheets';
import { reportedCareReview } from '../services/care/reportedReviews';
import type { Area } from './area';

export const care: Area = {
  routes: [...caregiverRoutes, ...bookingRoutes, ...sessionRoutes, ...careOperatorRoutes],
  jobs: careJobs,
  invariants: careInvariants,
  hooks: {
    chargeEnded: { booking: bookingChargeEnded },
    mayViewFile: {
      id_document: mayViewDocument,
      certificate: mayViewDocument,
      profile: mayViewPhoto,
      care_log: mayViewLogPhoto,
    },
    reportable: { review: reportedCareReview },
    careCardChanged,
    removingChild,
  },
};
