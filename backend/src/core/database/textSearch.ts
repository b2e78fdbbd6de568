import { sql, type SQL } from 'drizzle-orm';

/** What a searched text is indexed by: its pairs of characters, and its single ones for words such as 열. */
export const pairsOf = (text: SQL): SQL => sql`bigrams(${text})`;
export const lettersOf = (text: SQL): SQL => sql`string_to_array(lower(${text}), null)`;

/**
 * True of every text that contains the word, and of a few that do not. It is quick only through an index, so keep
 * it out of a query with a `limit`, where the planner would walk the sort's index and take every text apart.
 */
export function mayContain(text: SQL, word: string): SQL {
  const piecesOf = [...word].length > 1 ? pairsOf : lettersOf;
  return sql`${piecesOf(text)} @> ${piecesOf(sql`${word}`)}`;
}
