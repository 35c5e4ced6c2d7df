import { chooseFrameSampling, decodeFrames, type Frame } from '../../media/decodeFrames';
import type { MediaContext } from '../../media/mediaTools';
import type { Recording } from '../../media/probeRecording';
import { classifyGaze } from './classifyGaze';
import type { FaceMeasurement, FaceTracker } from './faceTracker';
import type { Region } from './region';
import { summarizeGaze } from './summarizeGaze';
import type { GazeAnalysis } from './types';

/** Until a face is found, one frame in this many is searched in every orientation. */
const ORIENTATION_SEARCH_PERIOD = 10;

export async function trackSpeaker(
  frames: AsyncIterable<Frame>,
  faceTracker: FaceTracker,
): Promise<(FaceMeasurement | null)[]> {
  const faces: (FaceMeasurement | null)[] = [];
  let previousRegion: Region | null = null;
  for await (const frame of frames) {
    const searchesAllOrientations =
      !previousRegion && faces.length % ORIENTATION_SEARCH_PERIOD === 0;
    const face: FaceMeasurement | null = await faceTracker.measureFace({
      frame,
      previousRegion,
      searchesAllOrientations,
    });
    previousRegion = face?.region ?? previousRegion;
    faces.push(face);
  }
  return faces;
}

export async function analyzeGaze(
  recording: Recording,
  faceTracker: FaceTracker,
  context: MediaContext,
  sampling = chooseFrameSampling(recording),
): Promise<GazeAnalysis> {
  const faces = await decodeFrames(recording, sampling, context, frames =>
    trackSpeaker(frames, faceTracker),
  );
  return summarizeGaze(classifyGaze(faces), sampling.intervalSec, recording.durationSec);
}
