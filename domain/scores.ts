import { z } from 'zod';

export const MIN_IDEAL_WPM = 130;
export const MAX_IDEAL_WPM = 160;
const PACE_PENALTY_PER_WPM = 2;
const PENALTY_PER_FILLER_PER_MINUTE = 10;

export const scoreSchema = z.int().min(0).max(100);

export const subScoresSchema = z.object({
  clarity: scoreSchema,
  confidence: scoreSchema,
  fillerWords: scoreSchema,
  eyeContact: scoreSchema,
  pace: scoreSchema,
  relevance: scoreSchema,
});

export type SubScores = z.infer<typeof subScoresSchema>;
export type SubScoreName = keyof SubScores;

export const SUB_SCORE_NAMES: readonly SubScoreName[] = subScoresSchema.keyof().options;

/** Rounds `value` and clamps it to 0-100. */
export function roundScore(value: number): number {
  return Math.round(Math.min(100, Math.max(0, value)));
}

export function computeRatePerMinute(count: number, durationSec: number): number {
  return (count * 60) / durationSec;
}

export function computePaceScore(wpm: number): number {
  const wpmOutsideRange = Math.max(0, MIN_IDEAL_WPM - wpm, wpm - MAX_IDEAL_WPM);
  return roundScore(100 - PACE_PENALTY_PER_WPM * wpmOutsideRange);
}

export function computeFillerScore(fillerCount: number, speakingSec: number): number {
  return roundScore(
    100 - PENALTY_PER_FILLER_PER_MINUTE * computeRatePerMinute(fillerCount, speakingSec),
  );
}

export function computeEyeContactScore(
  eyeContactFrameCount: number,
  sampledFrameCount: number,
): number {
  return sampledFrameCount === 0 ? 0 : roundScore((100 * eyeContactFrameCount) / sampledFrameCount);
}

/** The rounded mean of a non-empty list of scores. */
export function computeMeanScore(scores: readonly number[]): number {
  return Math.round(scores.reduce((sum, score) => sum + score, 0) / scores.length);
}

export function computeOverallScore(subScores: SubScores): number {
  return computeMeanScore(SUB_SCORE_NAMES.map(name => subScores[name]));
}
