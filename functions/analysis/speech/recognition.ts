import type { RecognizerPool } from './recognizerPool';
import { splitAtPauses } from './segmentation';
import { shiftSpan, sortSpans } from './timeSpans';
import { SAMPLE_RATE_HZ, type RecognizedWord, type SpeechAnalysisOptions } from './types';
import { iterateChunks, type VoskModel } from './vosk';

/** The interval at which the plain recognizer checks for an endpoint. */
const ENDPOINT_CHUNK_SAMPLE_COUNT = 0.2 * SAMPLE_RATE_HZ;

/** Runs one recognizer over unprocessed `samples`, with Vosk's own endpoint detection. */
export async function transcribe(
  model: VoskModel,
  samples: Int16Array,
  signal?: AbortSignal,
): Promise<RecognizedWord[]> {
  const recognizer = await model.createRecognizer();
  try {
    const words: RecognizedWord[] = [];
    for (const chunk of iterateChunks(
      new Float32Array(samples),
      ENDPOINT_CHUNK_SAMPLE_COUNT,
      signal,
    )) {
      if (await recognizer.acceptSamples(chunk)) {
        words.push(...(await recognizer.readWords()));
      }
    }
    return [...words, ...(await recognizer.readFinalWords())];
  } finally {
    await recognizer.free();
  }
}

/** Splits `samples` at pauses and decodes up to `threadCount` segments at once. */
export async function recognizeWords(
  pool: RecognizerPool,
  samples: Float32Array,
  { signal, threadCount }: SpeechAnalysisOptions,
): Promise<RecognizedWord[]> {
  const queue = splitAtPauses(samples);
  const words: RecognizedWord[] = [];
  async function drainQueue(): Promise<void> {
    for (let segment = queue.shift(); segment; segment = queue.shift()) {
      const { startIndex, endIndex } = segment;
      const segmentWords = await pool.decodeSegment(samples.subarray(startIndex, endIndex), signal);
      words.push(...segmentWords.map(word => shiftSpan(word, startIndex / SAMPLE_RATE_HZ)));
    }
  }
  await Promise.all(Array.from({ length: Math.max(1, threadCount) }, drainQueue));
  return sortSpans(words);
}
