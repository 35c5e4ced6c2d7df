import type { TimeSpan } from '@/domain/feedback';
import { computeRatePerMinute } from '@/domain/scores';

import {
  findSpansAbove,
  FRAME_RATE_HZ,
  type FrameWindow,
  sliceTrack,
  smoothTrack,
} from './acousticTracks';
import { type CandidateFrame, FRAME_STRIDE } from './filledPauseFeatures';
import type { Classifier } from './neuralNetwork';
import { computeSum, scaleToUnit } from './statistics';
import { sortSpans } from './timeSpans';

const SMOOTHING_WINDOW: FrameWindow = [-6, 9];
const MIN_EVENT_PROBABILITY = 0.1;
/** The filled pauses a minute at which the network's probabilities need no correction. */
const TYPICAL_RATE = 8;
/** Added to the observed count and duration, so that a short answer's rate stays near typical. */
const RATE_PRIOR = { count: 2, durationSec: 15 };
/** An event adds 0 to the count at the first probability and 1 at the second. */
const COUNT_RAMP = { zeroAt: MIN_EVENT_PROBABILITY, oneAt: 0.4 };

interface ScoredEvent extends TimeSpan {
  probability: number;
}

function findEvents(probabilities: Float32Array): ScoredEvent[] {
  const smoothed = smoothTrack(probabilities, SMOOTHING_WINDOW);
  return findSpansAbove(smoothed, MIN_EVENT_PROBABILITY).map(span => ({
    ...span,
    probability: Math.max(...sliceTrack(smoothed, span)),
  }));
}

/**
 * Multiplies each event's odds by the rate of the other events relative to `TYPICAL_RATE`. A
 * doubtful vowel thus needs more evidence from a speaker who has no clear filled pauses.
 */
function adaptToSpeakerRate(events: ScoredEvent[], durationSec: number): ScoredEvent[] {
  const clearEventCount = computeSum(events.map(event => event.probability ** 2));
  return events.map(event => {
    const otherCount = clearEventCount - event.probability ** 2;
    const rate = computeRatePerMinute(
      otherCount + RATE_PRIOR.count,
      durationSec + RATE_PRIOR.durationSec,
    );
    const weighted = (event.probability * rate) / TYPICAL_RATE;
    return { ...event, probability: weighted / (weighted + 1 - event.probability) };
  });
}

/**
 * Finds each um and uh, in time order. The count is the rounded sum of the events' weights, which
 * small changes to the audio move less than they move a count of events above a threshold.
 */
export function detectFilledPauses(
  candidates: readonly CandidateFrame[],
  frameCount: number,
  classifyFrame: Classifier,
): TimeSpan[] {
  const probabilities = new Float32Array(frameCount);
  for (const { index, features } of candidates) {
    probabilities.fill(classifyFrame(features), index, index + FRAME_STRIDE);
  }
  const events = adaptToSpeakerRate(findEvents(probabilities), frameCount / FRAME_RATE_HZ);
  const weights = events.map(event =>
    scaleToUnit(event.probability, COUNT_RAMP.zeroAt, COUNT_RAMP.oneAt),
  );
  const accepted = events
    .sort((left, right) => right.probability - left.probability)
    .slice(0, Math.round(computeSum(weights)));
  return sortSpans(accepted).map(({ startSec, endSec }) => ({ startSec, endSec }));
}
