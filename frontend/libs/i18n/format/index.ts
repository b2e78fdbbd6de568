import { allergenNames, type Allergen } from '@dodam/domain/rules/account/allergens';
import { ageInMonths, pregnancyWeek, type ChildDates } from '@dodam/domain/rules/account/children';
import type { Slot } from '@dodam/domain/rules/care/availability';
import { WEEKDAYS, weeklyRuns } from '@dodam/domain/rules/care/weeklyHours';
import type { Language, Localized } from '@dodam/domain/rules/language';
import {
  DAY,
  daysBetween,
  HOUR,
  koreanDate,
  koreanTime,
  millis,
  MINUTE,
  weekdayOf,
  type Instant,
} from '@dodam/domain/rules/time';
import { formatWon, groupDigits } from '@dodam/domain/rules/won';
import { serverNow, today } from '@/libs/stores/clock';
import { catalogue } from '../catalogue';
import { en } from './en';
import { ko } from './ko';

const twoDigits = (n: number) => String(n).padStart(2, '0');

function calendarParts(at: Instant) {
  const [year = 0, month = 0, day = 0] = koreanDate(at).split('-').map(Number);
  return { year, month, day };
}

/** Each date function takes an instant or a plain date, and shows it in Korean time. */
function formatsIn(language: Language, words: typeof en) {
  const weekdayName = (weekday: number) => words.weekdays[weekday] ?? '';
  const weekday = (at: Instant) => weekdayName(weekdayOf(koreanDate(at)));

  function date(at: Instant) {
    const { year, month, day } = calendarParts(at);
    const monthDay = words.monthDay(month, day);
    return year === calendarParts(serverNow()).year ? monthDay : words.withYear(monthDay, year);
  }

  const day = (at: Instant) => words.withWeekday(date(at), weekday(at));
  const timeRange = (start: Instant, end: Instant) => `${koreanTime(start)}–${koreanTime(end)}`;
  function weekdays(first: number, last: number) {
    if (first === WEEKDAYS[0] && last === WEEKDAYS.at(-1)) return words.everyDay;
    return [...new Set([first, last])].map(weekdayName).join('–');
  }

  const months = (n: number) => (n < 36 ? words.monthsOld(n) : words.yearsOld(Math.floor(n / 12)));

  return {
    language,
    localized: (sentence: Localized) => sentence[language],
    number: groupDigits,
    won: (amount: number) => formatWon(amount, language),
    /** Sunday is 0. */
    weekdayName,
    weekday,
    /** "7 Jan", with the year when it is not this one. */
    date,
    /** "Thu 7 Jan" */
    day,
    month: (at: Instant) => words.month(calendarParts(at).year, calendarParts(at).month),
    time: koreanTime,
    timeRange,
    /** "Thu 7 Jan, 18:00" */
    dateTime: (at: Instant) => words.withTime(day(at), koreanTime(at)),
    /** "Thu 7 Jan, 18:00–21:00" */
    period: (start: Instant, end: Instant) => words.withTime(day(start), timeRange(start, end)),
    /** ["Mon–Fri 09:00–18:00", "Sat 10:00–14:00"] */
    weeklyHours: (slots: readonly Slot[]) =>
      weeklyRuns(slots).map(({ first, last, hours }) => `${weekdays(first, last)} ${hours}`),
    days: words.days,
    /** "2 hours 30 min" */
    duration(minutes: number) {
      const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
      return [hours && words.hours(hours), (rest || !hours) && words.minutes(rest)].filter(Boolean).join(' ');
    },
    /** "13:52", "02:14:09" or "2 days 02:14:09" */
    countdown(seconds: number) {
      const days = Math.floor(seconds / 86_400);
      const parts = [Math.floor(seconds / 3600) % 24, Math.floor(seconds / 60) % 60, seconds % 60];
      const clock = parts
        .slice(seconds < 3600 ? 1 : 0)
        .map(twoDigits)
        .join(':');
      return days ? `${words.days(days)} ${clock}` : clock;
    },
    /** "12 min ago", and the date after a week. */
    ago(at: Instant) {
      const passed = serverNow() - millis(at);
      if (passed < MINUTE) return words.justNow;
      if (passed < HOUR) return words.ago(words.minutes(Math.floor(passed / MINUTE)));
      if (passed < DAY) return words.ago(words.hours(Math.floor(passed / HOUR)));
      return passed < 7 * DAY ? words.ago(words.days(Math.floor(passed / DAY))) : date(at);
    },
    /** An age in months: "14 months", "4 years". */
    months,
    /** "3 days old", "14 months" or "Week 34"; empty without a date. */
    age({ birthDate, dueDate }: ChildDates) {
      if (!birthDate) return dueDate ? words.pregnancyWeek(pregnancyWeek(dueDate, today())) : '';
      const age = ageInMonths(birthDate, today());
      return age > 0 ? months(age) : words.daysOld(daysBetween(birthDate, today()));
    },
    allergens: (list: readonly Allergen[]) => list.map((name) => allergenNames[name][language]).join(', '),
    /** A child's name is optional. */
    childName: ({ name }: { name: string }) => name || words.baby,
    neighborhood: (place: { name: string; nameEn: string }) =>
      language === 'ko' ? place.name : place.nameEn,
  };
}

export const useFormat = catalogue({ en: formatsIn('en', en), ko: formatsIn('ko', ko) });
export type Format = ReturnType<typeof useFormat>;
