import type { AnswerType, Question } from '@/domain/question';

import { type AnswerProfile, createAnswerProfile } from './answerProfile';
import {
  computeClarityScore,
  computeRelevanceScore,
  type ContentMeasures,
  isOffTopicAnswer,
} from './contentScores';
import { measureKeyPointStrengths } from './keyPoints';
import { createQuestionProfile, DISTRACTOR_TEXTS, type QuestionProfile } from './questionProfile';
import { loadSentenceEncoder } from './sentenceEncoder';
import { embedPartDirections, measurePartStrength, type PartDirection } from './structure';
import { measureOnTopicShare, measureTopicSimilarity } from './topic';
import type { ContentAnalyzer } from './types';
import {
  embedWordingDirections,
  measureOwnership,
  measureSpecificity,
  measureSubstance,
} from './wording';

export type { ContentAnalyzer };

const MAX_CACHED_QUESTION_COUNT = 200;
const MIN_COVERED_STRENGTH = 0.5;

interface PreparedQuestion extends QuestionProfile {
  partDirections: PartDirection[];
}

function measureContent(
  answer: AnswerProfile,
  { topic, keyPointTopics, partDirections }: PreparedQuestion,
  specificity: number,
): ContentMeasures {
  const partStrengths = partDirections.map(part => measurePartStrength(answer, part, specificity));
  return {
    topicSimilarity: measureTopicSimilarity(answer, topic),
    onTopicShare: measureOnTopicShare(answer, topic),
    recitedShare: answer.recitedShare,
    repetitionShare: answer.repetitionShare,
    specificity,
    substance: measureSubstance(answer),
    keyPointStrengths: measureKeyPointStrengths(answer, keyPointTopics, partStrengths, specificity),
    partStrengths,
  };
}

export async function createContentAnalyzer(): Promise<ContentAnalyzer> {
  const encoder = await loadSentenceEncoder();
  const wordingDirections = await embedWordingDirections(encoder);
  const distractors = await encoder.embedTexts(DISTRACTOR_TEXTS);
  const partDirectionsByType = new Map<AnswerType, PartDirection[]>();
  const preparedQuestions = new Map<string, Promise<PreparedQuestion>>();

  async function embedQuestion(question: Question): Promise<PreparedQuestion> {
    const partDirections =
      partDirectionsByType.get(question.answerType) ??
      (await embedPartDirections(question.answerType, wordingDirections.vague, encoder));
    partDirectionsByType.set(question.answerType, partDirections);
    return { ...(await createQuestionProfile(question, distractors, encoder)), partDirections };
  }

  function getPreparedQuestion(question: Question): Promise<PreparedQuestion> {
    const cacheKey = JSON.stringify(question);
    const preparedQuestion = preparedQuestions.get(cacheKey) ?? embedQuestion(question);
    if (preparedQuestions.size >= MAX_CACHED_QUESTION_COUNT) {
      preparedQuestions.clear();
    }
    preparedQuestions.set(cacheKey, preparedQuestion);
    return preparedQuestion;
  }

  return {
    async prepareQuestion(question) {
      await getPreparedQuestion(question);
    },

    async analyzeContent(words, question) {
      const preparedQuestion = await getPreparedQuestion(question);
      const answer = await createAnswerProfile(words, question, encoder);
      const specificity = measureSpecificity(answer, wordingDirections, encoder);
      const measures = measureContent(answer, preparedQuestion, specificity);
      const isOffTopic = isOffTopicAnswer(measures);
      const isCovered = (strength = 0): boolean =>
        !isOffTopic && measures.substance * strength >= MIN_COVERED_STRENGTH;
      return {
        relevance: computeRelevanceScore(measures),
        clarity: computeClarityScore(measures),
        keyPointCoverage: question.keyPoints.map((keyPoint, index) => ({
          keyPoint,
          isCovered: isCovered(measures.keyPointStrengths[index]),
        })),
        structureCoverage: preparedQuestion.partDirections.map(({ part }, index) => ({
          part,
          isCovered: isCovered(measures.partStrengths[index]),
        })),
        onTopicShare: measures.onTopicShare,
        repetitionShare: measures.repetitionShare,
        ownership: measureOwnership(answer, wordingDirections, question.answerType),
        isOffTopic,
      };
    },
  };
}
