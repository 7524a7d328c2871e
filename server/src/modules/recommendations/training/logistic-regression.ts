import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  computeDotProduct,
  FEATURE_NAMES,
  type FeatureName,
  type FeatureVector,
} from '../features.ts';

const ITERATION_COUNT = 200;
const LEARNING_RATE = 1;

export interface Example {
  features: FeatureVector;
  isPositive: boolean;
}

function createVector(getValue: (name: FeatureName) => number): FeatureVector {
  return {
    tagCosine: getValue('tagCosine'),
    trending: getValue('trending'),
    coWatch: getValue('coWatch'),
  };
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Gives each feature mean 0 and variance 1, so that one learning rate suits them all. */
function standardizeExamples(examples: Example[]) {
  const means = createVector((name) => computeMean(examples.map(({ features }) => features[name])));
  const scales = createVector((name) => {
    const variance = computeMean(
      examples.map(({ features }) => (features[name] - means[name]) ** 2),
    );
    return variance > Number.EPSILON ? Math.sqrt(variance) : 1;
  });
  const standardizedExamples = examples.map(({ features, isPositive }) => ({
    features: createVector((name) => (features[name] - means[name]) / scales[name]),
    isPositive,
  }));
  return { standardizedExamples, scales };
}

/** Gradient descent on the log loss. The intercept is not returned, because it changes no order. */
export async function fitLogisticRegression(examples: Example[]): Promise<FeatureVector> {
  const { standardizedExamples, scales } = standardizeExamples(examples);
  const stepSize = LEARNING_RATE / examples.length;
  let coefficients = createVector(() => 0);
  let intercept = 0;

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const gradient = createVector(() => 0);
    let interceptGradient = 0;
    for (const { features, isPositive } of standardizedExamples) {
      const logit = intercept + computeDotProduct(coefficients, features);
      const residual = 1 / (1 + Math.exp(-logit)) - Number(isPositive);
      interceptGradient += residual;
      for (const name of FEATURE_NAMES) gradient[name] += residual * features[name];
    }
    intercept -= stepSize * interceptGradient;
    // Each feature measures interest, so a negative coefficient would only fit noise in a small log.
    coefficients = createVector((name) =>
      Math.max(0, coefficients[name] - stepSize * gradient[name]),
    );
    await yieldToEventLoop();
  }
  return createVector((name) => coefficients[name] / scales[name]);
}
