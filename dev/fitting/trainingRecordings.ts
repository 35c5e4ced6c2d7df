import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { TimeSpan } from '@/domain/feedback';
import {
  type AcousticTracks,
  computeAcousticTracks,
} from '@/functions/analysis/speech/acousticTracks';
import { normalizeAudio, type NormalizedAudio } from '@/functions/analysis/speech/normalizeAudio';
import { recognizeWords } from '@/functions/analysis/speech/recognition';
import { createRecognizerPool } from '@/functions/analysis/speech/recognizerPool';
import { shiftSpan } from '@/functions/analysis/speech/timeSpans';
import { loadTunedModel } from '@/functions/analysis/speech/tunedModel';
import type { RecognizedWord } from '@/functions/analysis/speech/types';

import type { SpeechClip } from '../benchmarks/accuracy/speechClips';
import { simulateRecording } from '../benchmarks/accuracy/speechConditions';
import {
  locateReferenceFilledPauses,
  type ReferenceSpan,
} from '../benchmarks/accuracy/speechFillerMetrics';
import { decodeAudioFile } from '../mediaTools';
import { getDefaultSpeechModelDirectory } from '../speechModel';
import { type Augmentation, getChannelAugmentation, getTempoAugmentation } from './augmentations';

const THREAD_COUNT = 2;

/** All times count from the start of the normalized audio. */
export interface TrainingRecording {
  clip: SpeechClip;
  /** False for the clip as it is, with the production model's transcript. */
  isAugmented: boolean;
  /** Relative to the clip. */
  speed: number;
  offsetSec: number;
  tracks: AcousticTracks;
  words: RecognizedWord[];
}

function scaleSpan<Span extends TimeSpan>(span: Span, factor: number): Span {
  return { ...span, startSec: span.startSec * factor, endSec: span.endSec * factor };
}

interface Transcriber {
  modelDirectory: string;
  getWords(audio: NormalizedAudio): Promise<RecognizedWord[]>;
}

async function createTranscriber(modelDirectory: string): Promise<Transcriber> {
  const pool = createRecognizerPool(await loadTunedModel(modelDirectory));
  const options = { signal: new AbortController().signal, threadCount: THREAD_COUNT };
  return { modelDirectory, getWords: ({ samples }) => recognizeWords(pool, samples, options) };
}

/**
 * Prepares each clip as it is, through another channel, at another tempo, and with the poorer
 * transcript of the development model. Results are kept in `cacheDirectory`, which must be emptied
 * after a change to normalization, recognition or tracks.
 */
export async function prepareTrainingRecordings(
  clips: SpeechClip[],
  modelDirectory: string,
  cacheDirectory: string,
): Promise<TrainingRecording[]> {
  await mkdir(cacheDirectory, { recursive: true });
  const production = await createTranscriber(modelDirectory);
  const development = await createTranscriber(getDefaultSpeechModelDirectory());

  async function prepareRecording(
    clip: SpeechClip,
    augmentation: Augmentation | null,
    transcriber: Transcriber,
  ): Promise<TrainingRecording> {
    const cacheKey = JSON.stringify([transcriber.modelDirectory, clip.file, augmentation]);
    const cachePath = path.join(
      cacheDirectory,
      createHash('sha256').update(cacheKey).digest('hex'),
    );
    if (!existsSync(cachePath)) {
      const audio = normalizeAudio(
        await (augmentation
          ? simulateRecording(clip.path, augmentation.filterGraph)
          : decodeAudioFile(clip.path)),
      );
      if (!audio) {
        throw new Error(`Training clip ${clip.path} is silent.`);
      }
      const [words, tracks] = await Promise.all([
        transcriber.getWords(audio),
        computeAcousticTracks(audio.samples),
      ]);
      await writeFile(cachePath, serialize({ offsetSec: audio.offsetSec, tracks, words }));
    }
    return {
      clip,
      isAugmented: augmentation !== null || transcriber !== production,
      speed: augmentation?.speed ?? 1,
      ...deserialize(await readFile(cachePath)),
    };
  }

  const recordings: TrainingRecording[] = [];
  for (const [clipIndex, clip] of clips.entries()) {
    const original = await prepareRecording(clip, null, production);
    const tempo = getTempoAugmentation(clip, clipIndex);
    const rescaleWords = async ({ offsetSec }: NormalizedAudio): Promise<RecognizedWord[]> =>
      original.words
        .map(word =>
          shiftSpan(scaleSpan(shiftSpan(word, original.offsetSec), 1 / tempo.speed), -offsetSec),
        )
        .filter(word => word.startSec >= 0);
    recordings.push(
      original,
      await prepareRecording(clip, getChannelAugmentation(clipIndex), production),
      await prepareRecording(clip, tempo, { modelDirectory, getWords: rescaleWords }),
      await prepareRecording(clip, null, development),
    );
  }
  return recordings;
}

export function getReferenceSpans({
  clip,
  speed,
  offsetSec,
  words,
}: TrainingRecording): ReferenceSpan[] {
  const wordsInClip = words.map(word => scaleSpan(shiftSpan(word, offsetSec), speed));
  return locateReferenceFilledPauses(clip, wordsInClip).map(span =>
    shiftSpan(scaleSpan(span, 1 / speed), -offsetSec),
  );
}
