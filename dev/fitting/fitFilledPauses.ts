// Fits the filled-pause network, prints its accuracy cross-validated by speaker, and rewrites it:
// SPEECH_MODEL_DIRECTORY=... npx tsx dev/fitting/fitFilledPauses.ts DATA_DIRECTORY CACHE_DIRECTORY
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import {
  type CandidateFrame,
  extractCandidateFrames,
} from '@/functions/analysis/speech/filledPauseFeatures';
import { detectFilledPauses } from '@/functions/analysis/speech/filledPauses';
import {
  type Classifier,
  createClassifier,
  type NetworkCoefficients,
} from '@/functions/analysis/speech/neuralNetwork';
import { hasDetectableSpeech, removeOverlongWords } from '@/functions/analysis/speech/spokenWords';
import { computeVoiceTracks } from '@/functions/analysis/speech/voiceTracks';

import { readSpeechClips, SPEECH_SET_NAMES } from '../benchmarks/accuracy/speechClips';
import {
  createFilledPauseRows,
  type FilledPauseResult,
  type ReferenceSpan,
} from '../benchmarks/accuracy/speechFillerMetrics';
import { getSpeechModelDirectory } from '../speechModel';
import { runCommand } from '../stack/lifecycle';
import { labelFrames } from './labelFrames';
import {
  getReferenceSpans,
  prepareTrainingRecordings,
  type TrainingRecording,
} from './trainingRecordings';
import { trainNetwork, type TrainingExample } from './trainNetwork';

const OUTPUT_PATH = path.join(__dirname, '../../functions/analysis/speech/filledPauseNetwork.json');
const FOLD_COUNT = 5;
const LABELING_NETWORK = { hiddenUnitCount: 24, stepCount: 1500 };
const FINAL_NETWORK = { hiddenUnitCount: 64, stepCount: 4000 };
const SIGNIFICANT_DIGIT_COUNT = 4;

interface LabeledRecording extends TrainingRecording {
  candidates: CandidateFrame[];
  references: ReferenceSpan[];
}

function labelRecording(recording: TrainingRecording): LabeledRecording {
  const words = removeOverlongWords(recording.words);
  const candidates = hasDetectableSpeech(words)
    ? extractCandidateFrames(computeVoiceTracks(recording.tracks, words), words)
    : [];
  return { ...recording, candidates, references: getReferenceSpans(recording) };
}

/** A first network, fitted on the exact references, locates the others for the final one. */
function fitNetwork(recordings: LabeledRecording[]): NetworkCoefficients {
  const createExamples = (classifyFrame?: Classifier): TrainingExample[] =>
    recordings.flatMap(({ candidates, references }) =>
      labelFrames(candidates, references, classifyFrame),
    );
  const labelingClassifier = createClassifier(trainNetwork(createExamples(), LABELING_NETWORK));
  return trainNetwork(createExamples(labelingClassifier), FINAL_NETWORK);
}

/** Each recording's detections by a network that was fitted without its speaker. */
function crossValidate(
  recordings: LabeledRecording[],
): (FilledPauseResult & { isAugmented: boolean })[] {
  const speakers = [...new Set(recordings.map(({ clip }) => clip.speaker))];
  const getFold = ({ clip }: LabeledRecording): number =>
    speakers.indexOf(clip.speaker) % FOLD_COUNT;
  return Array.from({ length: FOLD_COUNT }).flatMap((_, fold) => {
    const classifyFrame = createClassifier(
      fitNetwork(recordings.filter(recording => getFold(recording) !== fold)),
    );
    return recordings
      .filter(recording => getFold(recording) === fold)
      .map(({ clip, isAugmented, speed, tracks, candidates, references }) => ({
        setName: clip.setName,
        durationSec: clip.durationSec / speed,
        isAugmented,
        references,
        detections: detectFilledPauses(candidates, tracks.levelDb.length, classifyFrame),
      }));
  });
}

async function writeNetwork(network: NetworkCoefficients): Promise<void> {
  const json = JSON.stringify(network, (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value,
  );
  await writeFile(
    OUTPUT_PATH,
    await format(json, { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' }),
  );
}

async function main(): Promise<void> {
  const [dataDirectory, cacheDirectory] = process.argv.slice(2);
  if (!dataDirectory || !cacheDirectory || !process.env.SPEECH_MODEL_DIRECTORY) {
    throw new Error(
      'Expected the arguments DATA_DIRECTORY and CACHE_DIRECTORY, and SPEECH_MODEL_DIRECTORY set to the production model.',
    );
  }
  const clipLists = await Promise.all(
    SPEECH_SET_NAMES.map(setName => readSpeechClips(dataDirectory, setName)),
  );
  const recordings = (
    await prepareTrainingRecordings(clipLists.flat(), getSpeechModelDirectory(), cacheDirectory)
  ).map(labelRecording);
  await writeNetwork(fitNetwork(recordings));

  const results = crossValidate(recordings);
  for (const isAugmented of [false, true]) {
    console.log(`${isAugmented ? 'Augmented' : 'Original'} clips, ${FOLD_COUNT} folds by speaker`);
    console.table(
      createFilledPauseRows(results.filter(result => result.isAugmented === isAugmented)),
    );
  }
}

runCommand(main);
