import { shiftSpan } from './timeSpans';
import { SAMPLE_RATE_HZ, type RecognizedWord } from './types';
import { iterateChunks, type Recognizer, type VoskModel } from './vosk';

/** The interval at which decoding checks the abort signal. */
const CHUNK_SAMPLE_COUNT = 4 * SAMPLE_RATE_HZ;
/** A recognizer's cache grows with the audio that it decodes: to about 150 MB at this limit. */
const MAX_REUSE_SAMPLE_COUNT = 100 * SAMPLE_RATE_HZ;
const MAX_IDLE_COUNT = 4;

export interface RecognizerPool {
  /** Decodes `samples` as one utterance. Times count from `samples[0]`. */
  decodeSegment(samples: Float32Array, signal: AbortSignal): Promise<RecognizedWord[]>;
}

/**
 * Reuses recognizers, because each expands the decoding graph lazily and a new one takes nearly
 * twice the time. Only that cache outlasts a segment: `readFinalWords` resets all speaker state.
 */
export function createRecognizerPool(model: VoskModel): RecognizerPool {
  const idleEntries: { recognizer: Recognizer; decodedSampleCount: number }[] = [];
  return {
    async decodeSegment(samples, signal) {
      const entry = idleEntries.pop() ?? {
        recognizer: await model.createRecognizer(),
        decodedSampleCount: 0,
      };
      let isReusable = false;
      try {
        for (const chunk of iterateChunks(samples, CHUNK_SAMPLE_COUNT, signal)) {
          await entry.recognizer.acceptSamples(chunk);
        }
        const words = await entry.recognizer.readFinalWords();
        const offsetSec = -entry.decodedSampleCount / SAMPLE_RATE_HZ;
        entry.decodedSampleCount += samples.length;
        isReusable = entry.decodedSampleCount < MAX_REUSE_SAMPLE_COUNT;
        return words.map(word => shiftSpan(word, offsetSec));
      } finally {
        if (isReusable && idleEntries.length < MAX_IDLE_COUNT) {
          idleEntries.push(entry);
        } else {
          await entry.recognizer.free();
        }
      }
    },
  };
}
