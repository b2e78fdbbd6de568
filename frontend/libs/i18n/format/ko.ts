import type { en } from './en';

export const ko: typeof en = {
  weekdays: ['일', '월', '화', '수', '목', '금', '토'],
  everyDay: '매일',
  month: (year, month) => `${year}년 ${month}월`,
  monthDay: (month, day) => `${month}월 ${day}일`,
  withYear: (monthDay, year) => `${year}년 ${monthDay}`,
  withWeekday: (date, weekday) => `${date} (${weekday})`,
  withTime: (day, time) => `${day} ${time}`,
  minutes: (n) => `${n}분`,
  hours: (n) => `${n}시간`,
  days: (n) => `${n}일`,
  daysOld: (n) => (n > 0 ? `생후 ${n}일` : '오늘 태어났어요'),
  monthsOld: (n) => `${n}개월`,
  yearsOld: (n) => `만 ${n}세`,
  pregnancyWeek: (n) => `임신 ${n}주`,
  justNow: '방금 전',
  ago: (duration) => `${duration} 전`,
  baby: '아이',
};
