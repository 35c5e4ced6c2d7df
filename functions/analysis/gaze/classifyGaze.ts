import type { FacePose } from './faceTracker';

/** `lidsLowered` is a blink or a look down. */
export type GazeState = 'eyeContact' | 'lidsLowered' | 'averted' | 'noFace';

/** Degrees of eye rotation per eye width of iris offset. */
const IRIS_OFFSET_TO_DEG = 220;
const MAX_GAZE_YAW_DEG = 10;
/** Beyond this the far eye is partly hidden, and the iris offset is unreliable. */
const MAX_HEAD_YAW_DEG = 27;
const MAX_HEAD_PITCH_DEG = 25;
const MIN_UPPER_LID_HEIGHT = 0.15;

/**
 * An off-center person who faces the camera measures between 0, the line to the lens, and
 * `bearingDeg`, parallel to the optical axis. Returns how far `yawDeg` lies outside that range.
 */
function getYawDeviationDeg(yawDeg: number, bearingDeg: number): number {
  return Math.max(0, Math.min(0, bearingDeg) - yawDeg, yawDeg - Math.max(0, bearingDeg));
}

export function classifyGaze(pose: FacePose): GazeState {
  const isHeadTurnedAway =
    getYawDeviationDeg(pose.headYawDeg, pose.bearingDeg) > MAX_HEAD_YAW_DEG ||
    Math.abs(pose.headPitchDeg) > MAX_HEAD_PITCH_DEG;
  if (isHeadTurnedAway) {
    return 'averted';
  }
  if (pose.upperLidHeight < MIN_UPPER_LID_HEIGHT) {
    return 'lidsLowered';
  }
  const gazeYawDeg = pose.headYawDeg + IRIS_OFFSET_TO_DEG * pose.irisOffsetX;
  return getYawDeviationDeg(gazeYawDeg, pose.bearingDeg) <= MAX_GAZE_YAW_DEG
    ? 'eyeContact'
    : 'averted';
}
