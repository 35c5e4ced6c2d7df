import type { FaceMeasurement } from './faceTracker';

export type GazeState = 'eyeContact' | 'lidsLowered' | 'averted' | 'noFace';

/** Degrees of eye rotation per eye width of iris offset. */
const IRIS_OFFSET_TO_DEG = 220;
const MAX_GAZE_YAW_DEG = 10;
const MAX_HEAD_PITCH_DEG = 25;
const MIN_UPPER_LID_HEIGHT = 0.15;

export function classifyGaze(faces: (FaceMeasurement | null)[]): GazeState[] {
  return faces.map(face => {
    if (!face) {
      return 'noFace';
    }
    if (Math.abs(face.headPitchDeg) > MAX_HEAD_PITCH_DEG) {
      return 'averted';
    }
    if (face.upperLidHeight < MIN_UPPER_LID_HEIGHT) {
      return 'lidsLowered';
    }
    const gazeYawDeg = face.headYawDeg + IRIS_OFFSET_TO_DEG * face.irisOffsetX;
    return Math.abs(gazeYawDeg) <= MAX_GAZE_YAW_DEG ? 'eyeContact' : 'averted';
  });
}
