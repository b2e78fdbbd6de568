import type { Reportable } from '../../core/context';
import { tallyRating } from '../../repository/care/caregivers';
import { findCareReviews, setCareReviewHidden } from '../../repository/care/sessions';

/** A hidden review is left out of the caregiver's rating too. */
export const reportedCareReview: Reportable = async (ctx, ids) =>
  (await findCareReviews(ctx.db, ids)).map((review) => ({
    ...review,
    images: [],
    link: `/bookings/${review.bookingId}`,
    setHidden: (hidden) => [
      setCareReviewHidden(review.id, hidden),
      tallyRating(ctx.db, review.caregiverId, review.rating, hidden ? -1 : 1),
    ],
  }));
