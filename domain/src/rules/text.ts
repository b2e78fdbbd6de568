import { countGraphemes } from 'unicode-segmenter/grapheme';

// PostgreSQL stores neither NUL nor half of a surrogate pair, and no control code is text that a reader sees.
const UNPRINTABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;

/** The form in which all text is stored and compared. */
export const cleanText = (text: string): string => text.replace(UNPRINTABLE, '').normalize('NFC').trim();

/** Characters as a reader counts them: 👨‍👩‍👧 is one. */
export const textLength = (text: string): number => countGraphemes(text);
