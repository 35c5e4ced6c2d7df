import type { GraphModel } from '@tensorflow/tfjs-converter';

import type { Frame } from '../../media/decodeFrames';
import { getLandmark, runImageModel } from './faceModels';
import type { FaceMesh } from './fitFaceMesh';
import {
  cropRegion,
  getAngleRad,
  getDistance,
  getMidpoint,
  getOffsetAlongAxes,
  type Point,
} from './region';

/** Offsets from the midpoint of an eye's corners, as shares of the eye's width. */
export interface EyeMeasurement {
  /** Positive toward the right of the upright image. */
  irisOffsetX: number;
  upperLidHeight: number;
}

const INPUT_SIZE = 64;
const REGION_TO_EYE_RATIO = 2.3;
const LANDMARK_INDEXES = { outerCorner: 0, innerCorner: 8, upperLid: 12, iris: 71 };

function cropEye(frame: Frame, corners: [Point, Point], isMirrored: boolean): Float32Array {
  const region = {
    center: getMidpoint(...corners),
    size: REGION_TO_EYE_RATIO * getDistance(...corners),
    angleRad: getAngleRad(...corners),
    isMirrored,
  };
  return cropRegion(frame, region, INPUT_SIZE);
}

function measureEye(coordinates: Float32Array): EyeMeasurement {
  const corners = [
    getLandmark(coordinates, LANDMARK_INDEXES.outerCorner),
    getLandmark(coordinates, LANDMARK_INDEXES.innerCorner),
  ] as const;
  const getOffset = (landmarkIndex: number): Point =>
    getOffsetAlongAxes(
      getMidpoint(...corners),
      getLandmark(coordinates, landmarkIndex),
      getAngleRad(...corners),
    );
  const eyeWidth = getDistance(...corners);
  return {
    irisOffsetX: getOffset(LANDMARK_INDEXES.iris).x / eyeWidth,
    upperLidHeight: -getOffset(LANDMARK_INDEXES.upperLid).y / eyeWidth,
  };
}

/** Averages both eyes. MediaPipe Iris models the left eye, so the right one is mirrored. */
export function measureEyes(model: GraphModel, frame: Frame, mesh: FaceMesh): EyeMeasurement {
  const crops = [
    cropEye(frame, mesh.leftEyeCorners, false),
    cropEye(frame, mesh.rightEyeCorners, true),
  ];
  const [coordinates] = runImageModel(model, crops, INPUT_SIZE, ['Identity']);
  const left = measureEye(coordinates);
  const mirroredRight = measureEye(coordinates.subarray(coordinates.length / crops.length));
  return {
    irisOffsetX: (left.irisOffsetX - mirroredRight.irisOffsetX) / 2,
    upperLidHeight: (left.upperLidHeight + mirroredRight.upperLidHeight) / 2,
  };
}
