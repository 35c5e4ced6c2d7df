import { STRUCTURE_PARTS } from '@/domain/feedback';
import type { Question } from '@/domain/question';
import type { Analysis, Analyzer } from '@/functions/analysis/analyzer';

const TRANSCRIPT =
  'i am a software engineer with four years of experience um in my current role i lead a small ' +
  'team that builds payment systems last year i cut our failed payments in half next i want to ' +
  'help a growing company build products that people trust';
const WORD_DURATION_SEC = 0.4;

const words = TRANSCRIPT.split(' ').map((text, index) => ({
  text,
  startSec: index * WORD_DURATION_SEC,
  endSec: (index + 1) * WORD_DURATION_SEC,
}));
const fillers = words
  .filter(word => word.text === 'um')
  .map(word => ({ ...word, type: 'filledPause' as const }));

export function createFixedAnalysis(question: Question): Analysis {
  return {
    modelName: 'fixed',
    confidence: 76,
    speech: {
      words,
      wordCount: words.length - fillers.length,
      fillers,
      longPauses: [],
      speakingSec: words.length * WORD_DURATION_SEC,
      pauseShare: 0.05,
      pitchVariationSemitones: 2.5,
      fluency: 0.8,
      expressiveness: 0.7,
      isNoisy: false,
    },
    content: {
      relevance: 84,
      clarity: 80,
      keyPointCoverage: question.keyPoints.map((keyPoint, index) => ({
        keyPoint,
        isCovered: index !== 1,
      })),
      structureCoverage: STRUCTURE_PARTS[question.answerType].map(part => ({
        part,
        isCovered: true,
      })),
      onTopicShare: 0.9,
      repetitionShare: 0,
      ownership: 0.75,
      isOffTopic: false,
    },
    gaze: {
      sampledFrameCount: 20,
      faceFrameCount: 20,
      eyeContactFrameCount: 18,
      aversions: [{ startSec: 2, endSec: 4 }],
    },
  };
}

/** Returns the same scores and transcript for every recording, without loading a model. */
export const fixedAnalyzer: Analyzer = {
  async analyzeRecording({ question, onTranscribed }) {
    onTranscribed();
    return createFixedAnalysis(question);
  },
};
