import type { Question } from '@/domain/question';
import type { SubScores } from '@/domain/scores';

import type { ContentAnalysis } from '../content/types';
import type { GazeAnalysis } from '../gaze/types';
import type { SpeechAnalysis } from '../speech/types';

/** Everything that was measured about one answer. */
export interface TipInput {
  question: Question;
  durationSec: number;
  subScores: SubScores;
  wpm: number;
  speech: SpeechAnalysis;
  content: ContentAnalysis;
  gaze: GazeAnalysis;
}
