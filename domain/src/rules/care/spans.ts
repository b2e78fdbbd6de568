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

export const spanOf = (startAt: Instant, endAt: Instant): DateSpan => ({
  startAt: new Date(startAt),
  endAt: new Date(endAt),
});

export const spanMinutes = (span: Span): number => (millis(span.endAt) - millis(span.startAt)) / MINUTE;

/** Spans that only touch do not overlap. */
export const overlaps = (a: Span, b: Span): boolean =>
  millis(a.startAt) < millis(b.endAt) && millis(b.startAt) < millis(a.endAt);

export const covers = (outer: Span, inner: Span): boolean =>
  millis(outer.startAt) <= millis(inner.startAt) && millis(inner.endAt) <= millis(outer.endAt);

/** In order, with those that touch or overlap made one. */
export function joinSpans(spans: readonly Span[]): DateSpan[] {
  const joined: DateSpan[] = [];
  for (const span of [...spans].sort((a, b) => millis(a.startAt) - millis(b.startAt))) {
    const last = joined.at(-1);
    if (!last || millis(span.startAt) > millis(last.endAt)) joined.push(spanOf(span.startAt, span.endAt));
    else if (millis(span.endAt) > millis(last.endAt)) last.endAt = new Date(span.endAt);
  }
  return joined;
}

export const clipSpans = (spans: readonly Span[], range: Span): DateSpan[] =>
  spans
    .map((span) =>
      spanOf(
        Math.max(millis(span.startAt), millis(range.startAt)),
        Math.min(millis(span.endAt), millis(range.endAt)),
      ),
    )
    .filter((span) => spanMinutes(span) > 0);

export const cutSpans = (spans: DateSpan[], cuts: readonly Span[]): DateSpan[] =>
  cuts.reduce<DateSpan[]>(
    (left, cut) =>
      left.flatMap((span) =>
        overlaps(span, cut)
          ? clipSpans([spanOf(span.startAt, cut.startAt), spanOf(cut.endAt, span.endAt)], span)
          : [span],
      ),
    spans,
  );
