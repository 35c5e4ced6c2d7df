import type { Question } from '@/domain/question';

import exampleSentences from './exampleSentences.json';
import libraryCentroid from './libraryCentroid.json';
import type { SentenceEncoder } from './sentenceEncoder';
import { computeMeanDirection, subtractBaseline, type Vector } from './vectors';
import { getContentStems, splitWords } from './words';

/** Removes most of what all interview questions share. The rest separates them from small talk. */
const LIBRARY_BASELINE_WEIGHT = 0.7;
/** Removes most of what the key points of one question share. */
const KEY_POINT_BASELINE_WEIGHT = 0.6;

/** Typical wording for the most open-ended questions, whose answers rarely resemble their text. */
const examplesByQuestionId = new Map(Object.entries(exampleSentences));

/** A subject that an answer can match in meaning (`direction`) and in vocabulary (`stems`). */
export interface Topic {
  direction: Vector;
  stems: string[];
}

export interface QuestionProfile {
  topic: Topic;
  keyPointTopics: Topic[];
}

function getDistinctStems(text: string): string[] {
  return [...new Set(getContentStems(splitWords(text)))];
}

export async function createQuestionProfile(
  question: Question,
  encoder: SentenceEncoder,
): Promise<QuestionProfile> {
  const prompts = [...question.keyPoints, question.text];
  const embeddings = await encoder.embedTexts([
    ...prompts,
    ...(examplesByQuestionId.get(question.id) ?? []),
  ]);
  const keyPointBaseline = computeMeanDirection(embeddings.slice(0, question.keyPoints.length));
  const questionStems = getDistinctStems(question.text);
  return {
    topic: {
      direction: subtractBaseline(
        computeMeanDirection(embeddings),
        libraryCentroid,
        LIBRARY_BASELINE_WEIGHT,
      ),
      stems: getDistinctStems(prompts.join(' ')),
    },
    keyPointTopics: question.keyPoints.map((keyPoint, index) => ({
      direction: subtractBaseline(embeddings[index]!, keyPointBaseline, KEY_POINT_BASELINE_WEIGHT),
      stems: getDistinctStems(keyPoint).filter(stem => !questionStems.includes(stem)),
    })),
  };
}
