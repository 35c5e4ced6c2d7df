// Regenerates libraryCentroid.json: npx tsx dev/fitting/fitContentBaselines.ts
// Run it when the library gains a new subject area. Editing a few questions barely moves the mean.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { libraryQuestions } from '@/domain/questions';
import { loadSentenceEncoder } from '@/functions/analysis/content/sentenceEncoder';
import {
  computeCentroid,
  computeMeanDirection,
  type Vector,
} from '@/functions/analysis/content/vectors';

const OUTPUT_PATH = path.join(__dirname, '../../functions/analysis/content/libraryCentroid.json');
const DECIMAL_COUNT = 4;

async function writeLibraryCentroid(): Promise<void> {
  const encoder = await loadSentenceEncoder();
  const directions: Vector[] = [];
  for (const { text, keyPoints } of libraryQuestions) {
    directions.push(computeMeanDirection(await encoder.embedTexts([text, ...keyPoints])));
  }
  const centroid = computeCentroid(directions).map(value => Number(value.toFixed(DECIMAL_COUNT)));
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(centroid), formatOptions));
}

void writeLibraryCentroid();
