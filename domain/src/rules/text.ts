import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// PostgreSQL stores neither NUL nor half of a surrogate pair, and no control code is text that a reader sees.
const UNPRINTABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;

/** The form in which all text is stored and compared. */
export const cleanText = (text: string): string => text.replace(UNPRINTABLE, '').normalize('NFC').trim();

/** Characters as a reader counts them: 👨‍👩‍👧 is one. */
export const textLength = (text: string): number => countGraphemes(text);

/** The start of a text on one line, never cut inside a character. */
export function shorten(text: string, length: number): string {
  const kept: string[] = [];
  for (const character of splitGraphemes(text.replace(/\s+/g, ' '))) {
    if (kept.length === length) return `${kept.join('')}…`;
    kept.push(character);
  }
  return kept.join('');
}
