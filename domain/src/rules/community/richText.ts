import { Parser } from 'htmlparser2';
import { cleanText, textLength } from '../text';

type Mark = 'bold' | 'italic' | 'underline' | 'strike';

export interface Run {
  text: string;
  marks: Mark[];
  href?: string;
}

/** One line of a post. An empty one is a gap that the writer left. */
export interface Line {
  runs: Run[];
  heading: boolean;
  quoted: boolean;
  /** How many lists it is inside. */
  indent: number;
  /** On the first line of a list item: a bullet or its number. */
  marker?: string;
}

const MARKS = new Map<string, Mark>([
  ['b', 'bold'],
  ['strong', 'bold'],
  ['i', 'italic'],
  ['em', 'italic'],
  ['u', 'underline'],
  ['s', 'strike'],
  ['strike', 'strike'],
  ['del', 'strike'],
]);
const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const LISTS = ['ul', 'ol'];
const BLOCKS = ['p', 'div', 'blockquote', 'li', ...LISTS, ...HEADINGS];

/** The tags that the server keeps, which are those that the app can draw. */
export const FORMAT_TAGS = [...MARKS.keys(), ...BLOCKS, 'br', 'a'];

/** Tags that are dropped together with what they hold. */
export const UNREAD_TAGS = 'script style textarea option title iframe noscript noembed noframes xmp'.split(
  ' ',
);

const MAX_NESTING = 40;

interface OpenTag {
  name: string;
  href?: string;
  items: number;
}

/** The lines of a post's HTML, or nothing if its tags nest too deeply to read. */
export function readLines(html: string): Line[] | undefined {
  const lines: Line[] = [];
  const open: OpenTag[] = [];
  let runs: Run[] = [];
  let marker: string | undefined;
  let tooDeep = false;

  const inside = (names: string[]) => open.filter(({ name }) => names.includes(name));

  function endLine(evenIfEmpty = false) {
    const leavesGap = evenIfEmpty && Boolean(lines.at(-1)?.runs.length);
    if (runs.length === 0 && !leavesGap) return;
    const [heading, quoted] = [inside(HEADINGS).length > 0, inside(['blockquote']).length > 0];
    lines.push({ runs, heading, quoted, indent: inside(LISTS).length, marker });
    runs = [];
    marker = undefined;
  }

  const parser = new Parser({
    onopentag(name, { href }) {
      if (name === 'br' || BLOCKS.includes(name)) endLine(name === 'br');
      if (name === 'li') {
        const list = inside(LISTS).at(-1);
        marker = list?.name === 'ol' ? `${++list.items}.` : '•';
      }
      const isWebLink = name === 'a' && /^https?:\/\//i.test(href ?? '');
      tooDeep ||= open.push({ name, href: isWebLink ? href : undefined, items: 0 }) > MAX_NESTING;
      if (tooDeep) parser.pause();
    },
    onclosetag(name) {
      if (BLOCKS.includes(name)) endLine();
      if (name === 'li') marker = undefined;
      open.pop();
    },
    ontext(source) {
      // As in a browser, white space in the source is one space at most.
      const spaced = source.replace(/[ \t\r\n]+/g, ' ');
      const text = (runs.at(-1)?.text.endsWith(' ') ?? true) ? spaced.replace(/^ /, '') : spaced;
      if (text === '' || inside(UNREAD_TAGS).length > 0) return;
      const marks = open.flatMap(({ name }) => MARKS.get(name) ?? []);
      runs.push({ text, marks, href: inside(['a']).at(-1)?.href });
    },
  });
  parser.end(html);
  endLine();
  if (lines.at(-1)?.runs.length === 0) lines.pop();
  return tooDeep ? undefined : lines;
}

const textOf = ({ runs }: Line) => cleanText(runs.map(({ text }) => text).join(''));

export const plainText = (html: string): string => (readLines(html) ?? []).map(textOf).join('\n').trim();

/** The characters that a reader sees: neither tags nor the breaks between lines count. */
export const lengthOf = (lines: Line[]): number =>
  lines.reduce((sum, line) => sum + textLength(textOf(line)), 0);
