import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

// PostgreSQL stores neither NUL nor half of a surrogate pair, and no control code is text that a reader sees.
const UNPRINTABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;

/** The form in which all text is stored and compared. */
export const cleanText = (text: string): string => text.replace(UNPRINTABLE, '').normalize('NFC').trim();

/** Characters as a reader counts them: 👨‍👩‍👧 is one. */
export const textLength = (text: string): number => countGraphemes(text);

/** The start of a text on one line, never cut inside a character. */
export function shorten(text: string, length: number): string {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= length) return line;
  let count = 0;
  for (const { index } of graphemeSegments(line)) if (count++ === length) return `${line.slice(0, index)}…`;
  return line;
}
