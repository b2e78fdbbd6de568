import { hasHealthNotes } from '@dodam/domain/rules/account/careCards';
import { parsePhone } from '@dodam/domain/rules/account/contacts';
import { isActive, type BookingSide } from '@dodam/domain/rules/care/bookingMoves';
import { ageAt } from '@dodam/domain/rules/care/matching';
import { takeHome } from '@dodam/domain/rules/care/prices';
import { sharedUntil } from '@dodam/domain/rules/care/sharing';
import type { Language } from '@dodam/domain/rules/language';
import type { Cipher } from '../../libs/cipher';
import type { TimelineRow } from '../../models/account/history';
import type { BookingRow, ProblemRow } from '../../models/care/bookings';
import type { RefundRow } from '../../models/money/charges';
import type { BookedChild, BookingPeople } from '../../repository/care/bookingDetails';
import { careCardAnswer } from '../account/children';
import { named } from '../account/users';

export type Reader = BookingSide | 'operator';

export const pulseAnswer = (row: BookingRow, reader: Reader) => ({
  revision: row.version + row.touches,
  messageCount: row.messageCount,
  unreadMessages: reader === 'operator' ? 0 : row.messageCount - row[`${reader}Read`],
});

/** The address and both phone numbers, while this reader may see them. */
export function sharedDetails(
  row: BookingRow,
  { parent, caregiver }: BookingPeople,
  reader: Reader,
  now: Date,
) {
  const caregiverSuspended = caregiver.status === 'suspended';
  const until = reader === 'operator' ? null : sharedUntil({ ...row, caregiverSuspended }, now);
  return {
    caregiverSuspended,
    sharedUntil: until,
    address: until && row.address,
    parentPhone: until && (parsePhone(parent.authId ?? '') ?? row.address?.phone ?? null),
    caregiverPhone: until && (caregiver.phone ?? parsePhone(caregiver.authId ?? '') ?? null),
  };
}

export const childSheet = (cipher: Cipher, row: BookingRow, { child, readVersion, readAt }: BookedChild) => ({
  id: child.id,
  name: child.name,
  ageMonths: ageAt(child, row.startAt),
  card: careCardAnswer(cipher, child),
  readVersion,
  readAt,
});

interface Details {
  people: BookingPeople;
  children: BookedChild[];
  problems: ProblemRow[];
  timeline: TimelineRow[];
  refunds: RefundRow[];
}

export function bookingAnswer(
  cipher: Cipher,
  row: BookingRow,
  details: Details,
  reader: Reader,
  { now, language }: { now: Date; language: Language },
) {
  const { people, children, problems, timeline, refunds } = details;
  const shared = sharedDetails(row, people, reader, now);
  const isParent = reader === 'parent';
  return {
    ...row,
    ...people,
    parent: named(people.parent, language),
    caregiver: named(people.caregiver, language),
    ...shared,
    ...pulseAnswer(row, reader),
    earning: isActive(row) || row.acceptedAt ? takeHome(row.price - row.refunded) : 0,
    addressId: isParent ? row.addressId : null,
    paymentMethod: isParent ? row.paymentMethod : null,
    childIds: children.map(({ child }) => child.id),
    children: children.map((booked) => {
      const { id, name, ageMonths, card, readVersion } = childSheet(cipher, row, booked);
      return {
        id,
        name: isParent || shared.sharedUntil ? name : null,
        ageMonths,
        hasHealthNotes: hasHealthNotes(card),
        cardUnread: isActive(row) && card.version > (readVersion ?? 0),
      };
    }),
    review: people.review?.hidden && reader === 'caregiver' ? null : people.review,
    problems: problems.map((problem) =>
      reader === 'operator' || reader === problem.by ? problem : { ...problem, description: '' },
    ),
    timeline,
    refunds,
  };
}
