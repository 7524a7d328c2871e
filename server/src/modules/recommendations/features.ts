export const FEATURE_NAMES = ['tagCosine', 'trending', 'coWatch'] as const;

export type FeatureName = (typeof FEATURE_NAMES)[number];
export type FeatureVector = Record<FeatureName, number>;

interface FeatureInputs {
  tagWeights: Map<string, number>;
  /** The number of series that the viewer has completed or liked an episode of. */
  positiveSeriesCount: number;
  tags: string[];
  trendingCount: number;
  /** The series' similarity to each of its neighbors that is a positive series of the viewer. */
  similarities: number[];
}

function computeTagCosine(tagWeights: Map<string, number>, tags: string[]): number {
  const dotProduct = tags.reduce((sum, tag) => sum + (tagWeights.get(tag) ?? 0), 0);
  if (dotProduct === 0) return 0;
  return dotProduct / (Math.hypot(...tagWeights.values()) * Math.sqrt(tags.length));
}

/** The features of one viewer and one series, for both training and ranking. */
export function computeFeatures(inputs: FeatureInputs): FeatureVector {
  const similaritySum = inputs.similarities.reduce((sum, similarity) => sum + similarity, 0);
  return {
    tagCosine: computeTagCosine(inputs.tagWeights, inputs.tags),
    trending: Math.log1p(inputs.trendingCount),
    coWatch: Math.sqrt(similaritySum / Math.max(inputs.positiveSeriesCount, 1)),
  };
}

export function computeDotProduct(left: FeatureVector, right: FeatureVector): number {
  return FEATURE_NAMES.reduce((sum, name) => sum + left[name] * right[name], 0);
}
