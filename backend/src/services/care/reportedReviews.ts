import type { Reportable } from '../../core/context';
import { tallyRating } from '../../repository/care/caregivers';
import { findCareReview, setCareReviewHidden } from '../../repository/care/sessions';

/** A hidden review is left out of the caregiver's rating too. */
export const reportedCareReview: Reportable = async (ctx, id) => {
  const review = await findCareReview(ctx.db, id);
  return (
    review && {
      ...review,
      images: [],
      link: `/bookings/${review.bookingId}`,
      setHidden: (hidden) => [
        setCareReviewHidden(id, hidden),
        tallyRating(ctx.db, review.caregiverId, review.rating, hidden ? -1 : 1),
      ],
    }
  );
};
