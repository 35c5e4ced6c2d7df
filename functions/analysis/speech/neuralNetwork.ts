import { computeWeightedSum } from './statistics';

/** A binary classifier with one hidden layer of rectified linear units. */
export interface NetworkCoefficients {
  hiddenUnits: { inputWeights: number[]; bias: number; outputWeight: number }[];
  outputBias: number;
}

/** Returns the probability of the positive class. */
export type Classifier = (features: Float64Array) => number;

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function createClassifier({ hiddenUnits, outputBias }: NetworkCoefficients): Classifier {
  const units = hiddenUnits.map(unit => ({
    ...unit,
    inputWeights: new Float64Array(unit.inputWeights),
  }));
  const inputCount = units[0]?.inputWeights.length;
  return features => {
    if (features.length !== inputCount) {
      throw new Error(
        `The network has ${inputCount} inputs, but features has length ${features.length}.`,
      );
    }
    let logit = outputBias;
    for (const { inputWeights, bias, outputWeight } of units) {
      logit += outputWeight * Math.max(0, bias + computeWeightedSum(inputWeights, features));
    }
    return computeSigmoid(logit);
  };
}
