type NumberList = readonly number[] | Float32Array;

export function computeSum(values: NumberList): number {
  let sum = 0;
  for (const value of values) {
    sum += value;
  }
  return sum;
}

/** Applies `weights` to the `values` that start at `firstIndex`. */
export function computeWeightedSum(
  weights: Float64Array,
  values: Float64Array,
  firstIndex = 0,
): number {
  let sum = 0;
  for (let index = 0; index < weights.length; index++) {
    sum += weights[index]! * values[firstIndex + index]!;
  }
  return sum;
}

/** Returns 0 if `values` is empty. */
export function computeMean(values: NumberList): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** The population standard deviation. Returns 0 if `values` is empty. */
export function computeStandardDeviation(values: NumberList): number {
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map(value => (value - mean) ** 2)));
}

/** Interpolates linearly between ranks. Returns 0 if `values` is empty. */
export function computeQuantile(values: NumberList, probability: number): number {
  const sorted = Float64Array.from(values).sort();
  const rank = probability * (sorted.length - 1);
  const lower = sorted[Math.floor(rank)] ?? 0;
  const upper = sorted[Math.ceil(rank)] ?? 0;
  return lower + (upper - lower) * (rank - Math.floor(rank));
}

export function computeMedian(values: NumberList): number {
  return computeQuantile(values, 0.5);
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Maps `zeroAt` to 0 and `oneAt` to 1, linearly, and clamps the result to that range. */
export function scaleToUnit(value: number, zeroAt: number, oneAt: number): number {
  return clampValue((value - zeroAt) / (oneAt - zeroAt), 0, 1);
}

const LEHMER_MULTIPLIER = 48_271;
const LEHMER_MODULUS = 2 ** 31 - 1;

/** A repeatable sequence of uniform numbers between 0 and 1. `seed` is a positive integer. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state / LEHMER_MODULUS;
  };
}
