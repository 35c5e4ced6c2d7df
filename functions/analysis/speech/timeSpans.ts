import type { TimeSpan } from '@/domain/feedback';
import { SECOND_MS } from '@/domain/limits';

const MICROSECONDS_PER_MS = 1000;

export function getDurationSec(span: TimeSpan): number {
  return span.endSec - span.startSec;
}

export function getOverlapSec(left: TimeSpan, right: TimeSpan): number {
  return Math.max(0, Math.min(left.endSec, right.endSec) - Math.max(left.startSec, right.startSec));
}

/** Rounds to microseconds first, so that floating-point error never decides a tie. */
function roundToMilliseconds(timeSec: number): number {
  const timeMicroseconds = Math.round(timeSec * SECOND_MS * MICROSECONDS_PER_MS);
  return Math.round(timeMicroseconds / MICROSECONDS_PER_MS) / SECOND_MS;
}

/** Adds `offsetSec` to both times and rounds them to milliseconds. */
export function shiftSpan<Span extends TimeSpan>(span: Span, offsetSec: number): Span {
  return {
    ...span,
    startSec: roundToMilliseconds(span.startSec + offsetSec),
    endSec: roundToMilliseconds(span.endSec + offsetSec),
  };
}

export function sortSpans<Span extends TimeSpan>(spans: readonly Span[]): Span[] {
  return spans.toSorted((left, right) => left.startSec - right.startSec);
}

/** The intervals between `spans` that none of them covers. `spans` is ordered by start time. */
export function getGaps(spans: readonly TimeSpan[]): TimeSpan[] {
  const gaps: TimeSpan[] = [];
  let coveredUntilSec = spans[0]?.endSec ?? 0;
  for (const span of spans) {
    if (span.startSec > coveredUntilSec) {
      gaps.push({ startSec: coveredUntilSec, endSec: span.startSec });
    }
    coveredUntilSec = Math.max(coveredUntilSec, span.endSec);
  }
  return gaps;
}

/** From the start of the first of `spans` to the end of the last. `spans` must not be empty. */
export function getEnclosingSpan(spans: readonly TimeSpan[]): TimeSpan {
  return { startSec: spans[0]!.startSec, endSec: spans.at(-1)!.endSec };
}
