import type { Database } from '../../db/client.ts';
import { rerankerModels } from '../../db/schema/index.ts';
import { computeDotProduct, type FeatureVector } from './features.ts';
import type { Candidate } from './find-candidates.ts';

export interface RerankerCandidate extends Candidate {
  features: FeatureVector;
}

export interface Reranker {
  /** `candidates` is in scored order. Returns their ids, best first. */
  rank(topTags: string[], candidates: RerankerCandidate[]): Promise<string[]>;
}

/** Orders by the trained logistic regression, and keeps the scored order until there is one. */
export function createModelReranker(db: Database): Reranker {
  const modelQuery = db.select().from(rerankerModels).prepare('load_reranker_model');
  return {
    // The tagCosine feature already covers all of the viewer's tags, so topTags is not read.
    async rank(_topTags, candidates) {
      const [model] = await modelQuery.execute();
      if (!model) return candidates.map(({ id }) => id);
      return candidates
        .map(({ id, features }) => ({ id, logit: computeDotProduct(model.coefficients, features) }))
        .sort((left, right) => right.logit - left.logit)
        .map(({ id }) => id);
    },
  };
}
