import path from 'node:path';

import { computeAcousticTracks } from './acousticTracks';
import { describeSpeech } from './describeSpeech';
import { normalizeAudio } from './normalizeAudio';
import { recognizeWords } from './recognition';
import { createRecognizerPool } from './recognizerPool';
import { shiftSpan } from './timeSpans';
import { loadTunedModel } from './tunedModel';
import { SAMPLE_RATE_HZ, type SpeechAnalysis, type SpeechAnalysisOptions } from './types';

/** `samples` is mono audio at `SAMPLE_RATE_HZ`. */
export interface SpeechAnalyzer {
  modelName: string;
  /** Resolves to null if `samples` has no detectable speech. */
  analyzeSpeech(
    samples: Int16Array,
    options: SpeechAnalysisOptions,
  ): Promise<SpeechAnalysis | null>;
}

export async function createSpeechAnalyzer(modelDirectory: string): Promise<SpeechAnalyzer> {
  const pool = createRecognizerPool(await loadTunedModel(modelDirectory));
  return {
    modelName: path.basename(modelDirectory),
    async analyzeSpeech(samples, options) {
      const audio = normalizeAudio(samples);
      if (!audio) {
        return null;
      }
      const [words, tracks] = await Promise.all([
        recognizeWords(pool, audio.samples, options),
        computeAcousticTracks(audio.samples),
      ]);
      const recording = { startSec: 0, endSec: samples.length / SAMPLE_RATE_HZ };
      return describeSpeech(words, tracks, shiftSpan(recording, -audio.offsetSec));
    },
  };
}
