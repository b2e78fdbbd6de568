import { hasBookableLength } from '@dodam/domain/rules/care/bookingTimes';
import { spanMinutes, type Span } from '@dodam/domain/rules/care/spans';
import { koreanDate, koreanInstant, koreanTime, MINUTE, plus } from '@dodam/domain/rules/time';
import { span } from '@dodam/domain/schemas/care/times';

/** A time for care as a person picks it. Both the date and the time are Korean. */
export interface CareTime {
  date: string;
  time: string | null;
  minutes: number;
}

/** What a parent is looking for. It travels from search to the request in links, so every part is a string. */
export interface CareWish {
  startAt?: string;
  endAt?: string;
  /** A day, while no time is chosen. */
  date?: string;
  /** Comma-separated. */
  childIds?: string;
  /** An earlier booking, whose children, address, payment method and notes are used again. */
  like?: string;
}

export const USUAL_MINUTES = 180;

export const careTimeOf = (period: Span): CareTime => ({
  date: koreanDate(period.startAt),
  time: koreanTime(period.startAt),
  minutes: spanMinutes(period),
});

export function spanOfTime({ date, time, minutes }: CareTime) {
  if (!time) return undefined;
  const start = koreanInstant(date, time);
  return { startAt: start.toISOString(), endAt: plus(start, minutes * MINUTE).toISOString() };
}

/** A link can hold anything, so what is not a time is dropped. */
export function wishedTime({ startAt, endAt }: CareWish): CareTime | undefined {
  const wished = span.safeParse({ startAt, endAt }).data;
  return wished && hasBookableLength(wished) ? careTimeOf(wished) : undefined;
}
