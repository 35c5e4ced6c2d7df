import { computeConfidenceScore } from './confidence';

const computeScore = ({ fluency = 0.5, expressiveness = 0.5, ownership = 0.5, isNoisy = false }) =>
  computeConfidenceScore({ fluency, expressiveness, isNoisy }, { ownership });

test.each(['fluency', 'expressiveness', 'ownership'])('rises with %s', name => {
  expect(computeScore({ [name]: 1 })).toBeGreaterThan(computeScore({ [name]: 0 }));
});

test('ranks steady, flat delivery above halting, lively delivery', () => {
  expect(computeScore({ fluency: 1, expressiveness: 0 })).toBeGreaterThan(
    computeScore({ fluency: 0, expressiveness: 1 }),
  );
});

test('ignores the wording when the audio is noisy', () => {
  expect(computeScore({ fluency: 1, expressiveness: 1, ownership: 0, isNoisy: true })).toBe(100);
});
