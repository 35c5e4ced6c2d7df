import { getLocalDate } from '@/domain/calendar';
import type { FeedbackContent, Word } from '@/domain/feedback';
import { HOUR_MS, MAX_RECENT_RESULT_COUNT } from '@/domain/limits';
import { getVideoKey } from '@/domain/mediaKeys';
import { findLibraryQuestion } from '@/domain/questions';
import { computeRatePerMinute, subScoresSchema } from '@/domain/scores';
import type { UserStats } from '@/domain/userStats';

const SECONDS_PER_WORD = 0.4;
const ATTEMPT_INTERVAL_MS = 5 * HOUR_MS;

export function createSampleWords(text: string): Word[] {
  return text.split(' ').map((word, index) => ({
    text: word,
    startSec: index * SECONDS_PER_WORD,
    endSec: (index + 1) * SECONDS_PER_WORD,
  }));
}

const SAMPLE_TRANSCRIPT = 'i lead a small team um at a travel company';

const SAMPLE_FEEDBACK: FeedbackContent = {
  overall: 75,
  clarity: 70,
  confidence: 75,
  fillerWords: 90,
  eyeContact: 50,
  pace: 100,
  relevance: 65,
  fillerCount: 1,
  fillerExamples: ['um'],
  wpm: 150,
  transcript: SAMPLE_TRANSCRIPT,
  tips: ['Look at the lens.', 'Give one example.', 'End with the result.'],
  model: 'sample',
  words: createSampleWords(SAMPLE_TRANSCRIPT),
  timelineEvents: [{ type: 'filledPause', startSec: 2, endSec: 2.4 }],
  keyPointCoverage: [
    { keyPoint: 'Who you are', isCovered: true },
    { keyPoint: 'What you want next', isCovered: false },
  ],
  structureCoverage: [
    { part: 'situation', isCovered: true },
    { part: 'result', isCovered: false },
  ],
  warnings: [],
  measurements: {
    speakingSec: 60,
    wordCount: 150,
    pauseShare: 0.1,
    pitchVariationSemitones: 2.5,
    onTopicShare: 0.8,
    sampledFrameCount: 60,
    faceFrameCount: 58,
    eyeContactFrameCount: 30,
  },
};

export interface SampleAnswer {
  questionId?: string;
  attempt?: object;
  feedback?: Partial<FeedbackContent>;
}

/** The documents of a user's scored `answers` (oldest first), by path. */
export function createSampleHistory(
  userId: string,
  answers: SampleAnswer[],
  nowMs: number,
): Record<string, object> {
  const documents: Record<string, object> = {};
  const stats: UserStats = { practiceDates: [], bestScores: {}, recentResults: [] };

  answers.forEach(({ questionId = 'tell-me-about-yourself', ...answer }, index) => {
    const attemptId = `${userId}-${index}`;
    const createdAtMs = nowMs - (answers.length - 1 - index) * ATTEMPT_INTERVAL_MS;
    const practiceDate = getLocalDate(createdAtMs);
    const feedback = { ...SAMPLE_FEEDBACK, ...answer.feedback, attemptId, userId };
    const { overall, wpm, fillerCount, measurements } = feedback;

    documents[`feedback/${attemptId}`] = feedback;
    documents[`attempts/${attemptId}`] = {
      userId,
      questionId,
      mockInterviewId: null,
      videoKey: getVideoKey(userId, attemptId),
      durationSec: measurements.speakingSec,
      status: 'scored',
      visibility: 'private',
      practiceDate,
      createdAt: new Date(createdAtMs),
      overall,
      ...answer.attempt,
    };
    stats.practiceDates = [...new Set([...stats.practiceDates, practiceDate])];
    stats.bestScores[questionId] = Math.max(overall, stats.bestScores[questionId] ?? 0);
    stats.recentResults.push({
      ...subScoresSchema.parse(feedback),
      attemptId,
      questionId,
      category: findLibraryQuestion(questionId)?.category ?? 'Personal',
      practiceDate,
      overall,
      wpm,
      fillersPerMinute: computeRatePerMinute(fillerCount, measurements.speakingSec),
    });
  });

  documents[`userStats/${userId}`] = {
    ...stats,
    recentResults: stats.recentResults.slice(-MAX_RECENT_RESULT_COUNT),
  };
  return documents;
}
