import type { Question } from '@/domain/question';

import baselines from './baselines.json';
import { createCuePattern } from './cues';
import exampleSentences from './exampleSentences.json';
import type { SentenceEncoder } from './sentenceEncoder';
import { computeMeanDirection, subtractBaseline, subtractVector, type Vector } from './vectors';
import { getContentStems, splitWords } from './words';

/** Removes most of what all interview questions share. The rest separates them from small talk. */
const QUESTION_BASELINE_WEIGHT = 0.7;
/** Removes most of what the key points of one question share. */
const KEY_POINT_BASELINE_WEIGHT = 0.6;

/** Typical wording for the most open-ended questions, whose answers rarely resemble their text. */
const examplesByQuestionId = new Map(Object.entries(exampleSentences));

/** Common subjects of speech that is not an interview answer. */
export const DISTRACTOR_TEXTS = [
  'they won the game last night with a goal in the second half',
  'cook it in the oven with butter and garlic, it tastes delicious',
  'it is going to be cold and wet all weekend',
  'we watched a movie on television and the ending was great',
  'we went on holiday to the beach and stayed in a hotel',
  'the government should do something about taxes and crime',
  'revenue and margins grew this quarter and we expect strong demand in the market',
  'I would like to pay a bill and check my account please, thank you',
  'he looked at her and said nothing, and she went out of the room',
  'we bought a new car and some things for the house and garden',
  'these animals live in the ocean and eat plants',
];

const INTRODUCTION_QUESTION_IDS = ['tell-me-about-yourself', 'walk-through-resume'];
/** A self-introduction can be on any subject, from welding to bonds, so its phrasing counts too. */
const INTRODUCTION_CUE_PATTERN = createCuePattern(
  "(i'm|i am) (an?|from|originally|currently|studying|working|doing|in my)",
  'i (work|study|live|teach|run|manage|lead|play|enjoy|love|spend|speciali[sz]e)',
  'i (worked|studied|graduated|trained|started|joined|moved|served|spent|grew up|was born|was an?)',
  "(i've|i have) (been|worked)|before that|years (at|in|as|of experience)",
  'my (background|career|current|degree|job|major|hobbies|free time|spare time)',
);

/** A subject that an answer can match in meaning (`direction`) and in vocabulary (`stems`). */
export interface Topic {
  direction: Vector;
  stems: string[];
}

export interface QuestionTopic extends Topic {
  cuePattern?: RegExp;
  /** Each has a positive dot product with speech that is nearer to an unrelated subject. */
  distractorOffsets: Vector[];
}

export interface QuestionProfile {
  topic: QuestionTopic;
  keyPointTopics: Topic[];
}

function getDistinctStems(text: string): string[] {
  return [...new Set(getContentStems(splitWords(text)))];
}

export async function createQuestionProfile(
  question: Question,
  distractors: readonly Vector[],
  encoder: SentenceEncoder,
): Promise<QuestionProfile> {
  const prompts = [...question.keyPoints, question.text];
  const embeddings = await encoder.embedTexts([
    ...prompts,
    ...(examplesByQuestionId.get(question.id) ?? []),
  ]);
  const keyPointBaseline = computeMeanDirection(embeddings.slice(0, question.keyPoints.length));
  const target = computeMeanDirection(embeddings);
  const questionStems = getDistinctStems(question.text);
  return {
    topic: {
      direction: subtractBaseline(target, baselines.question, QUESTION_BASELINE_WEIGHT),
      stems: getDistinctStems(prompts.join(' ')),
      distractorOffsets: distractors.map(distractor => subtractVector(distractor, target)),
      cuePattern: INTRODUCTION_QUESTION_IDS.includes(question.id)
        ? INTRODUCTION_CUE_PATTERN
        : undefined,
    },
    keyPointTopics: question.keyPoints.map((keyPoint, index) => ({
      direction: subtractBaseline(embeddings[index]!, keyPointBaseline, KEY_POINT_BASELINE_WEIGHT),
      stems: getDistinctStems(keyPoint).filter(stem => !questionStems.includes(stem)),
    })),
  };
}
