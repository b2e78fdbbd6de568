import { DAY, plus, type Instant } from '../time';

export interface Point {
  lat: number;
  lng: number;
}

const KM_PER_DEGREE = 111.2;
const NEAR_KM = 10;
const OFFERED = 5;

// A flat approximation is exact enough over a few kilometres.
const distanceKm = (a: Point, b: Point): number =>
  KM_PER_DEGREE * Math.hypot(a.lat - b.lat, (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180));

/** Runs on the phone, so that a location never leaves it. Empty when no centre is within 10 km. */
export function nearestCentres<Centre extends Point>(centres: readonly Centre[], here: Point): Centre[] {
  return centres
    .map((centre) => ({ centre, km: distanceKm(here, centre) }))
    .filter(({ km }) => km <= NEAR_KM)
    .sort((a, b) => a.km - b.km)
    .slice(0, OFFERED)
    .map(({ centre }) => centre);
}

export const nextNeighborhoodChange = (changedAt: Instant): Date => plus(changedAt, 30 * DAY);

/** With fewer, a neighbor could guess which families they are. */
const MIN_FAMILIES_SHOWN = 5;

export const shownFamilies = (families: number): number | null =>
  families >= MIN_FAMILIES_SHOWN ? families : null;
