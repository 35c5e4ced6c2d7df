import { execFileSync } from 'node:child_process';

import { computeStreak } from './streak';

/** Jest cannot change the time zone of its own process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    const { getLocalDate } = require('./calendar.ts');
    const { computeStreak } = require('./streak.ts');
    console.log(JSON.stringify(${expression}));`;
  const options = { cwd: __dirname, env: { ...process.env, TZ: timeZone } };
  return JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], options));
}

function getLocalDateIn(timeZone, isoTime) {
  return evaluateInTimeZone(timeZone, `getLocalDate(${Date.parse(isoTime)})`);
}

test.each([
  ['no practice', [], 0],
  ['practice today', ['2027-01-01'], 1],
  ['practice up to yesterday', ['2026-12-30', '2026-12-31'], 2],
  ['a last practice two days ago', ['2026-12-29', '2026-12-30'], 0],
  ['a gap', ['2026-12-29', '2026-12-31', '2027-01-01'], 2],
])('counts the streak after %s', (_, practiceDates, expectedDayCount) => {
  expect(computeStreak(new Set(practiceDates), '2027-01-01')).toBe(expectedDayCount);
});

test('answers on either side of local midnight count as two days', () => {
  const dates = ['2027-01-08T23:59+05:30', '2027-01-09T00:01+05:30'].map(time =>
    getLocalDateIn('Asia/Kolkata', time),
  );

  expect(computeStreak(new Set(dates), '2027-01-09')).toBe(2);
});

test.each([
  ['a 23-hour day', 'America/New_York', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['a 25-hour day', 'America/New_York', ['2027-11-06', '2027-11-07', '2027-11-08']],
  ['a day without midnight', 'America/Santiago', ['2026-09-05', '2026-09-06', '2026-09-07']],
])('daylight saving does not break a streak over %s', (_, timeZone, dates) => {
  const expression = `computeStreak(new Set(${JSON.stringify(dates)}), '${dates[2]}')`;

  expect(evaluateInTimeZone(timeZone, expression)).toBe(3);
});

test('travel to a time zone where it is still the previous day keeps the streak', () => {
  const dates = ['2027-01-08T09:00+13:00', '2027-01-09T09:00+13:00'].map(time =>
    getLocalDateIn('Pacific/Auckland', time),
  );
  const today = getLocalDateIn('Pacific/Honolulu', '2027-01-09T19:00+13:00');

  expect(computeStreak(new Set(dates), today)).toBe(2);
});
