import { sql, type SQL } from 'drizzle-orm';
import { containing } from '../core/database/db';

/** Whatever the case. `ilike` lowers every text that it meets, so words without case, as in Korean, skip it. */
export const hasText = (text: SQL, words: string): SQL =>
  words.toLowerCase() === words.toUpperCase()
    ? sql`${text} like ${containing(words)}`
    : sql`${text} ilike ${containing(words)}`;
