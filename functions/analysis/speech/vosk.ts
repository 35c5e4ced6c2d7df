import path from 'node:path';
import { promisify } from 'node:util';

import koffi from 'koffi';

import { SAMPLE_RATE_HZ, type RecognizedWord } from './types';

/** Paths within the vosk package, by `process.platform` and `process.arch`. */
const LIBRARY_PATHS: Record<string, string> = {
  'darwin-arm64': 'lib/osx-universal/libvosk.dylib',
  'darwin-x64': 'lib/osx-universal/libvosk.dylib',
  'linux-x64': 'lib/linux-x86_64/libvosk.so',
};
const ERRORS_ONLY_LOG_LEVEL = -2;

/** One decoder. Its methods run on libuv's thread pool, and calls must not overlap. */
export interface Recognizer {
  /** `samples` is in the 16-bit range. Resolves to true if Vosk detects an endpoint. */
  acceptSamples(samples: Float32Array): Promise<boolean>;
  /** Ends the utterance. Times count from the first sample that this recognizer accepted. */
  readWords(): Promise<RecognizedWord[]>;
  /** Like `readWords`, but also flushes buffered audio and resets the speaker adaptation. */
  readFinalWords(): Promise<RecognizedWord[]>;
  free(): Promise<void>;
}

export interface VoskModel {
  createRecognizer(): Promise<Recognizer>;
}

type AsyncFunction<Result> = (...parameters: unknown[]) => Promise<Result>;

interface VoskResult {
  result?: { word: string; start: number; end: number; conf: number }[];
}

function parseWords(json: string): RecognizedWord[] {
  const { result = [] } = JSON.parse(json) as VoskResult;
  return result.map(({ word, start, end, conf }) => ({
    text: word,
    startSec: start,
    endSec: end,
    confidence: conf,
  }));
}

/** Throws before the next chunk once `signal` is aborted. */
export function* iterateChunks(
  samples: Float32Array,
  chunkLength: number,
  signal?: AbortSignal,
): Generator<Float32Array> {
  for (let index = 0; index < samples.length; index += chunkLength) {
    signal?.throwIfAborted();
    yield samples.subarray(index, index + chunkLength);
  }
}

export function getLibraryPath(platform: string, architecture: string): string {
  const libraryPath = LIBRARY_PATHS[`${platform}-${architecture}`];
  if (!libraryPath) {
    throw new Error(`Vosk is not supported on platform ${platform}, architecture ${architecture}.`);
  }
  return path.join(path.dirname(require.resolve('vosk/package.json')), libraryPath);
}

/** Loads a model with the settings in its own conf directory. It is never unloaded. */
export async function loadVoskModel(modelDirectory: string): Promise<VoskModel> {
  const library = koffi.load(getLibraryPath(process.platform, process.arch));
  const bindAsync = <Result>(prototype: string): AsyncFunction<Result> =>
    promisify(library.func(prototype).async) as AsyncFunction<Result>;
  const setLogLevel = library.func('void vosk_set_log_level(int)');
  const setWordTimes = library.func('void vosk_recognizer_set_words(void*, int)');
  const createModel = bindAsync('void* vosk_model_new(const char*)');
  const createRecognizer = bindAsync('void* vosk_recognizer_new(void*, float)');
  const acceptWaveform = bindAsync<number>(
    'int vosk_recognizer_accept_waveform_f(void*, const float*, int)',
  );
  const getResult = bindAsync<string>('const char* vosk_recognizer_result(void*)');
  const getFinalResult = bindAsync<string>('const char* vosk_recognizer_final_result(void*)');
  const freeRecognizer = bindAsync<void>('void vosk_recognizer_free(void*)');

  setLogLevel(ERRORS_ONLY_LOG_LEVEL);
  const model = await createModel(modelDirectory);
  if (!model) {
    throw new Error(`vosk_model_new failed for modelDirectory ${modelDirectory}.`);
  }
  return {
    async createRecognizer() {
      const recognizer = await createRecognizer(model, SAMPLE_RATE_HZ);
      if (!recognizer) {
        throw new Error('vosk_recognizer_new failed.');
      }
      setWordTimes(recognizer, 1);
      return {
        async acceptSamples(samples) {
          const status = await acceptWaveform(recognizer, samples, samples.length);
          if (status < 0) {
            throw new Error(
              `vosk_recognizer_accept_waveform_f failed for ${samples.length} samples.`,
            );
          }
          return status === 1;
        },
        readWords: async () => parseWords(await getResult(recognizer)),
        readFinalWords: async () => parseWords(await getFinalResult(recognizer)),
        free: () => freeRecognizer(recognizer),
      };
    },
  };
}
