import path from 'node:path';

import type { Word } from '@/domain/feedback';

import { computeSum, scaleToUnit } from './statistics';
import type { Filler, SpeechAnalysis, SpeechAnalysisOptions } from './types';
import { loadTunedModel } from './tunedModel';
import { normalizeAudio } from './normalizeAudio';
import { recognizeWords, transcribe } from './recognition';
import { shiftSpan } from './timeSpans';

/** `samples` is mono audio at `SAMPLE_RATE_HZ`. */
export interface SpeechAnalyzer {
  modelName: string;
  /** Resolves to null if `samples` has no detectable speech. */
  analyzeSpeech(
    samples: Int16Array,
    options: SpeechAnalysisOptions,
  ): Promise<SpeechAnalysis | null>;
  /** Runs one recognizer over the unprocessed `samples`. */
  transcribe(samples: Int16Array, signal?: AbortSignal): Promise<Word[]>;
}

export async function createSpeechAnalyzer(modelDirectory: string): Promise<SpeechAnalyzer> {
  const model = await loadTunedModel(modelDirectory);
  return {
    modelName: path.basename(modelDirectory),
    transcribe: (samples, signal) => transcribe(model, samples, signal),
    async analyzeSpeech(samples, options) {
      const audio = normalizeAudio(samples);
      if (!audio) {
        return null;
      }
      const recognized = (await recognizeWords(model, audio.samples, options))
        .map(word => shiftSpan(word, audio.offsetSec))
        .filter(word => word.endSec - word.startSec <= 2);
      if (
        new Set(recognized.filter(word => word.confidence >= 0.9).map(word => word.text)).size < 3
      ) {
        return null;
      }
      const words = recognized.map(({ text, startSec, endSec }) => ({
        text: text === 'uh' ? 'um' : text,
        startSec,
        endSec,
      }));
      const fillers = words
        .filter(word => word.text === 'um')
        .map((word): Filler => ({ ...word, type: 'filledPause' }));
      const speakingSec = words.at(-1)!.endSec - words[0]!.startSec;
      const gaps = words
        .slice(1)
        .map((word, index) => ({ startSec: words[index]!.endSec, endSec: word.startSec }));
      const pauseShare =
        computeSum(gaps.map(gap => gap.endSec - gap.startSec).filter(sec => sec > 0.7)) /
        speakingSec;
      return {
        words,
        wordCount: words.length - fillers.length,
        fillers,
        longPauses: gaps.filter(gap => gap.endSec - gap.startSec >= 2),
        speakingSec,
        pauseShare,
        pitchVariationSemitones: 0,
        fluency: scaleToUnit(pauseShare, 0.5, 0),
        expressiveness: 0,
        isNoisy: false,
      };
    },
  };
}
