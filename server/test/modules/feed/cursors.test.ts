import { expect, it } from 'vitest';
import { feedRankings } from '../../../src/db/schema/index.ts';
import { encodeCursor } from '../../../src/http/pagination.ts';
import { deleteExpiredRankingsJob } from '../../../src/modules/feed/jobs.ts';
import { createFakeReranker } from '../../fakes/fake-reranker.ts';
import { getIds } from '../../support/catalog-queries.ts';
import { createViewer, insertRow } from '../../support/factories.ts';
import {
  createCatalog,
  createViewerWithWeights,
  getAllFeedPages,
  getDateDaysAgo,
  getFeedIds,
  getFeedPage,
} from '../../support/feeds.ts';
import { createClient, dependencies } from '../../support/test-server.ts';

async function createViewerWithCursor() {
  await createCatalog({ seriesCount: 1, episodesPerSeries: 6 });
  const viewer = await createViewerWithWeights();
  return { viewer, cursor: (await getFeedPage(viewer.client)).nextCursor };
}

it('serves 10 episodes a page, past the first 40', async () => {
  await createCatalog({ seriesCount: 43 });
  const viewer = await createViewerWithWeights();

  const pages = await getAllFeedPages(viewer.client);

  expect(pages.map((items) => items.length)).toEqual([10, 10, 10, 10, 3, 0]);
});

it('answers concurrent requests for one cursor with the same page', async () => {
  const { viewer, cursor } = await createViewerWithCursor();
  const reranker = createFakeReranker('answer', (ids) =>
    reranker.calls.length % 2 ? ids : ids.toReversed(),
  );
  dependencies.reranker = reranker;

  const pages = await Promise.all(
    Array.from({ length: 4 }, () => getFeedIds(viewer.client, { cursor })),
  );

  expect(pages).toEqual(Array(4).fill(pages[0]));
});

it.each([1, 2])('continues after sign-in from signed-out page %i', async (pageCount) => {
  const { episodes } = await createCatalog({ seriesCount: 1, episodesPerSeries: 6 });
  let cursor;
  for (let index = 0; index < pageCount; index++) {
    cursor = (await getFeedPage(createClient(), { cursor })).nextCursor;
  }
  const viewer = await createViewerWithWeights();

  const pages = await getAllFeedPages(viewer.client, { cursor });

  expect(getIds(pages.flat())).toEqual(getIds(episodes.slice(pageCount * 2)));
});

it.each([
  ['another viewer', async () => (await createViewer()).client],
  ['a signed-out viewer', async () => createClient()],
])("rejects a viewer's cursor from %s", async (_name, createOtherClient) => {
  const { cursor } = await createViewerWithCursor();
  const client = await createOtherClient();

  const response = await client.get('/feed').query({ cursor });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_cursor' } });
});

it('rejects the cursor of an expired ranking', async () => {
  const { viewer, cursor } = await createViewerWithCursor();
  await dependencies.db.update(feedRankings).set({ updatedAt: getDateDaysAgo(2) });

  const response = await viewer.client.get('/feed').query({ cursor });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_cursor' } });
});

it('deletes expired rankings only', async () => {
  await insertRow(feedRankings, { pages: [], updatedAt: getDateDaysAgo(2) });
  const currentRanking = await insertRow(feedRankings, { pages: [] });

  await deleteExpiredRankingsJob.run(dependencies, {});

  expect(await dependencies.db.select().from(feedRankings)).toEqual([currentRanking]);
});

it.each([
  ['an unknown tab', { tab: 'popular' }],
  ['a malformed For you cursor', { cursor: 'abc' }],
  ['a malformed Following cursor', { tab: 'following', cursor: 'abc' }],
  ['a cursor with an invalid id', { cursor: encodeCursor({ firstPageIds: ['abc'] }) }],
  ['an overlong cursor', { cursor: 'a'.repeat(1001) }],
])('rejects %s with 400', async (_name, query) => {
  const viewer = await createViewer();

  const response = await viewer.client.get('/feed').query(query);

  expect(response.status).toBe(400);
});
