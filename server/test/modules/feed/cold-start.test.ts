import { expect, it } from 'vitest';
import { feedRankings } from '../../../src/db/schema/index.ts';
import { createFakeReranker } from '../../fakes/fake-reranker.ts';
import { getIds } from '../../support/catalog-queries.ts';
import { createCreatorWithEpisode, createViewer } from '../../support/factories.ts';
import {
  createCatalog,
  createViewerWithWeights,
  getDateDaysAgo,
  getFeedIds,
  getFeedPage,
  insertWatchEvent,
} from '../../support/feeds.ts';
import { createClient, dependencies } from '../../support/test-server.ts';

it('orders by likes of the last 7 days, not by all likes', async () => {
  const { episode: recentlyLiked } = await createCreatorWithEpisode({
    likeCount: 2,
    recentLikeCount: 2,
  });
  const { episode: formerlyLiked } = await createCreatorWithEpisode({
    likeCount: 90,
    recentLikeCount: 1,
  });

  expect(await getFeedIds(createClient())).toEqual([recentlyLiked.id, formerlyLiked.id]);
});

it('orders episodes with equal likes newest first', async () => {
  const { episode: older } = await createCreatorWithEpisode({ publishedAt: getDateDaysAgo(2) });
  const { episode: newer } = await createCreatorWithEpisode({ publishedAt: getDateDaysAgo(1) });

  expect(await getFeedIds(createClient())).toEqual([newer.id, older.id]);
});

it('reads past a long series to fill the page', async () => {
  const { episodes } = await createCatalog({ seriesCount: 1, episodesPerSeries: 45 });
  const { episode: unliked } = await createCreatorWithEpisode();

  expect(await getFeedIds(createClient())).toEqual(getIds([episodes[0], episodes[1], unliked]));
});

it.each([
  ['no preferences', () => createViewer()],
  ['only undone reactions', () => createViewerWithWeights({})],
])(
  'gives a viewer with %s the cold-start order, without reranking',
  async (_name, createNewViewer) => {
    dependencies.reranker = createFakeReranker();
    const { episodes } = await createCatalog({ seriesCount: 3 });
    const viewer = await createNewViewer();

    const ids = await getFeedIds(viewer.client);

    expect(ids).toEqual(getIds(episodes));
    expect(dependencies.reranker.calls).toEqual([]);
  },
);

it('ends the cold start with a watch event that changed no tag weight', async () => {
  dependencies.reranker = createFakeReranker();
  const { episode } = await createCreatorWithEpisode();
  const viewer = await createViewer();
  await insertWatchEvent(viewer, episode, { completed: false });

  await getFeedPage(viewer.client);

  expect(dependencies.reranker.calls).toHaveLength(1);
});

it('stores no ranking for a signed-out first page', async () => {
  await createCatalog({ seriesCount: 11 });

  await getFeedPage(createClient());

  expect(await dependencies.db.$count(feedRankings)).toBe(0);
});

it('returns an empty page without a cursor for an empty catalog', async () => {
  expect(await getFeedPage(createClient())).toEqual({ items: [], nextCursor: null });
});
