import type { GraphModel } from '@tensorflow/tfjs-converter';

import type { Frame } from '../../media/decodeFrames';
import { getLandmark, runImageModel } from './faceModels';
import type { FaceMesh } from './fitFaceMesh';
import { cropRegion, getAngleRad, getDistance, getMidpoint, type Point } from './region';

/** Offsets from the midpoint of an eye's corners, as shares of the eye's width. */
export interface EyeMeasurement {
  /** Positive toward the right of the upright image. */
  irisOffsetX: number;
  irisHeight: number;
  upperLidHeight: number;
  lowerLidHeight: number;
}

const INPUT_SIZE = 64;
const REGION_TO_EYE_RATIO = 2.3;
const LANDMARK_INDEXES = { outerCorner: 0, lowerLid: 4, innerCorner: 8, upperLid: 12, iris: 71 };

function measureEye(
  model: GraphModel,
  frame: Frame,
  corners: [Point, Point],
  isMirrored: boolean,
): EyeMeasurement {
  const region = {
    center: getMidpoint(...corners),
    size: REGION_TO_EYE_RATIO * getDistance(...corners),
    angleRad: getAngleRad(...corners),
    isMirrored,
  };
  const [coordinates] = runImageModel(model, cropRegion(frame, region, INPUT_SIZE), INPUT_SIZE, [
    'Identity',
  ]);

  const outerCorner = getLandmark(coordinates, LANDMARK_INDEXES.outerCorner);
  const innerCorner = getLandmark(coordinates, LANDMARK_INDEXES.innerCorner);
  const midpoint = getMidpoint(outerCorner, innerCorner);
  const getOffset = (landmarkIndex: number): Point => {
    const landmark = getLandmark(coordinates, landmarkIndex);
    const distance = getDistance(midpoint, landmark) / getDistance(outerCorner, innerCorner);
    const angleRad = getAngleRad(midpoint, landmark) - getAngleRad(outerCorner, innerCorner);
    return { x: distance * Math.cos(angleRad), y: distance * Math.sin(angleRad) };
  };
  const iris = getOffset(LANDMARK_INDEXES.iris);
  return {
    irisOffsetX: isMirrored ? -iris.x : iris.x,
    irisHeight: -iris.y,
    upperLidHeight: -getOffset(LANDMARK_INDEXES.upperLid).y,
    lowerLidHeight: -getOffset(LANDMARK_INDEXES.lowerLid).y,
  };
}

/** Averages both eyes. MediaPipe Iris models the left eye, so the right one is mirrored. */
export function measureEyes(model: GraphModel, frame: Frame, mesh: FaceMesh): EyeMeasurement {
  const left = measureEye(model, frame, mesh.leftEyeCorners, false);
  const right = measureEye(model, frame, mesh.rightEyeCorners, true);
  const getMean = (name: keyof EyeMeasurement): number => (left[name] + right[name]) / 2;
  return {
    irisOffsetX: getMean('irisOffsetX'),
    irisHeight: getMean('irisHeight'),
    upperLidHeight: getMean('upperLidHeight'),
    lowerLidHeight: getMean('lowerLidHeight'),
  };
}
