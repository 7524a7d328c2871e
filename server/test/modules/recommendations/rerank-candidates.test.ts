import { randomUUID } from 'node:crypto';
import { register } from 'prom-client';
import { expect, it, onTestFinished, vi } from 'vitest';
import { rerankCandidates } from '../../../src/modules/recommendations/rerank-candidates.ts';
import { createFakeReranker } from '../../fakes/fake-reranker.ts';
import { getIds } from '../../support/catalog-queries.ts';
import { createCatalog, createViewerWithWeights, getFeedIds } from '../../support/feeds.ts';
import { dependencies, logLines } from '../../support/test-server.ts';

async function requestRerankedFeed(reranker, { seriesCount = 3, tagWeights = undefined } = {}) {
  dependencies.reranker = reranker;
  const { episodes } = await createCatalog({ seriesCount });
  const viewer = await createViewerWithWeights(tagWeights);
  return { scoredIds: getIds(episodes), feedIds: await getFeedIds(viewer.client) };
}

it("serves the Reranker's order", async () => {
  const { feedIds, scoredIds } = await requestRerankedFeed(createFakeReranker());

  expect(feedIds).toEqual(scoredIds.toReversed());
});

it('passes the 40 best candidates in scored order', async () => {
  const reranker = createFakeReranker();

  const { scoredIds } = await requestRerankedFeed(reranker, { seriesCount: 42 });

  expect(getIds(reranker.calls[0].candidates)).toEqual(scoredIds.slice(0, 40));
});

it('passes the tags with a positive weight, highest first', async () => {
  const reranker = createFakeReranker();

  await requestRerankedFeed(reranker, { tagWeights: { action: 1, horror: -2, romance: 3 } });

  expect(reranker.calls[0].topTags).toEqual(['romance', 'action']);
});

it.each(['timeout', 'fail'])('serves the scored order in the Reranker mode %s', async (mode) => {
  const reranker = createFakeReranker(mode);

  const { feedIds, scoredIds } = await requestRerankedFeed(reranker);

  expect(reranker.calls).toHaveLength(1);
  expect(feedIds).toEqual(scoredIds);
});

it('waits 3 s for the Reranker', async () => {
  dependencies.reranker = createFakeReranker('timeout');
  const request = { viewerId: randomUUID(), tagWeights: {} };
  const candidate = { id: randomUUID(), seriesId: randomUUID(), tags: [] };
  vi.useFakeTimers({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  onTestFinished(() => vi.useRealTimers());

  const endTimeMs = rerankCandidates(dependencies, request, [candidate]).then(() => Date.now());
  await vi.advanceTimersByTimeAsync(4000);

  expect(await endTimeMs).toBe(3000);
});

it('serves the scored order when the answer is not a list', async () => {
  const { feedIds, scoredIds } = await requestRerankedFeed(
    createFakeReranker('answer', () => null),
  );

  expect(feedIds).toEqual(scoredIds);
});

it.each([
  ['drops unknown ids', (ids) => [randomUUID(), ids[2], 'abc', ids[0], ids[1]]],
  ['drops duplicate ids', (ids) => [ids[2], ids[2], ids[0], ids[1], ids[0]]],
  ['appends missing ids in scored order', (ids) => [ids[2]]],
])('%s', async (_name, orderIds) => {
  const { feedIds, scoredIds } = await requestRerankedFeed(createFakeReranker('answer', orderIds));

  expect(feedIds).toEqual([scoredIds[2], scoredIds[0], scoredIds[1]]);
});

it('counts a fallback', async () => {
  register.resetMetrics();

  await requestRerankedFeed(createFakeReranker('fail'));

  expect(await register.metrics()).toContain('reranker_fallbacks_total 1\n');
});

it('logs the cause of a fallback', async () => {
  await requestRerankedFeed(createFakeReranker('fail'));

  expect(logLines.join()).toContain('The fake Reranker is set to fail');
});
