import { STRUCTURE_PARTS } from '@/domain/feedback';
import { roundScore } from '@/domain/scores';

import { loadSentenceEncoder } from './sentenceEncoder';
import type { ContentAnalyzer } from './types';
import { computeCentroid, computeDotProduct, normalizeVector, rescaleValue } from './vectors';

export type { ContentAnalyzer };

const WINDOW_WORD_COUNT = 25;

export async function createContentAnalyzer(): Promise<ContentAnalyzer> {
  const encoder = await loadSentenceEncoder();
  return {
    async prepareQuestion(question) {
      await encoder.embedTexts([question.text]);
    },
    async analyzeContent(words, question) {
      const targets = await encoder.embedTexts([question.text, ...question.keyPoints]);
      const parts = STRUCTURE_PARTS[question.answerType];
      const partEmbeddings = await encoder.embedTexts(parts);
      const windows = await encoder.embedTexts(
        Array.from({ length: Math.ceil(words.length / WINDOW_WORD_COUNT) }, (_, index) =>
          words.slice(index * WINDOW_WORD_COUNT, (index + 1) * WINDOW_WORD_COUNT).join(' '),
        ),
      );
      const isHeard = (target: readonly number[] = []): boolean =>
        windows.some(window => computeDotProduct(window, target) > 0.4);
      const onTopicShare = rescaleValue(
        computeDotProduct(
          normalizeVector(computeCentroid(windows)),
          normalizeVector(computeCentroid(targets)),
        ),
        [0.35, 0.7],
      );
      return {
        relevance: roundScore(100 * onTopicShare),
        clarity: roundScore(100 * onTopicShare),
        keyPointCoverage: question.keyPoints.map((keyPoint, index) => ({
          keyPoint,
          isCovered: isHeard(targets[index + 1]),
        })),
        structureCoverage: parts.map((part, index) => ({
          part,
          isCovered: isHeard(partEmbeddings[index]),
        })),
        onTopicShare,
        repetitionShare:
          words.filter((word, index) => word === words[index - 1]).length / (words.length || 1),
        ownership: rescaleValue(words.filter(word => word === 'i').length, [0, 5]),
        isOffTopic: onTopicShare < 0.2,
      };
    },
  };
}
