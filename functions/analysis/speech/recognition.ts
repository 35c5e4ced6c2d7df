import { splitAtPauses } from './segmentation';
import { shiftSpan, sortSpans } from './timeSpans';
import { SAMPLE_RATE_HZ, type RecognizedWord, type SpeechAnalysisOptions } from './types';
import type { VoskModel } from './vosk';

/** The interval at which the plain recognizer checks for an endpoint. */
const ENDPOINT_CHUNK_SAMPLE_COUNT = 0.2 * SAMPLE_RATE_HZ;
/** The interval at which a segment's recognizer checks the abort signal. */
const SEGMENT_CHUNK_SAMPLE_COUNT = 4 * SAMPLE_RATE_HZ;

function* iterateChunks(
  samples: Float32Array,
  chunkLength: number,
  signal?: AbortSignal,
): Generator<Float32Array> {
  for (let index = 0; index < samples.length; index += chunkLength) {
    signal?.throwIfAborted();
    yield samples.subarray(index, index + chunkLength);
  }
}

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

/**
 * Splits `samples` at pauses and decodes the segments on up to `threadCount` recognizers. A
 * recognizer keeps only its graph cache between segments, which nearly halves the decoding time.
 */
export async function recognizeWords(
  model: VoskModel,
  samples: Float32Array,
  { signal, threadCount }: SpeechAnalysisOptions,
): Promise<RecognizedWord[]> {
  const queue = splitAtPauses(samples);

  async function drainQueue(): Promise<RecognizedWord[]> {
    const recognizer = await model.createRecognizer();
    try {
      const words: RecognizedWord[] = [];
      let acceptedSampleCount = 0;
      for (let segment = queue.shift(); segment; segment = queue.shift()) {
        const segmentSamples = samples.subarray(segment.startIndex, segment.endIndex);
        for (const chunk of iterateChunks(segmentSamples, SEGMENT_CHUNK_SAMPLE_COUNT, signal)) {
          await recognizer.acceptSamples(chunk);
        }
        for (const word of await recognizer.readFinalWords()) {
          const wordInSegment = shiftSpan(word, -acceptedSampleCount / SAMPLE_RATE_HZ);
          words.push(shiftSpan(wordInSegment, segment.startIndex / SAMPLE_RATE_HZ));
        }
        acceptedSampleCount += segmentSamples.length;
      }
      return words;
    } finally {
      await recognizer.free();
    }
  }

  const recognizerCount = Math.max(1, Math.min(threadCount, queue.length));
  const wordLists = await Promise.all(Array.from({ length: recognizerCount }, drainQueue));
  return sortSpans(wordLists.flat());
}
