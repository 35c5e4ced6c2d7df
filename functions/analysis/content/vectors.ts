import { computeMean } from '../speech/statistics';

export type Vector = readonly number[];

export function computeDotProduct(left: Vector, right: Vector): number {
  return left.reduce((sum, value, index) => sum + value * (right[index] ?? 0), 0);
}

export function computeCentroid(vectors: readonly Vector[]): Vector {
  return (vectors[0] ?? []).map((_, index) =>
    computeMean(vectors.map(vector => vector[index] ?? 0)),
  );
}

function normalizeVector(vector: Vector): Vector {
  const norm = Math.hypot(...vector);
  return vector.map(value => value / norm);
}

/** The unit vector along the centroid of `vectors`. Empty if `vectors` is empty. */
export function computeMeanDirection(vectors: readonly Vector[]): Vector {
  return normalizeVector(computeCentroid(vectors));
}

export function subtractVector(left: Vector, right: Vector, rightWeight = 1): Vector {
  return left.map((value, index) => value - rightWeight * (right[index] ?? 0));
}

/** The unit vector along `vector` - `weight` * `baseline`. */
export function subtractBaseline(vector: Vector, baseline: Vector, weight: number): Vector {
  return normalizeVector(subtractVector(vector, baseline, weight));
}

/** The largest dot product of any of `vectors` with `direction`, and at least 0. */
export function computeMaxSimilarity(vectors: readonly Vector[], direction: Vector): number {
  return Math.max(0, ...vectors.map(vector => computeDotProduct(vector, direction)));
}
