import type { GraphModel } from '@tensorflow/tfjs-converter';

import type { Frame } from '../../media/decodeFrames';
import { runImageModel } from './faceModels';
import {
  cropRegion,
  getAngleRad,
  getDistance,
  getFrameCenter,
  mapToFrame,
  type Point,
  type Region,
} from './region';

interface FaceDetection {
  /** The crop that the mesh model expects. */
  region: Region;
  logit: number;
}

interface AnchorGrid {
  cellSize: number;
  anchorsPerCell: number;
}

const INPUT_SIZE = 256;
// BlazeFace predicts a logit and a box for each anchor of two grids, relative to the cell's center.
const FINE_GRID: AnchorGrid = { cellSize: 16, anchorsPerCell: 2 };
const COARSE_GRID: AnchorGrid = { cellSize: 32, anchorsPerCell: 6 };
/** The layout of one anchor's regression values. */
const BOX = { stride: 16, center: 0, width: 2, firstEye: 4, secondEye: 6 };
const REGION_TO_BOX_RATIO = 1.7;
/** Upright faces score above this. An inverted face scores below it, with its eyes swapped. */
const MIN_UPRIGHT_LOGIT = 1.9;

function decodeGrid(
  grid: AnchorGrid,
  logits: Float32Array,
  boxes: Float32Array,
  searchRegion: Region,
): FaceDetection[] {
  const columnCount = INPUT_SIZE / grid.cellSize;
  return [...logits].flatMap((logit, anchorIndex) => {
    if (logit < 0) {
      return [];
    }
    const cellIndex = Math.floor(anchorIndex / grid.anchorsPerCell);
    const anchorX = ((cellIndex % columnCount) + 0.5) * grid.cellSize;
    const anchorY = (Math.floor(cellIndex / columnCount) + 0.5) * grid.cellSize;
    const box = boxes.subarray(anchorIndex * BOX.stride);
    const getPoint = (offset: number): Point =>
      mapToFrame(
        { x: anchorX + box[offset]!, y: anchorY + box[offset + 1]! },
        searchRegion,
        INPUT_SIZE,
      );
    const region = {
      center: getPoint(BOX.center),
      size: (REGION_TO_BOX_RATIO * box[BOX.width]! * searchRegion.size) / INPUT_SIZE,
      angleRad: getAngleRad(getPoint(BOX.firstEye), getPoint(BOX.secondEye)),
    };
    return [{ region, logit }];
  });
}

function suppressDuplicates(detections: FaceDetection[]): FaceDetection[] {
  const faces: FaceDetection[] = [];
  for (const detection of detections.toSorted((a, b) => b.logit - a.logit)) {
    const isDuplicate = faces.some(
      ({ region }) =>
        getDistance(region.center, detection.region.center) < region.size / REGION_TO_BOX_RATIO / 2,
    );
    if (!isDuplicate) {
      faces.push(detection);
    }
  }
  return faces;
}

/** Returns the faces in a view of `frame` that is rotated by `angleRad`, most certain first. */
function detectInView(model: GraphModel, frame: Frame, angleRad: number): FaceDetection[] {
  const searchRegion = {
    center: getFrameCenter(frame),
    size: Math.max(frame.width, frame.height),
    angleRad,
  };
  const crop = cropRegion(frame, searchRegion, INPUT_SIZE).map(value => 2 * value - 1);
  const [fineLogits, coarseLogits, fineBoxes, coarseBoxes] = runImageModel(
    model,
    [crop],
    INPUT_SIZE,
    ['Identity', 'Identity_1', 'Identity_2', 'Identity_3'],
  );
  return suppressDuplicates([
    ...decodeGrid(FINE_GRID, fineLogits, fineBoxes, searchRegion),
    ...decodeGrid(COARSE_GRID, coarseLogits, coarseBoxes, searchRegion),
  ]);
}

/** Finds the faces in `frame`, at any angle, with BlazeFace. */
export function detectFaces(model: GraphModel, frame: Frame): Region[] {
  const getBestLogit = (detections: FaceDetection[]): number => detections[0]?.logit ?? 0;
  const upright = detectInView(model, frame, 0);
  const inverted =
    getBestLogit(upright) < MIN_UPRIGHT_LOGIT ? detectInView(model, frame, Math.PI) : [];
  const detections = getBestLogit(inverted) > getBestLogit(upright) ? inverted : upright;
  return detections.map(detection => detection.region);
}
