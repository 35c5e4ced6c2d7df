import { computeScoreChange, computeTrend, countByWeek } from './progress';

function createResults(clarityScores) {
  return clarityScores.map(clarity => ({ clarity }));
}

test.each([
  [72, 0],
  [90, 20],
  [50, -20],
])('clarity from 70 to %d is a change of %d', (clarity, expectedChange) => {
  expect(computeScoreChange('clarity', { clarity: 70 }, { clarity })).toBe(expectedChange);
});

test('three results give no trend', () => {
  expect(computeTrend('clarity', createResults([10, 50, 90]))).toBeNull();
});

test('a trend compares the last five results with the five before', () => {
  const results = createResults([100, ...Array(5).fill(40), ...Array(5).fill(60)]);

  expect(computeTrend('clarity', results)).toBe(20);
});

test('weekly counts split between Sunday and Monday, and keep empty weeks', () => {
  const results = ['2027-01-03', '2027-01-04', '2027-01-08'].map(practiceDate => ({
    practiceDate,
  }));

  expect(countByWeek(results, '2027-01-08', 3)).toEqual([
    { weekStart: '2026-12-21', answerCount: 0 },
    { weekStart: '2026-12-28', answerCount: 1 },
    { weekStart: '2027-01-04', answerCount: 2 },
  ]);
});
