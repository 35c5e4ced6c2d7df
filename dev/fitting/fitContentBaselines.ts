// Regenerates the content baselines: npx tsx dev/fitting/fitContentBaselines.ts
// Run it when the library gains a new subject area. Editing a few questions barely moves the means.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { libraryQuestions } from '@/domain/questions';
import { createAnswerProfile } from '@/functions/analysis/content/answerProfile';
import {
  loadSentenceEncoder,
  type SentenceEncoder,
} from '@/functions/analysis/content/sentenceEncoder';
import {
  computeCentroid,
  computeMeanDirection,
  type Vector,
} from '@/functions/analysis/content/vectors';
import { splitWords } from '@/functions/analysis/content/words';
import { tuningAnswers } from '@/tests/fixtures/answers';

const OUTPUT_PATH = path.join(__dirname, '../../functions/analysis/content/baselines.json');
const DECIMAL_COUNT = 4;

async function fitQuestionBaseline(encoder: SentenceEncoder): Promise<Vector> {
  const directions: Vector[] = [];
  for (const { text, keyPoints } of libraryQuestions) {
    directions.push(computeMeanDirection(await encoder.embedTexts([text, ...keyPoints])));
  }
  return computeCentroid(directions);
}

/** Each question has the same weight, whatever its number of answers. */
async function fitAnswerBaseline(encoder: SentenceEncoder): Promise<Vector> {
  const directionsByQuestionId = new Map<string, Vector[]>();
  for (const { text, question } of tuningAnswers) {
    const { embeddings } = await createAnswerProfile(splitWords(text), question, encoder);
    const directions = directionsByQuestionId.get(question.id) ?? [];
    directionsByQuestionId.set(question.id, [...directions, computeMeanDirection(embeddings)]);
  }
  return computeCentroid([...directionsByQuestionId.values()].map(computeCentroid));
}

function roundVector(vector: Vector): Vector {
  return vector.map(value => Number(value.toFixed(DECIMAL_COUNT)));
}

async function writeBaselines(): Promise<void> {
  const encoder = await loadSentenceEncoder();
  const baselines = {
    question: roundVector(await fitQuestionBaseline(encoder)),
    answer: roundVector(await fitAnswerBaseline(encoder)),
  };
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(baselines), formatOptions));
}

void writeBaselines();
