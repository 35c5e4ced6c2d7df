import { createClassifier } from '@/functions/analysis/speech/neuralNetwork';

import { trainNetwork } from './trainNetwork';

describe('trainNetwork', () => {
  it('learns a non-linear rule from features that are not standardized', () => {
    const examples = [100, 200, 300, 400, 500].map(value => ({
      features: new Float64Array(8).fill(value),
      isPositive: value === 100 || value === 500,
    }));

    const classify = createClassifier(
      trainNetwork(examples, { hiddenUnitCount: 8, stepCount: 200 }),
    );

    expect(examples.map(({ features }) => classify(features) > 0.5)).toEqual(
      examples.map(({ isPositive }) => isPositive),
    );
  });
});
