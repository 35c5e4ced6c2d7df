import type { TimeSpan } from '@/domain/feedback';
import { FRAME_RATE_HZ } from '@/functions/analysis/speech/acousticTracks';
import type { CandidateFrame } from '@/functions/analysis/speech/filledPauseFeatures';
import type { Classifier } from '@/functions/analysis/speech/neuralNetwork';
import { computeSum } from '@/functions/analysis/speech/statistics';

import type { ReferenceSpan } from '../benchmarks/accuracy/speechFillerMetrics';
import type { TrainingExample } from './trainNetwork';

/** Frames this near to a reference are not used as negatives, because its times are uncertain. */
const MARGIN_SEC = { exact: 0.06, inexact: 0.12 };
const PEAK = { radiusSec: 0.07, frameCount: 5, minProbability: 0.02 };
const MAX_PEAK_DISTANCE_SEC = 0.25;

function selectFrames(
  frames: CandidateFrame[],
  span: TimeSpan,
  marginSec: number,
): CandidateFrame[] {
  return frames.filter(
    ({ index }) =>
      index / FRAME_RATE_HZ > span.startSec - marginSec &&
      index / FRAME_RATE_HZ < span.endSec + marginSec,
  );
}

/** The frames around the most probable filled pause among `frames`. */
function selectMostProbableFrames(
  frames: CandidateFrame[],
  classifyFrame: Classifier,
): CandidateFrame[] {
  const selectNeighbors = (center: CandidateFrame, radiusSec: number): CandidateFrame[] =>
    frames.filter(({ index }) => Math.abs(index - center.index) < radiusSec * FRAME_RATE_HZ);
  const [peak] = frames
    .map(frame => ({
      frame,
      probability:
        computeSum(
          selectNeighbors(frame, PEAK.radiusSec).map(({ features }) => classifyFrame(features)),
        ) / PEAK.frameCount,
    }))
    .sort((left, right) => right.probability - left.probability);
  if (!peak || peak.probability < PEAK.minProbability) {
    return [];
  }
  return selectNeighbors(peak.frame, MAX_PEAK_DISTANCE_SEC).filter(
    ({ features }) => classifyFrame(features) > peak.probability / 2,
  );
}

/** `classifyFrame` locates the references that are not exact. Without it they are left out. */
export function labelFrames(
  candidates: CandidateFrame[],
  references: ReferenceSpan[],
  classifyFrame?: Classifier,
): TrainingExample[] {
  const selectNearbyFrames = (reference: ReferenceSpan): CandidateFrame[] =>
    selectFrames(candidates, reference, reference.isExact ? MARGIN_SEC.exact : MARGIN_SEC.inexact);
  const uncertainFrames = new Set(references.flatMap(selectNearbyFrames));
  const positiveFrames = new Set(
    references.flatMap(reference => {
      if (reference.isExact) {
        return selectFrames(candidates, reference, 0);
      }
      return classifyFrame
        ? selectMostProbableFrames(selectNearbyFrames(reference), classifyFrame)
        : [];
    }),
  );
  return candidates
    .filter(frame => positiveFrames.has(frame) || !uncertainFrames.has(frame))
    .map(frame => ({ features: frame.features, isPositive: positiveFrames.has(frame) }));
}
