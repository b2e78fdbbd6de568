import { shownFamilies } from '@dodam/domain/rules/account/neighborhoods';
import { bookingPrice } from '@dodam/domain/rules/care/prices';
import type { Span } from '@dodam/domain/rules/care/spans';
import type { Cipher } from '../../libs/cipher';
import type { CaregiverRow } from '../../models/care/caregivers';
import type { Profile } from '../../repository/care/caregivers';
import type { Listing } from '../../repository/care/search';

type Tallied = Pick<
  CaregiverRow,
  'id' | 'ratingSum' | 'ratingCount' | 'recentAnswers' | 'idCheckedAt' | 'certificateCheckedAt'
>;

const median = (values: number[]) => values.toSorted((a, b) => a - b)[values.length >> 1] ?? null;

export const ratingAvg = ({ ratingSum, ratingCount }: Pick<Tallied, 'ratingSum' | 'ratingCount'>) =>
  ratingCount && Math.round((100 * ratingSum) / ratingCount) / 100;

const reputation = (row: Tallied) => ({
  userId: row.id,
  ratingAvg: ratingAvg(row),
  answerMinutes: median(row.recentAnswers),
  badges: [
    row.idCheckedAt && { kind: 'id' as const, checkedAt: row.idCheckedAt },
    row.certificateCheckedAt && { kind: 'certificate' as const, checkedAt: row.certificateCheckedAt },
  ].filter((badge) => badge !== null),
});

/** Slots are stored as one list, so a slot's id is made of what it is. */
const slotsAnswer = ({ id, slots }: Pick<CaregiverRow, 'id' | 'slots'>) =>
  slots.map(({ weekday, start, end }) => ({
    weekday,
    start,
    end,
    id: `${id}:${weekday}:${start}-${end}`,
    caregiverId: id,
  }));

/** Field by field, since copying a whole listing costs more than the rest of the card. */
export const cardAnswer = (listing: Listing, bookable: boolean, wanted?: Span) => ({
  nickname: listing.nickname,
  photoUrl: listing.photoUrl,
  neighborhood: listing.neighborhood,
  bio: listing.bio,
  hourlyRate: listing.hourlyRate,
  ratingCount: listing.ratingCount,
  sessionCount: listing.sessionCount,
  slots: slotsAnswer(listing),
  minAgeMonths: listing.minAgeMonths,
  maxAgeMonths: listing.maxAgeMonths,
  maxChildren: listing.maxChildren,
  status: 'approved' as const,
  saved: listing.saved,
  bookedByMe: listing.bookedByMe,
  rebookedNearby: shownFamilies(listing.rebooked),
  bookable,
  price: wanted ? bookingPrice(listing.hourlyRate, wanted) : null,
  ...reputation(listing),
});

export function accountAnswer(cipher: Cipher, caregiver: CaregiverRow) {
  const { bank, number } = cipher.open(caregiver.sealedAccount);
  return { bank, last4: number.replaceAll('-', '').slice(-4) };
}

export const profileAnswer = (cipher: Cipher, { caregiver, nickname, neighborhood }: Profile) => ({
  ...caregiver,
  ...reputation(caregiver),
  slots: slotsAnswer(caregiver),
  nickname,
  neighborhood,
  payoutAccount: accountAnswer(cipher, caregiver),
});

export const recordAnswer = (cipher: Cipher, profile: Profile) => ({
  ...profileAnswer(cipher, profile),
  legalName: cipher.open(profile.caregiver.sealedLegalName),
  accountHolder: cipher.open(profile.caregiver.sealedAccount).holder,
});
