import { getWeekDates } from './calendar';

test.each(['2026-12-28', '2027-01-03'])('the week of %s runs from Monday to Sunday', localDate => {
  const dates = getWeekDates(localDate);

  expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
});
