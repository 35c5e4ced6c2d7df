import { getGaps, shiftSpan } from './timeSpans';

describe('shiftSpan', () => {
  it('rounds a half millisecond the same way at any offset', () => {
    const startTimesSec = Array.from(
      { length: 100 },
      (_, offsetSec) =>
        shiftSpan({ startSec: offsetSec + 0.3075, endSec: 200 }, -offsetSec).startSec,
    );

    expect(new Set(startTimesSec)).toEqual(new Set([0.308]));
  });
});

describe('getGaps', () => {
  it('finds no gap after a span that a longer one covers', () => {
    const spans = [
      { startSec: 0, endSec: 5 },
      { startSec: 1, endSec: 2 },
      { startSec: 6, endSec: 7 },
    ];

    expect(getGaps(spans)).toEqual([{ startSec: 5, endSec: 6 }]);
  });
});
