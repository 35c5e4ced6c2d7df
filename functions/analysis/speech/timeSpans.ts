import type { TimeSpan } from '@/domain/feedback';
import { SECOND_MS } from '@/domain/limits';

export function getDurationSec(span: TimeSpan): number {
  return span.endSec - span.startSec;
}

export function getOverlapSec(left: TimeSpan, right: TimeSpan): number {
  return Math.max(0, Math.min(left.endSec, right.endSec) - Math.max(left.startSec, right.startSec));
}

/** Adds `offsetSec` to both times and rounds them to milliseconds. */
export function shiftSpan<Span extends TimeSpan>(span: Span, offsetSec: number): Span {
  const shiftTime = (timeSec: number): number =>
    Math.round((timeSec + offsetSec) * SECOND_MS) / SECOND_MS;
  return { ...span, startSec: shiftTime(span.startSec), endSec: shiftTime(span.endSec) };
}

export function sortSpans<Span extends TimeSpan>(spans: readonly Span[]): Span[] {
  return spans.toSorted((left, right) => left.startSec - right.startSec);
}

/** The gap after each of `spans` but the last. `spans` is in time order. */
export function getGaps(spans: readonly TimeSpan[]): TimeSpan[] {
  return spans
    .slice(1)
    .map((span, index) => ({ startSec: spans[index]!.endSec, endSec: span.startSec }));
}
