import type { Feedback } from '@/domain/feedback';
import type { AnswerType, Question } from '@/domain/question';

/** Answers of these types state facts, rather than the speaker's own experience or views. */
export const IMPERSONAL_ANSWER_TYPES: readonly AnswerType[] = ['explanation', 'estimate'];

export interface ContentAnalysis extends Pick<
  Feedback,
  'relevance' | 'clarity' | 'keyPointCoverage' | 'structureCoverage'
> {
  /** The share of the answer that stays on the question, from 0 to 1. */
  onTopicShare: number;
  /** The share of words that repeat or restart an earlier phrase, from 0 to 1. */
  repetitionShare: number;
  /** How far the wording claims the speaker's own actions and views, from 0 to 1. */
  ownership: number;
  isOffTopic: boolean;
}

export interface ContentAnalyzer {
  /** Embeds and caches `question`, so that a later `analyzeContent` embeds only the answer. */
  prepareQuestion(question: Question): Promise<void>;
  /** `words` is recognizer output: lower case, unpunctuated and without fillers. */
  analyzeContent(words: string[], question: Question): Promise<ContentAnalysis>;
}
