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
import { type Augmentation, getChannelAugmentation, getTempoAugmentation } from './augmentations';

const THREAD_COUNT = 2;

/** All times count from the start of the normalized audio. */
export interface TrainingRecording {
  clip: SpeechClip;
  /** Null for the clip as it is. */
  augmentation: Augmentation | null;
  offsetSec: number;
  tracks: AcousticTracks;
  words: RecognizedWord[];
}

function scaleSpan<Span extends TimeSpan>(span: Span, factor: number): Span {
  return { ...span, startSec: span.startSec * factor, endSec: span.endSec * factor };
}

/**
 * Prepares each clip as it is, through another channel and at another tempo. Results are kept in
 * `cacheDirectory`, which must be emptied after a change to normalization, recognition or tracks.
 */
export async function prepareTrainingRecordings(
  clips: SpeechClip[],
  modelDirectory: string,
  cacheDirectory: string,
): Promise<TrainingRecording[]> {
  await mkdir(cacheDirectory, { recursive: true });
  const pool = createRecognizerPool(await loadTunedModel(modelDirectory));
  const recognizeAudio = ({ samples }: NormalizedAudio): Promise<RecognizedWord[]> =>
    recognizeWords(pool, samples, {
      signal: new AbortController().signal,
      threadCount: THREAD_COUNT,
    });

  async function prepareRecording(
    clip: SpeechClip,
    augmentation: Augmentation | null,
    getWords = recognizeAudio,
  ): Promise<TrainingRecording> {
    const cacheKey = JSON.stringify([modelDirectory, clip.file, augmentation]);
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
        getWords(audio),
        computeAcousticTracks(audio.samples),
      ]);
      await writeFile(cachePath, serialize({ offsetSec: audio.offsetSec, tracks, words }));
    }
    return { clip, augmentation, ...deserialize(await readFile(cachePath)) };
  }

  const recordings: TrainingRecording[] = [];
  for (const [clipIndex, clip] of clips.entries()) {
    const original = await prepareRecording(clip, null);
    const tempo = getTempoAugmentation(clip, clipIndex);
    const rescaleWords = async ({ offsetSec }: NormalizedAudio): Promise<RecognizedWord[]> =>
      original.words
        .map(word =>
          shiftSpan(scaleSpan(shiftSpan(word, original.offsetSec), 1 / tempo.speed), -offsetSec),
        )
        .filter(word => word.startSec >= 0);
    recordings.push(
      original,
      await prepareRecording(clip, getChannelAugmentation(clipIndex)),
      await prepareRecording(clip, tempo, rescaleWords),
    );
  }
  return recordings;
}

export function getReferenceSpans({
  clip,
  augmentation,
  offsetSec,
  words,
}: TrainingRecording): ReferenceSpan[] {
  const speed = augmentation?.speed ?? 1;
  const wordsInClip = words.map(word => scaleSpan(shiftSpan(word, offsetSec), speed));
  return locateReferenceFilledPauses(clip, wordsInClip).map(span =>
    shiftSpan(scaleSpan(span, 1 / speed), -offsetSec),
  );
}
