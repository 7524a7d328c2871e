import { beforeEach, describe, expect, it } from 'vitest';
import { getPastDate, HOUR_MS } from '../../../src/time.ts';
import { getAllIds } from '../../support/catalog-queries.ts';
import {
  createCreator,
  createCreatorWithEpisode,
  createEpisode,
  createProduction,
  createViewer,
} from '../../support/factories.ts';
import {
  repeatInSequence,
  deleteTarget,
  postTarget,
  postWatchEvent,
  updateEpisodeRow,
} from '../../support/viewer-actions.ts';

let viewer;
let creator;
let series;
let episode;

beforeEach(async () => {
  viewer = await createViewer();
  ({ creator, series, episode } = await createCreatorWithEpisode());
});

describe.each([
  ['/library?section=favorites', () => postTarget(viewer, '/favorites', series).expect(200)],
  ['/library?section=liked', () => postTarget(viewer, '/likes', episode).expect(200)],
  ['/library?section=history', () => postWatchEvent(viewer, episode, 10).expect(204)],
  ['/me/follows', () => postTarget(viewer, '/follows', series).expect(200)],
])('%s', (path, addItem) => {
  it('lists an item for its user only', async () => {
    await addItem();

    expect(await getAllIds(viewer.client, path)).toHaveLength(1);
    expect(await getAllIds(creator.client, path)).toEqual([]);
  });

  it.each([{ visibility: 'private' }, { moderationState: 'hidden' }])(
    'omits work with %o',
    async (values) => {
      await addItem();

      await updateEpisodeRow(episode, values);

      expect(await getAllIds(viewer.client, path)).toEqual([]);
    },
  );
});

it('lists favorites of all three types, newest first', async () => {
  const production = await createProduction(creator);
  for (const target of [series, creator, production])
    await postTarget(viewer, '/favorites', target);

  const response = await viewer.client.get('/library?section=favorites');

  expect(response.body.items).toMatchObject([
    { type: 'profile', profile: { type: 'production', id: production.id } },
    { type: 'profile', profile: { type: 'creator', id: creator.id } },
    { type: 'series', series: { id: series.id, isFavorited: true } },
  ]);
});

it('pages through follows', async () => {
  const creators = await repeatInSequence(23, () => createCreator());
  for (const target of creators) await postTarget(viewer, '/follows', target);

  const ids = await getAllIds(viewer.client, '/me/follows');

  expect(ids).toEqual(creators.map(({ id }) => id).reverse());
});

describe('liked', () => {
  it('lists episodes but not profiles', async () => {
    await postTarget(viewer, '/likes', episode);
    await postTarget(viewer, '/likes', creator);

    expect(await getAllIds(viewer.client, '/library?section=liked')).toEqual([episode.id]);
  });

  it('is empty after the like is removed', async () => {
    await postTarget(viewer, '/likes', episode);

    await deleteTarget(viewer, '/likes', episode);

    expect(await getAllIds(viewer.client, '/library?section=liked')).toEqual([]);
  });
});

describe('history', () => {
  const listHistory = (user) => getAllIds(user.client, '/library?section=history');

  it('moves a rewatched episode to the top', async () => {
    const secondEpisode = await createEpisode(series);

    for (const watched of [episode, secondEpisode, episode])
      await postWatchEvent(viewer, watched, 10);

    expect(await listHistory(viewer)).toEqual([episode.id, secondEpisode.id]);
  });

  it('pages through entries that have the same time', async () => {
    const at = getPastDate(HOUR_MS);
    const episodes = await repeatInSequence(23, () => createEpisode(series));
    for (const watched of episodes) await postWatchEvent(viewer, watched, 10, { at });

    const ids = await listHistory(viewer);

    expect(ids.sort()).toEqual(episodes.map(({ id }) => id).sort());
  });

  it("removes one entry of the caller's history", async () => {
    const secondEpisode = await createEpisode(series);
    await postWatchEvent(viewer, episode, 10);
    await postWatchEvent(viewer, secondEpisode, 10);
    await postWatchEvent(creator, episode, 10);

    await viewer.client.delete(`/history/${episode.id}`);

    expect(await listHistory(viewer)).toEqual([secondEpisode.id]);
    expect(await listHistory(creator)).toEqual([episode.id]);
  });

  it("clears only the caller's history", async () => {
    await postWatchEvent(viewer, episode, 10);
    await postWatchEvent(creator, episode, 10);

    await viewer.client.delete('/history');

    expect(await listHistory(viewer)).toEqual([]);
    expect(await listHistory(creator)).toEqual([episode.id]);
  });
});
