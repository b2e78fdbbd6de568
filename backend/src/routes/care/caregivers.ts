import * as own from '@dodam/domain/endpoints/care/applications';
import * as api from '@dodam/domain/endpoints/care/caregivers';
import * as pay from '@dodam/domain/endpoints/care/earnings';
import { apply, editOffer, myCaregiverProfile, replacePayoutAccount } from '../../services/care/applications';
import { myEarningLines, myEarnings, myPayout, myPayouts } from '../../services/care/earnings';
import {
  addSaved,
  findCaregivers,
  freeTimesOf,
  readCaregiver,
  removeSaved,
  reviewsOf,
  savedBy,
} from '../../services/care/search';
import { route } from '../route';

export const caregiverRoutes = [
  route(api.searchCaregivers, ({ ctx, actor, query }) => findCaregivers(ctx, actor, query)),
  route(api.getCaregiver, ({ ctx, actor, params }) => readCaregiver(ctx, actor, params.userId)),
  route(api.getFreeTimes, ({ ctx, actor, params, query }) => freeTimesOf(ctx, actor, params.userId, query)),
  route(api.listCaregiverReviews, ({ ctx, actor, params, query }) =>
    reviewsOf(ctx, actor, params.userId, query),
  ),
  route(api.listSavedCaregivers, ({ ctx, actor, query }) => savedBy(ctx, actor, query)),
  route(api.saveCaregiver, ({ ctx, actor, params }) => addSaved(ctx, actor, params.userId)),
  route(api.unsaveCaregiver, ({ ctx, actor, params }) => removeSaved(ctx, actor, params.userId)),

  route(own.applyAsCaregiver, ({ ctx, actor, body }) => apply(ctx, actor, body)),
  route(own.getMyCaregiverProfile, ({ ctx, actor }) => myCaregiverProfile(ctx, actor)),
  route(own.changeCaregiverProfile, ({ ctx, actor, body }) => editOffer(ctx, actor, body)),
  route(own.changePayoutAccount, ({ ctx, actor, body }) => replacePayoutAccount(ctx, actor, body), {
    resumable: true,
  }),

  route(pay.getEarnings, ({ ctx, actor }) => myEarnings(ctx, actor)),
  route(pay.listEarnings, ({ ctx, actor, query }) => myEarningLines(ctx, actor, query)),
  route(pay.listPayouts, ({ ctx, actor, query }) => myPayouts(ctx, actor, query)),
  route(pay.getPayout, ({ ctx, actor, params }) => myPayout(ctx, actor, params.id)),
];
