import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ageInMonths, pregnancyWeek } from '../../src/rules/account/children';
import { parseContact, parsePhone } from '../../src/rules/account/contacts';
import { pushTime } from '../../src/rules/account/quietHours';
import { cleanText, textLength } from '../../src/rules/text';
import {
  addDays,
  addMonths,
  HOUR,
  koreanDate,
  koreanInstant,
  koreanTime,
  weekdayOf,
} from '../../src/rules/time';
import { formatWon } from '../../src/rules/won';
import { text } from '../../src/schemas/common';

const check = (property) => fc.assert(property, { seed: 20270106, numRuns: 500 });
const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2099-01-01'), noInvalidDate: true });
const dates = instants.map(koreanDate);

describe('Korean time', () => {
  test('agrees with the time zone database', () => {
    const clock = new Intl.DateTimeFormat('sv', {
      timeZone: 'Asia/Seoul',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const weekday = new Intl.DateTimeFormat('en', { timeZone: 'Asia/Seoul', weekday: 'short' });
    check(
      fc.property(instants, (at) => {
        expect(`${koreanDate(at)} ${koreanTime(at)}`).toBe(clock.format(at));
        expect(['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'][weekdayOf(koreanDate(at))]).toBe(
          weekday.format(at),
        );
        expect(+koreanInstant(koreanDate(at), koreanTime(at))).toBe(+at - (+at % 60_000));
      }),
    );
  });

  test('24:00 is the next midnight, and a short month keeps its last day', () => {
    expect(koreanInstant('2027-01-06', '24:00')).toEqual(koreanInstant('2027-01-07'));
    expect([addMonths('2027-11-30', 3), addMonths('2027-03-31', -1)]).toEqual(['2028-02-29', '2027-02-28']);
  });

  test('a deal alert is never pushed at night, and waits no longer than it must', () => {
    check(
      fc.property(instants, (now) => {
        const at = pushTime('deal', now);
        expect(koreanTime(at) >= '08:00' && koreanTime(at) < '21:00').toBe(true);
        expect(+at >= +now && +at - +now <= 11 * HOUR).toBe(true);
        expect(pushTime('booking', now)).toBe(now);
      }),
    );
  });
});

describe('children', () => {
  test('a child turns n months on the nth monthly birthday, and not the day before', () => {
    check(
      fc.property(dates, fc.integer({ min: 1, max: 200 }), (born, months) => {
        const day = addMonths(born, months);
        expect([ageInMonths(born, addDays(day, -1)), ageInMonths(born, day)]).toEqual([months - 1, months]);
      }),
    );
  });

  test('the due date is week 40', () => {
    expect(
      ['2027-03-01', '2027-02-28', '2026-01-01'].map((today) => pregnancyWeek('2027-03-01', today)),
    ).toEqual([40, 39, 0]);
  });
});

describe('contacts', () => {
  test('every usual spelling of a mobile number is the same contact', () => {
    const block = fc.stringMatching(/^\d{4}$/);
    const prefix = fc.constantFrom('010', '+8210', '+82 10', '+82 010', '+82 (0)10', '0082-10', '(010)');
    const gap = fc.constantFrom('', ' ', '-', '.', '–', '\u00a0');
    const widen = (typed: string) =>
      typed.replace(/\d/g, (digit) => String.fromCodePoint(0xff10 + Number(digit)));
    check(
      fc.property(prefix, gap, block, block, fc.boolean(), (start, between, a, b, wide) => {
        const typed = ` ${[start, a, b].join(between)} `;
        expect(parseContact(wide ? widen(typed) : typed)).toEqual({ kind: 'phone', value: `010-${a}-${b}` });
      }),
    );
  });

  test.each([
    '',
    '010-123-4567',
    '010-1234-56789',
    '02-123-4567',
    '+1 415 555 0100',
    'a@b',
    'a@example.com\r\nbcc: b@example.com',
    'a@example.com, b@example.com',
  ])('%j cannot sign in', (typed) => expect(parseContact(typed)).toBeUndefined());

  test('an address may have a landline', () => {
    expect(['021234567', '0212345678', '031 123 4567'].map(parsePhone)).toEqual([
      '02-123-4567',
      '02-1234-5678',
      '031-123-4567',
    ]);
  });
});

describe('text', () => {
  test('cleaning is stable, and leaves nothing that the database refuses', () => {
    const units = fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'binary', maxLength: 1 }),
        fc.constantFrom('\0', '\ud83d', ' ', 'ᄒ', 'ᅡ'),
      ),
    });
    check(
      fc.property(units, (typed) => {
        const clean = cleanText(typed);
        expect([cleanText(clean), clean.includes('\0'), clean.isWellFormed()]).toEqual([clean, false, true]);
      }),
    );
  });

  test('length is what a reader sees', () => {
    expect(textLength(cleanText('하루👨‍👩‍👧'.normalize('NFD')))).toBe(3);
    expect([3, 4].map((count) => text(3).safeParse('👨‍👩‍👧'.repeat(count)).success)).toEqual([true, false]);
  });

  test('won are written each language’s way', () => {
    expect([formatWon(1_234_500, 'en'), formatWon(-3000, 'ko'), formatWon(0, 'en')]).toEqual([
      '₩1,234,500',
      '−3,000원',
      '₩0',
    ]);
  });
});
