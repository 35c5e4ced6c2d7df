import type { GraphModel } from '@tensorflow/tfjs-converter';

import type { Frame } from '../../media/decodeFrames';
import { getLandmark, type Landmark, runImageModel } from './faceModels';
import {
  convertToDegrees,
  cropRegion,
  getAngleRad,
  getDistance,
  getMidpoint,
  mapToFrame,
  type Point,
  type Region,
} from './region';

/** Left and right are as seen in the upright image. */
export interface FaceMesh {
  /** The crop that is centered on this mesh. */
  region: Region;
  faceProbability: number;
  /** Relative to the line from the face to the lens. Positive toward the right. */
  headYawDeg: number;
  /** Positive downward. */
  headPitchDeg: number;
  leftEyeCorners: [Point, Point];
  rightEyeCorners: [Point, Point];
}

const INPUT_SIZE = 192;
const MIN_FACE_PROBABILITY = 0.5;
const REGION_TO_FACE_RATIO = 1.5;
const LANDMARK_INDEXES = {
  forehead: 10,
  chin: 152,
  leftCheek: 234,
  rightCheek: 454,
  leftEyeOuter: 33,
  leftEyeInner: 133,
  rightEyeInner: 362,
  rightEyeOuter: 263,
};

type LandmarkName = keyof typeof LANDMARK_INDEXES;

function getDepthAngleDeg(from: Landmark, to: Landmark): number {
  return convertToDegrees(Math.atan2(to.z - from.z, getDistance(from, to)));
}

/** Fits MediaPipe Face Mesh to `region`. Returns null if it holds no face. */
export function fitFaceMesh(model: GraphModel, frame: Frame, region: Region): FaceMesh | null {
  const [coordinates, [faceProbability = 0]] = runImageModel(
    model,
    [cropRegion(frame, region, INPUT_SIZE)],
    INPUT_SIZE,
    ['Identity_2', 'Identity_1'],
  );
  if (faceProbability < MIN_FACE_PROBABILITY) {
    return null;
  }

  const getCropPoint = (name: LandmarkName): Landmark =>
    getLandmark(coordinates, LANDMARK_INDEXES[name]);
  const getFramePoint = (name: LandmarkName): Point =>
    mapToFrame(getCropPoint(name), region, INPUT_SIZE);
  const verticalAxis = [getFramePoint('forehead'), getFramePoint('chin')] as const;
  const horizontalAxis = [getFramePoint('leftCheek'), getFramePoint('rightCheek')] as const;
  return {
    region: {
      center: getMidpoint(getMidpoint(...verticalAxis), getMidpoint(...horizontalAxis)),
      size:
        REGION_TO_FACE_RATIO *
        Math.max(getDistance(...verticalAxis), getDistance(...horizontalAxis)),
      angleRad: getAngleRad(getFramePoint('leftEyeOuter'), getFramePoint('rightEyeOuter')),
    },
    faceProbability,
    headYawDeg: getDepthAngleDeg(getCropPoint('leftCheek'), getCropPoint('rightCheek')),
    headPitchDeg: getDepthAngleDeg(getCropPoint('forehead'), getCropPoint('chin')),
    leftEyeCorners: [getFramePoint('leftEyeOuter'), getFramePoint('leftEyeInner')],
    rightEyeCorners: [getFramePoint('rightEyeInner'), getFramePoint('rightEyeOuter')],
  };
}
