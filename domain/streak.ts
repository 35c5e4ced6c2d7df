import { addDays } from './calendar';

/** Consecutive practice days. A streak lasts until the end of the day after its last practice. */
export function computeStreak(practiceDates: ReadonlySet<string>, today: string): number {
  // After travel westward, the last practice can be dated tomorrow.
  const lastDate = [addDays(today, 1), today, addDays(today, -1)].find(date =>
    practiceDates.has(date),
  );
  let dayCount = 0;
  while (lastDate && practiceDates.has(addDays(lastDate, -dayCount))) {
    dayCount += 1;
  }
  return dayCount;
}
