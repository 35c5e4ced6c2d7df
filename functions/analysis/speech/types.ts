import type { TimeSpan, Word } from '@/domain/feedback';

export const SAMPLE_RATE_HZ = 16_000;

export interface RecognizedWord extends Word {
  /** The recognizer's posterior probability, from 0 to 1. */
  confidence: number;
}

export interface Filler extends TimeSpan {
  type: 'filledPause' | 'fillerPhrase';
  /** For example "um" or "you know". */
  text: string;
}

export interface SpeechAnalysisOptions {
  signal: AbortSignal;
  /** The largest number of recognizers that run at once. It does not affect the result. */
  threadCount: number;
}

export interface SpeechAnalysis {
  /** In time order. Each filled pause appears as the word "um". */
  words: Word[];
  /** The count that sets pace. It excludes filled pauses. */
  wordCount: number;
  fillers: Filler[];
  /** Includes the silence before and after the answer if it dominates the recording. */
  longPauses: TimeSpan[];
  /** From the first word or filler to the last. */
  speakingSec: number;
  /** The share of the answer spent in hesitation pauses, from 0 to 1. */
  pauseShare: number;
  pitchVariationSemitones: number;
  /** From 0 (halting) to 1 (steady). */
  fluency: number;
  /** Variation in pitch and loudness, from 0 (monotone) to 1. */
  expressiveness: number;
  /** Background noise is too strong for a usable transcript. */
  isNoisy: boolean;
}
