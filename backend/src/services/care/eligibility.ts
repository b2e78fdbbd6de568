import { cannotBook } from '@dodam/domain/refusals/care';
import { notFound } from '@dodam/domain/refusals/common';
import { caregiverObstacle, childObstacle, type BookableChild } from '@dodam/domain/rules/care/matching';
import type { DateSpan } from '@dodam/domain/rules/care/spans';
import type { Context } from '../../core/context';
import { bookableChildren, type Listing, type Viewer } from '../../repository/care/search';

/** Why this member cannot ask this caregiver, at any time. */
export function standingObstacle(
  viewer: Viewer,
  listing: Pick<Listing, 'id' | 'visible' | 'paused' | 'nearby'>,
) {
  if (listing.id === viewer.id) return 'self';
  if (!listing.visible || listing.paused) return 'unavailable';
  return listing.nearby ? undefined : 'not_nearby';
}

/** With their bookings in the range. Another family's child answers 404. */
export async function ownChildren(ctx: Context, viewer: Viewer, childIds: string[], range: DateSpan) {
  const children = childIds.length > 0 ? await bookableChildren(ctx.db, viewer, childIds, range) : [];
  if (children.length < childIds.length) throw notFound();
  return children;
}

export function assertBookable(
  viewer: Viewer,
  listing: Listing,
  children: BookableChild[],
  span: DateSpan,
): void {
  const obstacle =
    standingObstacle(viewer, listing) ??
    caregiverObstacle(listing, children, span) ??
    childObstacle(children, span);
  if (obstacle) throw cannotBook[obstacle]();
}
