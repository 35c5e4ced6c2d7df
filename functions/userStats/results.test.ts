import { MAX_RECENT_RESULT_COUNT } from '@/domain/limits';
import { EMPTY_USER_STATS } from '@/domain/userStats';

import { addResult } from './results';

function buildStats(results) {
  return results
    .map(fields => ({ questionId: 'q1', practiceDate: '2030-03-04', overall: 50, ...fields }))
    .reduce(addResult, EMPTY_USER_STATS);
}

it('keeps the best score of each question', () => {
  const stats = buildStats([{ overall: 70 }, { overall: 60 }, { questionId: 'q2', overall: 0 }]);
  expect(stats.bestScores).toEqual({ q1: 70, q2: 0 });
});

describe('results that arrive out of order', () => {
  const dates = ['2030-03-04', '2030-03-02', '2030-03-04'];
  const stats = buildStats(
    dates.map((practiceDate, index) => ({ practiceDate, attemptId: `a${index}` })),
  );

  it('give distinct, ascending practice dates', () => {
    expect(stats.practiceDates).toEqual(['2030-03-02', '2030-03-04']);
  });

  it('are listed by practice date, then by arrival', () => {
    expect(stats.recentResults.map(result => result.attemptId)).toEqual(['a1', 'a0', 'a2']);
  });
});

it('drops the oldest result past the limit', () => {
  const { recentResults } = buildStats(
    Array.from({ length: MAX_RECENT_RESULT_COUNT + 1 }, (_, index) => ({ attemptId: `a${index}` })),
  );
  expect(recentResults).toHaveLength(MAX_RECENT_RESULT_COUNT);
  expect(recentResults[0].attemptId).toBe('a1');
});
