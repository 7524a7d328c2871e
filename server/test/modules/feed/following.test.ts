import { expect, it } from 'vitest';
import {
  createCreatorWithEpisode,
  createEpisode,
  createProduction,
  createSeries,
  createViewer,
} from '../../support/factories.ts';
import { getDateDaysAgo, getFeedIds, getFeedPage, insertFollow } from '../../support/feeds.ts';
import { createClient } from '../../support/test-server.ts';

const query = { tab: 'following' };

it('merges followed series, creators and productions newest first', async () => {
  const oldest = await createCreatorWithEpisode({ publishedAt: getDateDaysAgo(3) });
  const newest = await createCreatorWithEpisode({ publishedAt: getDateDaysAgo(1) });
  const production = await createProduction(oldest.creator);
  const middleEpisode = await createEpisode(await createSeries(production), {
    publishedAt: getDateDaysAgo(2),
  });
  const viewer = await createViewer();
  for (const target of [oldest.series, newest.creator, production])
    await insertFollow(viewer, target);

  const ids = await getFeedIds(viewer.client, query);

  expect(ids).toEqual([newest.episode.id, middleEpisode.id, oldest.episode.id]);
});

it('lists an episode once when both its series and its owner are followed', async () => {
  const { creator, series, episode } = await createCreatorWithEpisode();
  const viewer = await createViewer();
  await insertFollow(viewer, creator);
  await insertFollow(viewer, series);

  expect(await getFeedIds(viewer.client, query)).toEqual([episode.id]);
});

it('is empty for a viewer who follows nothing', async () => {
  const { creator } = await createCreatorWithEpisode();
  await insertFollow(await createViewer(), creator);
  const viewer = await createViewer();

  expect(await getFeedPage(viewer.client, query)).toEqual({ items: [], nextCursor: null });
});

it('rejects a signed-out request with 401', async () => {
  const response = await createClient().get('/feed').query(query);

  expect(response.status).toBe(401);
});
