import * as api from '@dodam/domain/endpoints/shop/interests';
import * as reviews from '@dodam/domain/endpoints/shop/reviews';
import * as interests from '../../services/shop/interests';
import { eraseReview, reviewsOf, writeReview } from '../../services/shop/reviews';
import { route } from '../route';

export const interestRoutes = [
  route(api.getProductStanding, ({ ctx, actor, params }) => interests.standingOn(ctx, actor, params.id)),
  route(api.listSavedProducts, ({ ctx, actor, query }) => interests.mySaved(ctx, actor, query)),
  route(api.saveProduct, ({ ctx, actor, params }) => interests.keepProduct(ctx, actor, params.id)),
  route(api.unsaveProduct, ({ ctx, actor, params }) => interests.forgetProduct(ctx, actor, params.id)),
  route(api.addRestockAlert, ({ ctx, actor, params, query }) =>
    interests.awaitRestock(ctx, actor, params.id, query.optionId),
  ),
  route(api.removeRestockAlert, ({ ctx, actor, params, query }) =>
    interests.stopAwaiting(ctx, actor, params.id, query.optionId),
  ),
  route(api.listDealReminders, ({ ctx, actor }) => interests.myReminders(ctx, actor)),
  route(api.addDealReminder, ({ ctx, actor, params }) => interests.remindMe(ctx, actor, params.id)),
  route(api.removeDealReminder, ({ ctx, actor, params }) => interests.stopReminding(ctx, actor, params.id)),

  route(reviews.listProductReviews, ({ ctx, actor, params, query }) =>
    reviewsOf(ctx, actor, params.id, query),
  ),
  route(reviews.saveProductReview, ({ ctx, actor, params, body }) =>
    writeReview(ctx, actor, params.id, body),
  ),
  route(reviews.removeProductReview, ({ ctx, actor, params }) => eraseReview(ctx, actor, params.id)),
];
