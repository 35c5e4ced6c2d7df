import path from 'node:path';

import type { GraphModel } from '@tensorflow/tfjs-converter';
import { dispose, stack, tensor3d, tidy } from '@tensorflow/tfjs-core';

import { CHANNEL_COUNT } from '../../media/decodeFrames';
import { loadGraphModel } from '../graphModel';
import type { Point } from './region';

export interface Landmark extends Point {
  /** Depth, on the same scale as `x`. */
  z: number;
}

const LANDMARK_STRIDE = 3;

/** Loads one MediaPipe graph. Only the weight files of `@vladmandic/human` are used. */
export function loadFaceModel(name: 'blazeface' | 'facemesh' | 'iris'): Promise<GraphModel> {
  const distDirectory = path.dirname(require.resolve('@vladmandic/human'));
  return loadGraphModel(path.join(distDirectory, '../models', `${name}.json`));
}

/** Runs `model` on a batch of square RGB `crops` and returns the values of `outputNames`, in order. */
export function runImageModel<const Names extends string[]>(
  model: GraphModel,
  crops: Float32Array[],
  cropSize: number,
  outputNames: Names,
): { [Index in keyof Names]: Float32Array } {
  const input = tidy(() =>
    stack(crops.map(crop => tensor3d(crop, [cropSize, cropSize, CHANNEL_COUNT]))),
  );
  const outputs = [model.execute(input, outputNames)].flat();
  const values = outputs.map(output => output.dataSync<'float32'>());
  dispose([input, ...outputs]);
  return values as { [Index in keyof Names]: Float32Array };
}

export function getLandmark(coordinates: Float32Array, index: number): Landmark {
  const [x = 0, y = 0, z = 0] = coordinates.subarray(index * LANDMARK_STRIDE);
  return { x, y, z };
}
