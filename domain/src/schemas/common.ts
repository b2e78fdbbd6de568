import { z } from 'zod';
import { cleanText, textLength } from '../rules/text';
import { atMostCharacters, REQUIRED, says } from './issues';

export const id = z.guid().toLowerCase();

/** An ISO 8601 string on the wire (`z.input`), a `Date` on the server (`z.output`). */
export const instant = z.codec(z.iso.datetime({ offset: true }), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

export const plainDate = z.iso.date();

export const timeOfDay = z.string().regex(/^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/);

export const MAX_WON = 100_000_000;
export const won = z.int().min(0).max(MAX_WON);

// The longest emoji are about this many UTF-16 units; anything past that is refused without being counted.
const UNITS_PER_CHARACTER = 16;

/** Typed text that may be empty: cleaned, then measured as a reader would. For requests only. */
export function optionalText(max: number) {
  const tooLong = says(atMostCharacters(max));
  return z
    .string()
    .refine((value) => value.length <= max * UNITS_PER_CHARACTER, { ...tooLong, abort: true })
    .overwrite(cleanText)
    .refine((value) => value.length <= max || textLength(value) <= max, tooLong)
    .meta({ maxLength: max });
}

export const text = (max: number) => optionalText(max).refine((value) => value !== '', says(REQUIRED));

/** A URL that `POST /uploads` gave. */
export const fileUrl = z.string().max(200);

export const pageQuery = z.object({
  cursor: z.string().max(600).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export const page = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const done = z.object({ ok: z.literal(true) });

/** One line of the history of an order, a booking, a return or a payout. */
export const timelineEntry = z.object({
  event: z.string(),
  status: z.string(),
  by: z.string(),
  at: instant,
  note: z.string().nullable(),
});

/** RFC 9457. */
export const problem = z.looseObject({
  title: z.string(),
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z
    .array(z.object({ field: z.string().optional(), row: z.number().optional(), detail: z.string() }))
    .optional(),
});
export type Problem = z.input<typeof problem>;
