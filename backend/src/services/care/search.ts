import { cannotBook } from '@dodam/domain/refusals/care';
import { found } from '@dodam/domain/refusals/common';
import { daysSpan, freeTimes } from '@dodam/domain/rules/care/availability';
import {
  bookingHorizon,
  hasBookableLength,
  MAX_BOOKING_MINUTES,
  timeObstacle,
} from '@dodam/domain/rules/care/bookingTimes';
import { caregiverObstacle, childObstacle } from '@dodam/domain/rules/care/matching';
import { daysAround, nearestTimes, rank } from '@dodam/domain/rules/care/search';
import { spanMinutes, spanOf, type DateSpan } from '@dodam/domain/rules/care/spans';
import { isBefore, koreanDate, MINUTE, plus } from '@dodam/domain/rules/time';
import type { caregiverQuery } from '@dodam/domain/schemas/care/caregivers';
import type { freeTimesQuery } from '@dodam/domain/schemas/care/times';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { z } from 'zod';
import { withProfile, type Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { decodeCursor, encodeCursor } from '../../core/paging';
import { deleteSaved, insertSaved, pageSaved } from '../../repository/care/caregivers';
import {
  listingsOf,
  nearbyCalendars,
  nearbyCandidates,
  withBusyIn,
  type Candidate,
  type Listing,
} from '../../repository/care/search';
import { pageCareReviews } from '../../repository/care/sessions';
import { cardAnswer, ratingAvg } from '../../serializer/care/caregivers';
import { ownChildren, standingObstacle } from './eligibility';

type Query = z.output<typeof caregiverQuery>;
type Calendars = Awaited<ReturnType<typeof nearbyCalendars>>;

const card = (actor: Actor, listing: Listing, wanted?: DateSpan) =>
  cardAnswer(listing, !standingObstacle(actor, listing), wanted);

/** In the order of `ids`, less any that the viewer may not see. */
async function cardsOf(ctx: Context, actor: Actor, ids: string[], wanted?: DateSpan) {
  const listings = ids.length > 0 ? await listingsOf(ctx.db, actor, ids) : [];
  return listings
    .filter((listing) => listing.visible)
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((listing) => card(actor, listing, wanted));
}

const askedFor = (actor: Actor, query: Query) => (candidate: Candidate) =>
  !standingObstacle(actor, {
    id: candidate.id,
    visible: candidate.visible,
    paused: candidate.paused,
    nearby: true,
  }) &&
  (!query.certified || candidate.certified) &&
  (!query.saved || candidate.saved) &&
  candidate.hourlyRate <= (query.maxRate ?? Infinity);

function placeOf(candidate: Candidate, sort: Query['sort']) {
  const { id, hourlyRate, ratingCount, bookedByMe, saved, sameNeighborhood } = candidate;
  const ranked = {
    hourlyRate,
    ratingAvg: ratingAvg(candidate),
    ratingCount,
    bookedByMe,
    saved,
    sameNeighborhood,
  };
  return { id, rank: rank(ranked, sort) };
}

type Place = ReturnType<typeof placeOf>;
const compare = (a: Place, b: Place) => a.rank - b.rank || Number(a.id > b.id) - Number(a.id < b.id);

/** Everyone nearby is ranked here, by the rule in `domain`, and only the page's cards are read in full. */
async function rankedPage(
  ctx: Context,
  actor: Actor,
  candidates: Candidate[],
  query: Query,
  wanted?: DateSpan,
) {
  const keys = query.cursor ? decodeCursor(query.cursor, 2) : undefined;
  const ranked = candidates
    .map((candidate) => placeOf(candidate, query.sort))
    .filter((place) => !keys || compare(place, { rank: Number(keys[0]), id: String(keys[1]) }) > 0)
    .sort(compare);
  const ids = ranked.slice(0, query.limit).map(({ id }) => id);
  const last = ranked.length > query.limit ? ranked[query.limit - 1] : undefined;
  return {
    items: await cardsOf(ctx, actor, ids, wanted),
    nextCursor: last ? encodeCursor([last.rank, last.id]) : null,
    total: candidates.length,
    obstacle: null,
    nearestTimes: [],
  };
}

async function otherTimes(ctx: Context, actor: Actor, query: Query, nearby: Calendars, wanted: DateSpan) {
  const range = daysAround(wanted);
  const [calendars, children] = await Promise.all([
    withBusyIn(ctx.db, actor, nearby, range),
    ownChildren(ctx, actor, query.childIds ?? [], range),
  ]);
  return nearestTimes(calendars, children, wanted, ctx.clock.now());
}

export async function findCaregivers(ctx: Context, actor: Actor, query: Query) {
  const { startAt, endAt, childIds = [] } = query;
  if (!startAt || !endAt) {
    const nearby = await nearbyCandidates(ctx.db, withProfile(actor));
    return rankedPage(ctx, actor, nearby.filter(askedFor(actor, query)), query);
  }

  const now = ctx.clock.now();
  const wanted = { startAt, endAt };
  if (!hasBookableLength(wanted)) throw cannotBook.bad_length();
  if (isBefore(bookingHorizon(now), endAt)) throw cannotBook.too_far();
  // A time that has passed is looked for from now on.
  const near = isBefore(startAt, now) ? spanOf(now, plus(now, spanMinutes(wanted) * MINUTE)) : wanted;
  const viewer = withProfile(actor);
  const [children, everyone] = await Promise.all([
    ownChildren(ctx, actor, childIds, near),
    nearbyCalendars(ctx.db, viewer, near),
  ]);
  const ofChildren = childObstacle(children, wanted);
  if (ofChildren === 'unborn_child') throw cannotBook.unborn_child();

  const obstacle = timeObstacle(wanted, now) ? ('too_soon' as const) : (ofChildren ?? null);
  const nearby = everyone.filter(askedFor(actor, query));
  const free = obstacle ? [] : nearby.filter((candidate) => !caregiverObstacle(candidate, children, wanted));
  return {
    ...(await rankedPage(ctx, actor, free, query, wanted)),
    obstacle,
    nearestTimes: free.length > 0 ? [] : await otherTimes(ctx, actor, query, nearby, near),
  };
}

const visibleListing = async (ctx: Context, actor: Actor, id: string, range?: DateSpan) =>
  found((await listingsOf(ctx.db, actor, [id], range)).find((listing) => listing.visible));

export const readCaregiver = async (ctx: Context, actor: Actor, id: string) => ({
  ...card(actor, await visibleListing(ctx, actor, id)),
  reviews: (await pageCareReviews(ctx.db, id, { limit: 3 })).items,
});

export async function reviewsOf(ctx: Context, actor: Actor, id: string, query: PageQuery) {
  await visibleListing(ctx, actor, id);
  return pageCareReviews(ctx.db, id, query);
}

export async function freeTimesOf(
  ctx: Context,
  actor: Actor,
  id: string,
  query: z.output<typeof freeTimesQuery>,
) {
  const now = ctx.clock.now();
  const days = daysSpan(query.from ?? koreanDate(now), query.days);
  const range = spanOf(days.startAt, plus(days.endAt, MAX_BOOKING_MINUTES * MINUTE));
  const listing = await visibleListing(ctx, actor, id, range);
  const children = await ownChildren(ctx, actor, query.childIds ?? [], range);
  const busy = [listing, ...children].flatMap((each) => each.busy);
  return { free: listing.paused ? [] : freeTimes({ ...listing, busy }, range, now) };
}

export async function savedBy(ctx: Context, actor: Actor, query: PageQuery) {
  const page = await pageSaved(ctx.db, actor.id, query);
  const ids = page.items.map(({ caregiverId }) => caregiverId);
  return { ...page, items: await cardsOf(ctx, actor, ids) };
}

export async function addSaved(ctx: Context, actor: Actor, caregiverId: string): Promise<void> {
  await visibleListing(ctx, actor, caregiverId);
  await ctx.db.commit(insertSaved({ userId: actor.id, caregiverId, createdAt: ctx.clock.now() }));
}

export const removeSaved = (ctx: Context, actor: Actor, caregiverId: string) =>
  ctx.db.commit(deleteSaved(ctx.db, actor.id, caregiverId));
