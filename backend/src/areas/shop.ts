import { shopJobs } from '../batch/shop';
import { shopInvariants } from '../repository/shop/invariants';
import { buyingRoutes } from '../routes/shop/buying';
import { catalogRoutes } from '../routes/shop/catalog';
import { interestRoutes } from '../routes/shop/interests';
import { shopOperatorRoutes } from '../routes/shop/operator';
import { orderChargeEnded } from '../services/shop/payment';
import { mayViewReviewPhoto, reportedProductReview } from '../services/shop/reviews';
import type { Area } from './area';

export const shop: Area = {
  routes: [...catalogRoutes, ...buyingRoutes, ...interestRoutes, ...shopOperatorRoutes],
  jobs: shopJobs,
  invariants: shopInvariants,
  hooks: {
    chargeEnded: { order: orderChargeEnded },
    mayViewFile: { product_review: mayViewReviewPhoto, return: async (_, actor) => actor.role === 'admin' },
    reportable: { product_review: reportedProductReview },
  },
};
