import type { TimeSpan } from '@/domain/feedback';

const listFormat = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/** Rounds `count` and appends `noun`, which must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  const roundedCount = Math.round(count);
  return `${roundedCount} ${noun}${roundedCount === 1 ? '' : 's'}`;
}

export function formatPercent(share: number): string {
  return `${Math.round(100 * share)}%`;
}

/** Joins `items` as "a, b or c". */
export function formatAlternatives(items: readonly string[]): string {
  return listFormat.format(items);
}

export function measureSpanSec(span: TimeSpan): number {
  return span.endSec - span.startSec;
}

export function findLongestSpan(spans: readonly TimeSpan[]): TimeSpan | undefined {
  return spans.toSorted((left, right) => measureSpanSec(right) - measureSpanSec(left))[0];
}
