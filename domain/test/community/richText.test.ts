import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lengthOf, plainText, readLines } from '../../src/rules/community/richText';
import { shorten } from '../../src/rules/text';
import { bodyFault } from '../../src/schemas/community/posts';

const length = (html: string) => lengthOf(readLines(html)!);

test('reads the lines, gaps, lists and marks that the editor writes', () => {
  const lines = readLines(
    'one <b>two <i>three</i></b><div><br></div><div><br></div><ol><li>a</li><li>b<ul><li>c</li></ul></li></ol><div><br></div>',
  )!;
  expect(
    lines.map(({ marker, indent, runs }) => [marker, indent, runs.map(({ text }) => text).join('')]),
  ).toEqual([
    [undefined, 0, 'one two three'],
    [undefined, 0, ''],
    ['1.', 1, 'a'],
    ['2.', 1, 'b'],
    ['•', 2, 'c'],
  ]);
  expect(lines[0].runs.map(({ marks }) => marks)).toEqual([[], ['bold'], ['bold', 'italic']]);
});

test('only web addresses are links', () => {
  const [{ runs }] = readLines('<a href="https://example.com">a</a><a href="javascript:x()">b</a>')!;
  expect(runs.map(({ href }) => href)).toEqual(['https://example.com', undefined]);
});

test('counts what a reader sees', () => {
  expect(length('<p>&lt;a&gt; &amp; 👨‍👩‍👧</p>')).toBe(7);
  expect(length('한글'.normalize('NFD'))).toBe(2);
  expect(length('<p>&nbsp;</p><br><script>x()</script><img src="x">')).toBe(0);
});

test('markup never changes the length or the text', () => {
  const word = fc.stringMatching(/^[a-z가-힣]{1,20}$/);
  const tags = fc.array(fc.constantFrom('b', 'i', 'u', 'div', 'blockquote', 'span'), { maxLength: 5 });
  fc.assert(
    fc.property(fc.array(fc.tuple(word, tags)), (parts) => {
      const html = parts
        .map(([text, names]) => names.reduce((inner, name) => `<${name}>${inner}</${name}>`, text))
        .join('');
      const words = parts.map(([text]) => text).join('');
      expect([length(html), plainText(html).replaceAll('\n', '')]).toEqual([words.length, words]);
    }),
    { seed: 5 },
  );
});

test('a body past the limits of size or nesting is refused', () => {
  expect(bodyFault('<b>가</b>'.repeat(5000))).toBeUndefined();
  expect(bodyFault('가'.repeat(5001))?.en).toBe('Use at most 5,000 characters.');
  expect(bodyFault(`${'<b>'.repeat(60_000)}x`)?.en).toMatch(/too much formatting/);
  expect(bodyFault(`x${'<br>'.repeat(60_000)}`)?.en).toMatch(/too much formatting/);
});

test('an excerpt never cuts a character in two', () => {
  expect(shorten('가\n나', 3)).toBe('가 나');
  expect(shorten('가👨‍👩‍👧', 2)).toBe('가👨‍👩‍👧');
  expect(shorten('가\n👨‍👩‍👧나', 3)).toBe('가 👨‍👩‍👧…');
});
