import dayjs from 'dayjs';

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;

/** The calendar date at `timeMs` in the device's time zone. */
export function getLocalDate(timeMs: number): string {
  return dayjs(timeMs).format(LOCAL_DATE_FORMAT);
}

export function addDays(localDate: string, dayCount: number): string {
  return dayjs(localDate).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** The Monday on or before `localDate`. */
export function getWeekStart(localDate: string): string {
  const daysSinceMonday = (dayjs(localDate).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(localDate, -daysSinceMonday);
}

export function getWeekDates(localDate: string): string[] {
  const weekStart = getWeekStart(localDate);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}
