import { ageInMonths, isUnborn, type ChildDates } from '../account/children';
import { koreanDate, type Instant } from '../time';
import { workingSpans, type Calendar } from './availability';
import { covers, overlaps, type Span } from './spans';

export const MAX_ASKED_AT_ONCE = 3;
export const MAX_CHILDREN_PER_BOOKING = 10;

/** Whom a caregiver looks after. Null is no limit; both ages are inclusive. */
export interface ChildLimits {
  minAgeMonths: number;
  maxAgeMonths: number | null;
  maxChildren: number | null;
}

export interface BookableChild extends ChildDates {
  /** Bookings that hold this child. */
  busy: readonly Span[];
}

export const ageAt = (child: ChildDates, at: Instant): number | null =>
  child.birthDate === null ? null : ageInMonths(child.birthDate, koreanDate(at));

export type ChildObstacle = 'unborn_child' | 'child_booked';

export function childObstacle(children: readonly BookableChild[], span: Span): ChildObstacle | undefined {
  if (children.some(isUnborn)) return 'unborn_child';
  if (children.some((child) => child.busy.some((busy) => overlaps(busy, span)))) return 'child_booked';
  return undefined;
}

type LimitObstacle = 'too_many_children' | 'child_age';

export function limitObstacle(
  limits: ChildLimits,
  children: readonly ChildDates[],
  at: Instant,
): LimitObstacle | undefined {
  if (children.length > (limits.maxChildren ?? Infinity)) return 'too_many_children';
  if (limits.minAgeMonths === 0 && limits.maxAgeMonths === null) return undefined;
  const outOfRange = (age: number | null) =>
    age !== null && (age < limits.minAgeMonths || age > (limits.maxAgeMonths ?? Infinity));
  return children.some((child) => outOfRange(ageAt(child, at))) ? 'child_age' : undefined;
}

export type CaregiverObstacle = LimitObstacle | 'outside_availability' | 'time_taken';

/** Why this caregiver cannot take these children at this time. Search, a request and acceptance all ask here. */
export function caregiverObstacle(
  caregiver: Calendar & ChildLimits,
  children: readonly ChildDates[],
  span: Span,
): CaregiverObstacle | undefined {
  if (!workingSpans(caregiver, span).some((hours) => covers(hours, span))) return 'outside_availability';
  if (caregiver.busy.some((busy) => overlaps(busy, span))) return 'time_taken';
  return limitObstacle(caregiver, children, span.startAt);
}
