import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { type Attempt, attemptSchema } from '@/domain/attempt';
import type { FeedbackContent } from '@/domain/feedback';
import { MAX_RECENT_RESULT_COUNT } from '@/domain/limits';
import { parseDocument } from '@/domain/primitives';
import type { Category } from '@/domain/question';
import { computeRatePerMinute, subScoresSchema } from '@/domain/scores';
import type { AttemptResult, UserStats } from '@/domain/userStats';

import { getCollections } from '../database/collections';

export function createResult(
  attempt: Attempt,
  category: Category,
  feedback: FeedbackContent,
): AttemptResult {
  return {
    ...subScoresSchema.parse(feedback),
    attemptId: attempt.id,
    questionId: attempt.questionId,
    category,
    practiceDate: attempt.practiceDate,
    overall: feedback.overall,
    wpm: feedback.wpm,
    fillersPerMinute: computeRatePerMinute(feedback.fillerCount, feedback.measurements.speakingSec),
  };
}

export function addResult(stats: UserStats, result: AttemptResult): UserStats {
  const { questionId, practiceDate, overall } = result;
  return {
    practiceDates: [...new Set([...stats.practiceDates, practiceDate])].sort(),
    bestScores: {
      ...stats.bestScores,
      [questionId]: Math.max(overall, stats.bestScores[questionId] ?? 0),
    },
    // A recording made offline can be scored days after later ones.
    recentResults: [...stats.recentResults, result]
      .sort((first, second) => first.practiceDate.localeCompare(second.practiceDate))
      .slice(-MAX_RECENT_RESULT_COUNT),
  };
}

export function removeResult(
  stats: UserStats,
  { id, questionId }: Attempt,
  bestRemainingScore: number | null,
): UserStats {
  const bestScores = { ...stats.bestScores };
  if (bestRemainingScore === null) {
    delete bestScores[questionId];
  } else {
    bestScores[questionId] = bestRemainingScore;
  }
  const recentResults = stats.recentResults.filter(result => result.attemptId !== id);
  return { ...stats, bestScores, recentResults };
}

/** The best overall score among the owner's other attempts at the same question. */
export async function readBestRemainingScore(
  firestore: Firestore,
  transaction: Transaction,
  { id, userId, questionId }: Attempt,
): Promise<number | null> {
  const bestTwoAttempts = await transaction.get(
    getCollections(firestore)
      .attempts.where('userId', '==', userId)
      .where('questionId', '==', questionId)
      .where('status', '==', 'scored')
      .orderBy('overall', 'desc')
      .limit(2),
  );
  const snapshot = bestTwoAttempts.docs.find(candidate => candidate.id !== id);
  return snapshot ? parseDocument(attemptSchema, snapshot).overall : null;
}
