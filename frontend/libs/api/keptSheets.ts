import { getBooking, listBookings } from '@dodam/domain/endpoints/care/bookings';
import { getCareSheet } from '@dodam/domain/endpoints/care/sessions';
import { sideOf, type BookingSide } from '@dodam/domain/rules/care/bookingMoves';
import { DAY, isBefore, plus } from '@dodam/domain/rules/time';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import type { CareSheet } from '@dodam/domain/schemas/care/sessions';
import { serverNow } from '@/libs/stores/clock';
import { savedValue } from '@/libs/stores/saved';
import { call } from './client';
import { hasCode } from './errors';
import { queryClient } from './queryClient';

/** A booking's address, phone numbers and care cards, kept on this phone until `sharedUntil`. */
export interface KeptSheet extends CareSheet, Pick<Booking, 'startAt' | 'endAt' | 'revision'> {
  side: BookingSide;
}

export const KEPT_SHEETS = ['keptSheets'];
export const SHEET_SYNC = [...KEPT_SHEETS, 'sync'];

/** A booking further ahead than this is kept only once it has been opened. */
const KEEP_AHEAD = 7 * DAY;

const stored = savedValue<KeptSheet[]>('careSheets');

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run one after another, and each drops what has expired. */
function change(edit: (sheets: KeptSheet[]) => KeptSheet[]): Promise<KeptSheet[]> {
  const changed = lastChange.then(async () => {
    const sheets = edit((await stored.read()) ?? []).filter((sheet) =>
      isBefore(serverNow(), sheet.sharedUntil),
    );
    await (sheets.length > 0 ? stored.write(sheets) : stored.erase());
    return sheets;
  });
  lastChange = changed.catch(() => undefined);
  return changed;
}

/** Reads the copies that may still be shown, and erases the others. Needs no network. */
export const readKeptSheets = () => change((sheets) => sheets);

async function replace(bookingId: string, sheet?: KeptSheet) {
  await change((sheets) => [
    ...sheets.filter((kept) => kept.bookingId !== bookingId),
    ...(sheet ? [sheet] : []),
  ]);
  await queryClient.invalidateQueries({ queryKey: KEPT_SHEETS, exact: true });
}

/** Undefined when the server no longer shows this to the person. Other failures leave the copy alone. */
const unlessWithheld = <Answer>(answer: Promise<Answer>) =>
  answer.catch((error: unknown) => {
    if (hasCode(error, 'invalid_state', 'not_found')) return undefined;
    throw error;
  });

/** Brings the copy in line with the booking: fetched, fetched again or erased. */
export async function keepSheetOf(booking: Booking, userId: string): Promise<void> {
  const { id, startAt, endAt, revision, sharedUntil } = booking;
  const kept = (await readKeptSheets()).find(({ bookingId }) => bookingId === id);
  if (kept?.revision === revision && kept.sharedUntil === sharedUntil) return;
  const sheet = sharedUntil ? await unlessWithheld(call(getCareSheet, { params: { id } })) : undefined;
  await replace(id, sheet && { ...sheet, startAt, endAt, revision, side: sideOf(booking, userId) });
}

/** Fetches the sheets of a caregiver's coming week, and erases every copy that is no longer shared. */
export async function syncKeptSheets(userId: string, isCaregiver: boolean): Promise<void> {
  const query = { as: 'caregiver', scope: 'active', limit: 100 } as const;
  const active = isCaregiver ? (await call(listBookings, { query })).items : [];
  // Judged after the answer, which at a first launch is what corrects the phone's clock.
  const coming = active.filter(({ startAt }) => isBefore(startAt, plus(serverNow(), KEEP_AHEAD)));
  for (const { bookingId } of await readKeptSheets()) {
    if (coming.some(({ id }) => id === bookingId)) continue;
    const booking = await unlessWithheld(call(getBooking, { params: { id: bookingId } }));
    await (booking ? keepSheetOf(booking, userId) : replace(bookingId));
  }
  for (const booking of coming) await keepSheetOf(booking, userId);
}
