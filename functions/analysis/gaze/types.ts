import type { TimeSpan } from '@/domain/feedback';

export interface GazeAnalysis {
  sampledFrameCount: number;
  /** Sampled frames in which the speaker's face was found. */
  faceFrameCount: number;
  eyeContactFrameCount: number;
  /** Spans in which the face was visible and looked away from the camera, in time order. */
  aversions: TimeSpan[];
}
