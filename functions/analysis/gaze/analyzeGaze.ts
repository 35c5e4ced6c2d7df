import { chooseFrameSampling, decodeFrames, type Frame } from '../../media/decodeFrames';
import type { MediaContext } from '../../media/mediaTools';
import type { Recording } from '../../media/probeRecording';
import { classifyGaze, type GazeState } from './classifyGaze';
import type { FaceTracker } from './faceTracker';
import type { FacePositions } from './selectSpeaker';
import { summarizeGaze } from './summarizeGaze';
import type { GazeAnalysis } from './types';

/** One frame in this many is searched whole, to notice people who enter or leave. */
const DETECTION_PERIOD = 10;

export async function classifyFrames(
  frames: AsyncIterable<Frame> | Frame[],
  faceTracker: FaceTracker,
): Promise<GazeState[]> {
  const states: GazeState[] = [];
  let previousPositions: FacePositions | null = null;
  for await (const frame of frames) {
    const isDetectionDue = states.length % DETECTION_PERIOD === 0;
    const face = await faceTracker.measureFace({ frame, previousPositions, isDetectionDue });
    states.push(face ? classifyGaze(face.pose) : 'noFace');
    if (face) {
      previousPositions = face.positions;
    }
  }
  return states;
}

export async function analyzeGaze(
  recording: Recording,
  faceTracker: FaceTracker,
  context: MediaContext,
): Promise<GazeAnalysis> {
  const sampling = chooseFrameSampling(recording);
  const states = await decodeFrames(recording, sampling, context, frames =>
    classifyFrames(frames, faceTracker),
  );
  return summarizeGaze(states, sampling.intervalSec, recording.durationSec);
}
