import { counted } from '../plural';

const months = 'January February March April May June July August September October November December'.split(
  ' ',
);
const shortMonth = (month: number) => months[month - 1]?.slice(0, 3);

export const en = {
  weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  everyDay: 'Every day',
  month: (year: number, month: number) => `${months[month - 1]} ${year}`,
  monthDay: (month: number, day: number) => `${day} ${shortMonth(month)}`,
  withYear: (monthDay: string, year: number) => `${monthDay} ${year}`,
  withWeekday: (date: string, weekday: string) => `${weekday} ${date}`,
  withTime: (day: string, time: string) => `${day}, ${time}`,
  minutes: (n: number) => `${n} min`,
  hours: (n: number) => counted(n, 'hour'),
  days: (n: number) => counted(n, 'day'),
  daysOld: (n: number) => (n > 0 ? `${counted(n, 'day')} old` : 'Born today'),
  monthsOld: (n: number) => counted(n, 'month'),
  yearsOld: (n: number) => counted(n, 'year'),
  pregnancyWeek: (n: number) => `Week ${n}`,
  justNow: 'Just now',
  ago: (duration: string) => `${duration} ago`,
  baby: 'Baby',
};
