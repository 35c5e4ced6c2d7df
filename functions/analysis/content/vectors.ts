export type Vector = readonly number[];

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for an empty list. */
export function computeMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

export function computeDotProduct(left: Vector, right: Vector): number {
  return left.reduce((sum, value, index) => sum + value * (right[index] ?? 0), 0);
}

export function computeCentroid(vectors: readonly Vector[]): Vector {
  return (vectors[0] ?? []).map((_, index) =>
    computeMean(vectors.map(vector => vector[index] ?? 0)),
  );
}

export function normalizeVector(vector: Vector): Vector {
  const norm = Math.hypot(...vector);
  return vector.map(value => value / norm);
}

/** Maps `value` linearly so that `zeroAt` gives 0 and `oneAt` gives 1, and clamps it to 0-1. */
export function rescaleValue(value: number, [zeroAt, oneAt]: readonly [number, number]): number {
  return Math.min(1, Math.max(0, (value - zeroAt) / (oneAt - zeroAt)));
}
