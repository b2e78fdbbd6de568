import { addMonths, daysBetween } from '../time';

export interface ChildDates {
  birthDate: string | null;
  dueDate: string | null;
}

const PREGNANCY_DAYS = 280;

export const isUnborn = (child: ChildDates): boolean => child.birthDate === null && child.dueDate !== null;

/** Whole months lived by `today`. Both are plain dates. */
export function ageInMonths(birthDate: string, today: string): number {
  const monthIndex = (date: string) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const months = monthIndex(today) - monthIndex(birthDate);
  return Math.max(0, addMonths(birthDate, months) > today ? months - 1 : months);
}

/** Completed weeks of pregnancy, as Korean clinics count them. */
export const pregnancyWeek = (dueDate: string, today: string): number =>
  Math.max(0, Math.floor((PREGNANCY_DAYS - daysBetween(today, dueDate)) / 7));
