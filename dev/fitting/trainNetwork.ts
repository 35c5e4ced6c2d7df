import {
  computeSigmoid,
  type NetworkCoefficients,
} from '@/functions/analysis/speech/neuralNetwork';
import {
  computeMean,
  computeStandardDeviation,
  computeWeightedSum,
  createRandomGenerator,
} from '@/functions/analysis/speech/statistics';

const BATCH_SIZE = 256;
const INITIAL_LEARNING_RATE = 0.01;
const WEIGHT_DECAY = 0.1;
const INPUT_DROPOUT = 0.15;
const INITIAL_WEIGHT_RANGE = 0.15;
const INITIAL_OUTPUT_BIAS = -3;
const ADAM = { firstMomentRate: 0.1, secondMomentRate: 0.01, epsilon: 1e-8 };
const STANDARDIZATION_SAMPLE_SIZE = 10_000;

export interface TrainingExample {
  features: Float64Array;
  isPositive: boolean;
}

interface TrainingOptions {
  hiddenUnitCount: number;
  stepCount: number;
}

/** A parameter vector with its AdamW state. */
class Parameter {
  readonly gradient: Float64Array;
  private readonly firstMoment: Float64Array;
  private readonly secondMoment: Float64Array;

  constructor(
    readonly values: Float64Array,
    private readonly weightDecay: number,
  ) {
    this.gradient = new Float64Array(values.length);
    this.firstMoment = new Float64Array(values.length);
    this.secondMoment = new Float64Array(values.length);
  }

  addGradient(inputs: Float64Array, factor: number): void {
    const { gradient } = this;
    for (let index = 0; index < inputs.length; index++) {
      gradient[index]! += factor * inputs[index]!;
    }
  }

  applyGradient(learningRate: number): void {
    const { values, firstMoment, secondMoment } = this;
    this.gradient.forEach((gradient, index) => {
      firstMoment[index]! += ADAM.firstMomentRate * (gradient - firstMoment[index]!);
      secondMoment[index]! += ADAM.secondMomentRate * (gradient * gradient - secondMoment[index]!);
      const step = firstMoment[index]! / (Math.sqrt(secondMoment[index]!) + ADAM.epsilon);
      values[index]! -= learningRate * (step + this.weightDecay * values[index]!);
    });
    this.gradient.fill(0);
  }
}

/** Minimizes cross-entropy. The result takes raw features: standardization is folded into it. */
export function trainNetwork(
  examples: TrainingExample[],
  { hiddenUnitCount, stepCount }: TrainingOptions,
): NetworkCoefficients {
  const getRandom = createRandomGenerator(1);
  const drawExample = (): TrainingExample => examples[Math.floor(getRandom() * examples.length)]!;
  const createWeights = (length: number): Parameter =>
    new Parameter(
      Float64Array.from({ length }, () => INITIAL_WEIGHT_RANGE * (2 * getRandom() - 1)),
      WEIGHT_DECAY,
    );

  const sample = Array.from({ length: STANDARDIZATION_SAMPLE_SIZE }, drawExample);
  const columns = Array.from(drawExample().features, (_, index) =>
    sample.map(example => example.features[index]!),
  );
  const means = Float64Array.from(columns, computeMean);
  const scales = Float64Array.from(columns, column => 1 / (computeStandardDeviation(column) || 1));

  const featureCount = columns.length;
  // The last input is the constant 1, so the last weight of each hidden unit is its bias.
  const inputs = new Float64Array(featureCount + 1).fill(1);
  const hiddenUnits = Array.from({ length: hiddenUnitCount }, () => createWeights(inputs.length));
  const activations = new Float64Array(hiddenUnitCount);
  const outputWeights = createWeights(hiddenUnitCount);
  const outputBias = new Parameter(Float64Array.of(INITIAL_OUTPUT_BIAS), 0);

  function accumulateGradients({ features, isPositive }: TrainingExample): void {
    for (let index = 0; index < featureCount; index++) {
      const standardized = (features[index]! - means[index]!) * scales[index]!;
      inputs[index] = getRandom() < INPUT_DROPOUT ? 0 : standardized / (1 - INPUT_DROPOUT);
    }
    hiddenUnits.forEach((unit, index) => {
      activations[index] = Math.max(0, computeWeightedSum(unit.values, inputs));
    });
    const logit = outputBias.values[0]! + computeWeightedSum(outputWeights.values, activations);
    const error = (computeSigmoid(logit) - Number(isPositive)) / BATCH_SIZE;
    outputBias.gradient[0]! += error;
    outputWeights.addGradient(activations, error);
    hiddenUnits.forEach((unit, index) => {
      if (activations[index]! > 0) {
        unit.addGradient(inputs, error * outputWeights.values[index]!);
      }
    });
  }

  for (let step = 0; step < stepCount; step++) {
    Array.from({ length: BATCH_SIZE }, drawExample).forEach(accumulateGradients);
    for (const parameter of [...hiddenUnits, outputWeights, outputBias]) {
      parameter.applyGradient(INITIAL_LEARNING_RATE * (1 - step / stepCount));
    }
  }

  return {
    hiddenUnits: hiddenUnits.map(({ values }, unitIndex) => {
      const inputWeights = scales.map((scale, index) => scale * values[index]!);
      return {
        inputWeights: [...inputWeights],
        bias: values[featureCount]! - computeWeightedSum(inputWeights, means),
        outputWeight: outputWeights.values[unitIndex]!,
      };
    }),
    outputBias: outputBias.values[0]!,
  };
}
