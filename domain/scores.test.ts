import fc from 'fast-check';

import {
  computeEyeContactScore,
  computeFillerScore,
  computeOverallScore,
  computePaceScore,
  scoreSchema,
} from './scores';

test.each([
  [130, 100],
  [160, 100],
  [129, 98],
  [170, 80],
  [80, 0],
  [400, 0],
])('a pace of %d wpm scores %d', (wpm, expectedScore) => {
  expect(computePaceScore(wpm)).toBe(expectedScore);
});

test.each([
  [0, 60, 100],
  [3, 60, 70],
  [3, 120, 85],
  [20, 60, 0],
])('%d fillers in %d seconds score %d', (fillerCount, speakingSec, expectedScore) => {
  expect(computeFillerScore(fillerCount, speakingSec)).toBe(expectedScore);
});

test.each([
  [2, 3, 67],
  [0, 0, 0],
])('eye contact in %d of %d frames scores %d', (contactCount, frameCount, expectedScore) => {
  expect(computeEyeContactScore(contactCount, frameCount)).toBe(expectedScore);
});

test('overall is the rounded mean of the six sub-scores', () => {
  const subScores = {
    clarity: 70,
    confidence: 71,
    fillerWords: 90,
    eyeContact: 55,
    pace: 100,
    relevance: 61,
  };

  expect(computeOverallScore(subScores)).toBe(75);
});

test('any pace gives a valid score', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1000, noNaN: true }), wpm => {
      expect(scoreSchema.safeParse(computePaceScore(wpm)).success).toBe(true);
    }),
    { seed: 1 },
  );
});
