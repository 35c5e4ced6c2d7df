export function computeSum(values: Iterable<number>): number {
  let sum = 0;
  for (const value of values) {
    sum += value;
  }
  return sum;
}

/** Returns 0 if `values` is empty. */
export function computeMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** Interpolates linearly between ranks. Returns 0 if `values` is empty. */
export function computeQuantile(values: readonly number[], probability: number): number {
  const sorted = Float64Array.from(values).sort();
  const rank = probability * (sorted.length - 1);
  const lower = sorted[Math.floor(rank)] ?? 0;
  const upper = sorted[Math.ceil(rank)] ?? 0;
  return lower + (upper - lower) * (rank - Math.floor(rank));
}

/** Maps `zeroAt` to 0 and `oneAt` to 1, linearly, and clamps the result to that range. */
export function scaleToUnit(value: number, zeroAt: number, oneAt: number): number {
  return Math.min(1, Math.max(0, (value - zeroAt) / (oneAt - zeroAt)));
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
