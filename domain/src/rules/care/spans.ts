import { millis, MINUTE, type Instant } from '../time';

/** A stretch of time that includes its start and not its end. */
export interface Span {
  startAt: Instant;
  endAt: Instant;
}

export interface DateSpan {
  startAt: Date;
  endAt: Date;
}

/** For working out free times, where making dates would cost more than the rest. */
export interface MillisSpan {
  startAt: number;
  endAt: number;
}

export const inMillis = (span: Span): MillisSpan => ({
  startAt: millis(span.startAt),
  endAt: millis(span.endAt),
});

export const spanOf = (startAt: Instant, endAt: Instant): DateSpan => ({
  startAt: new Date(startAt),
  endAt: new Date(endAt),
});

export const inDates = (span: Span): DateSpan => spanOf(span.startAt, span.endAt);

export const spanMinutes = (span: Span): number => (millis(span.endAt) - millis(span.startAt)) / MINUTE;

/** Spans that only touch do not overlap. */
export const overlaps = (a: Span, b: Span): boolean =>
  millis(a.startAt) < millis(b.endAt) && millis(b.startAt) < millis(a.endAt);

export const covers = (outer: Span, inner: Span): boolean =>
  millis(outer.startAt) <= millis(inner.startAt) && millis(inner.endAt) <= millis(outer.endAt);

/** In order, with those that touch or overlap made one. */
export function joinSpans(spans: readonly Span[]): MillisSpan[] {
  const joined: MillisSpan[] = [];
  for (const span of spans.map(inMillis).sort((a, b) => a.startAt - b.startAt)) {
    const last = joined.at(-1);
    if (!last || span.startAt > last.endAt) joined.push(span);
    else last.endAt = Math.max(last.endAt, span.endAt);
  }
  return joined;
}

export function clipSpans(spans: readonly Span[], range: Span): MillisSpan[] {
  const clipped: MillisSpan[] = [];
  for (const span of spans) {
    const startAt = Math.max(millis(span.startAt), millis(range.startAt));
    const endAt = Math.min(millis(span.endAt), millis(range.endAt));
    if (startAt < endAt) clipped.push({ startAt, endAt });
  }
  return clipped;
}

export function cutSpans(spans: MillisSpan[], cuts: readonly Span[]): MillisSpan[] {
  let left = spans;
  for (const cut of cuts) {
    if (!left.some((span) => overlaps(span, cut))) continue;
    left = [
      ...clipSpans(left, { startAt: -Infinity, endAt: cut.startAt }),
      ...clipSpans(left, { startAt: cut.endAt, endAt: Infinity }),
    ];
  }
  return left;
}
