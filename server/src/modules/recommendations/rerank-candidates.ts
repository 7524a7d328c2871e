import type { TagWeights } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { rerankerFallbacks } from '../../metrics.ts';
import { SECOND_MS } from '../../time.ts';
import { addFeatures } from './add-features.ts';
import type { Candidate, RankingRequest } from './find-candidates.ts';

const RERANKER_TIMEOUT_MS = 3 * SECOND_MS;
const TOP_TAG_COUNT = 10;

export function getTopTags(tagWeights: TagWeights): string[] {
  return Object.entries(tagWeights)
    .filter(([, weight]) => weight > 0)
    .sort(([, leftWeight], [, rightWeight]) => rightWeight - leftWeight)
    .slice(0, TOP_TAG_COUNT)
    .map(([tag]) => tag);
}

function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Returns each candidate's id once: in the Reranker's order, or else in scored order. */
export async function rerankCandidates(
  { db, reranker, logger }: Pick<Dependencies, 'db' | 'reranker' | 'logger'>,
  request: RankingRequest,
  candidates: Candidate[],
): Promise<string[]> {
  if (candidates.length === 0) return [];
  const scoredIds = candidates.map(({ id }) => id);
  try {
    const ranking = addFeatures(db, request, candidates).then((rerankerCandidates) =>
      reranker.rank(getTopTags(request.tagWeights), rerankerCandidates),
    );
    const rerankedIds = await rejectAfterTimeout(ranking, RERANKER_TIMEOUT_MS);
    const knownIds = rerankedIds.filter((id) => scoredIds.includes(id));
    return [...new Set([...knownIds, ...scoredIds])];
  } catch (error) {
    logger.warn({ err: error }, 'Reranker failed, so the scored order is used');
    rerankerFallbacks.inc();
    return scoredIds;
  }
}
