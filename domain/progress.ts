import { addDays, DAYS_PER_WEEK, getWeekStart } from './calendar';
import { CATEGORIES, type Category } from './question';
import { computeMeanScore, SUB_SCORE_NAMES, type SubScoreName, type SubScores } from './scores';
import type { AttemptResult } from './userStats';

/** How many of the latest results describe the user's current level. */
export const CURRENT_LEVEL_RESULT_COUNT = 5;
/** A trend compares two groups of at least two results. */
export const MIN_TREND_RESULT_COUNT = 4;

export type ScoreName = SubScoreName | 'overall';
export type Scores = Record<ScoreName, number>;

/** At least the 90th percentile of the changes under "Stability" in docs/feedback.md. */
const NOISE_POINTS: Scores = {
  overall: 3,
  clarity: 5,
  confidence: 5,
  // One filler in a 30-second answer.
  fillerWords: 20,
  eyeContact: 5,
  pace: 6,
  relevance: 10,
};

/** Returns 0 for a change that does not exceed measurement noise. */
export function computeScoreChange(name: ScoreName, previous: Scores, current: Scores): number {
  const change = current[name] - previous[name];
  return Math.abs(change) > NOISE_POINTS[name] ? change : 0;
}

/** The mean of each score over a non-empty list. */
export function computeMeanScores(results: readonly Scores[]): Scores {
  const names: ScoreName[] = ['overall', ...SUB_SCORE_NAMES];
  const entries = names.map(name => [name, computeMeanScore(results.map(result => result[name]))]);
  return Object.fromEntries(entries) as Scores;
}

/** Lowest first. */
export function rankSubScores(subScores: SubScores): SubScoreName[] {
  return [...SUB_SCORE_NAMES].sort((first, second) => subScores[first] - subScores[second]);
}

/** Compares the latest results with as many before them. Returns null if there are too few. */
export function computeTrend(name: ScoreName, results: readonly Scores[]): number | null {
  if (results.length < MIN_TREND_RESULT_COUNT) {
    return null;
  }
  const groupSize = Math.min(CURRENT_LEVEL_RESULT_COUNT, Math.floor(results.length / 2));
  return computeScoreChange(
    name,
    computeMeanScores(results.slice(-2 * groupSize, -groupSize)),
    computeMeanScores(results.slice(-groupSize)),
  );
}

export interface WeakestArea {
  name: SubScoreName;
  meanScore: number;
  /** The recently answered questions, lowest score in this area first. */
  questionIds: string[];
}

export function findWeakestArea(results: readonly AttemptResult[]): WeakestArea {
  const latestResults = results.slice(-CURRENT_LEVEL_RESULT_COUNT);
  const meanScores = computeMeanScores(latestResults);
  const [name = 'clarity'] = rankSubScores(meanScores);
  const questionIds = latestResults
    .sort((first, second) => first[name] - second[name])
    .map(result => result.questionId);
  return { name, meanScore: meanScores[name], questionIds };
}

export interface WeeklyCount {
  weekStart: string;
  answerCount: number;
}

/** Oldest first, ending with the week of `today`. */
export function countByWeek(
  results: readonly AttemptResult[],
  today: string,
  weekCount: number,
): WeeklyCount[] {
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addDays(getWeekStart(today), (index + 1 - weekCount) * DAYS_PER_WEEK);
    const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
    const weekResults = results.filter(
      ({ practiceDate }) => practiceDate >= weekStart && practiceDate < nextWeekStart,
    );
    return { weekStart, answerCount: weekResults.length };
  });
}

export function countByCategory(
  results: readonly AttemptResult[],
): { category: Category; answerCount: number }[] {
  return CATEGORIES.map(category => ({
    category,
    answerCount: results.filter(result => result.category === category).length,
  }));
}
