import { expect, it } from 'vitest';
import { createCreatorWithEpisode, createEpisode } from '../../support/factories.ts';
import {
  createCatalog,
  createViewerWithWeights,
  getDateDaysAgo,
  getFeedIds,
  insertWatchEvent,
} from '../../support/feeds.ts';

it('ranks a preferred tag first and a disliked tag last', async () => {
  const { episode: disliked } = await createCreatorWithEpisode(
    { likeCount: 3 },
    { tags: ['horror'] },
  );
  const { episode: preferred } = await createCreatorWithEpisode({}, { tags: ['日常'] });
  const { episode: neutral } = await createCreatorWithEpisode({ likeCount: 2 });
  const viewer = await createViewerWithWeights({ 日常: 1, horror: -0.5 });

  expect(await getFeedIds(viewer.client)).toEqual([preferred.id, neutral.id, disliked.id]);
});

it('ranks the lower episode number first among equal scores', async () => {
  const { series, episode: first } = await createCreatorWithEpisode({
    publishedAt: getDateDaysAgo(2),
  });
  const second = await createEpisode(series);
  const viewer = await createViewerWithWeights();

  expect(await getFeedIds(viewer.client)).toEqual([first.id, second.id]);
});

it('excludes an episode that was completed 29 days ago', async () => {
  const { episode } = await createCreatorWithEpisode();
  const viewer = await createViewerWithWeights();
  await insertWatchEvent(viewer, episode, { at: getDateDaysAgo(29) });

  expect(await getFeedIds(viewer.client)).toEqual([]);
});

it.each([
  ['completed 31 days ago', { at: getDateDaysAgo(31) }],
  ['watched in part', { completed: false }],
])('includes an episode that was %s', async (_name, eventValues) => {
  const { episode } = await createCreatorWithEpisode();
  const viewer = await createViewerWithWeights();
  await insertWatchEvent(viewer, episode, eventValues);

  expect(await getFeedIds(viewer.client)).toEqual([episode.id]);
});

it('includes an episode that another viewer completed', async () => {
  const { creator, episode } = await createCreatorWithEpisode();
  const viewer = await createViewerWithWeights();
  await insertWatchEvent(creator, episode);

  expect(await getFeedIds(viewer.client)).toEqual([episode.id]);
});

it('includes a just-published episode on the next refresh', async () => {
  await createCatalog({ seriesCount: 11 });
  const viewer = await createViewerWithWeights({ action: 3 });
  await getFeedIds(viewer.client);
  const { episode } = await createCreatorWithEpisode({}, { tags: ['action'] });

  const [firstId] = await getFeedIds(viewer.client);

  expect(firstId).toBe(episode.id);
});
