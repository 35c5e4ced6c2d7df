import type { TFunction } from 'i18next';

import { formatDuration } from '@/domain/duration';
import { countCovered, type Feedback } from '@/domain/feedback';
import {
  computeRatePerMinute,
  MAX_IDEAL_WPM,
  MIN_IDEAL_WPM,
  type SubScoreName,
} from '@/domain/scores';

/** One sentence on what was measured for `name`, with this answer's figures. */
export function describeSubScore(
  name: SubScoreName,
  feedback: Feedback,
  t: TFunction<'feedback'>,
): string {
  const { measurements } = feedback;
  const duration = formatDuration(Math.round(measurements.speakingSec));
  switch (name) {
    case 'clarity':
      return t('measured.clarity', {
        ...countCovered(feedback.structureCoverage),
        percent: Math.round(measurements.onTopicShare * 100),
      });
    case 'confidence':
      return t('measured.confidence', {
        percent: Math.round(measurements.pauseShare * 100),
        semitones: measurements.pitchVariationSemitones.toFixed(1),
      });
    case 'fillerWords':
      return t('measured.fillerWords', {
        count: feedback.fillerCount,
        duration,
        rate: computeRatePerMinute(feedback.fillerCount, measurements.speakingSec).toFixed(1),
      });
    case 'eyeContact':
      return t('measured.eyeContact', {
        contact: measurements.eyeContactFrameCount,
        total: measurements.sampledFrameCount,
        visible: measurements.faceFrameCount,
      });
    case 'pace':
      return t('measured.pace', {
        words: measurements.wordCount,
        duration,
        wpm: Math.round(feedback.wpm),
        min: MIN_IDEAL_WPM,
        max: MAX_IDEAL_WPM,
      });
    case 'relevance':
      return t('measured.relevance', countCovered(feedback.keyPointCoverage));
  }
}
