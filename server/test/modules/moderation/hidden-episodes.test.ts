import { beforeEach, describe, expect, it } from 'vitest';
import { createCreatorWithEpisode, createEpisode, createViewer } from '../../support/factories.ts';
import { createModerator, hideEpisode } from '../../support/moderation.ts';
import { createClient, dependencies, getRequestPath } from '../../support/test-server.ts';
import { addViewerActivity } from '../../support/viewer-activity.ts';

let creator, series, episode, viewer;

beforeEach(async () => {
  ({ creator, series, episode } = await createCreatorWithEpisode(
    {},
    { title: 'Night Train', tags: ['fantasy'] },
  ));
  await dependencies.storage.writeObject(episode.videoKey, Buffer.from('video'));
  await dependencies.storage.writeObject(episode.poster.key, Buffer.from('poster'));
  viewer = await createViewer();
  await addViewerActivity(viewer, episode);
});

function getAsViewer(pathTemplate) {
  const values = {
    creatorId: creator.id,
    seriesId: series.id,
    episodeId: episode.id,
    videoKey: episode.videoKey,
    posterKey: episode.poster.key,
  };
  return viewer.client.get(pathTemplate.replace(/:(\w+)/, (_placeholder, name) => values[name]));
}

describe('for a viewer', () => {
  it.each([
    '/feed?tab=foryou',
    '/feed?tab=following',
    '/library?section=liked',
    '/library?section=history',
    '/library?section=favorites',
    '/notifications',
    '/discovery',
    '/search?q=night',
    '/series/:seriesId',
    '/series/:seriesId/episodes',
    '/share/series/:seriesId',
  ])('%s no longer refers to the episode or its poster', async (path) => {
    await createEpisode(series);
    await getAsViewer(path).expect(new RegExp(episode.id));

    await hideEpisode(episode);

    const response = await getAsViewer(path).expect(200);
    expect(response.text).not.toContain(episode.id);
  });

  it.each([
    '/search?q=night',
    '/discovery',
    '/discovery/tags/fantasy',
    '/library?section=favorites',
    '/me/follows',
    '/creators/:creatorId/series',
  ])('%s omits a series whose only episode is hidden', async (path) => {
    await getAsViewer(path).expect(new RegExp(series.id));

    await hideEpisode(episode);

    const response = await getAsViewer(path).expect(200);
    expect(response.text).not.toContain(series.id);
  });

  it.each([
    '/episodes/:episodeId',
    '/series/:seriesId',
    '/share/episodes/:episodeId',
    '/media/:videoKey',
    '/media/:posterKey',
  ])('%s answers 404', async (path) => {
    await getAsViewer(path).expect(200);

    await hideEpisode(episode);

    expect((await getAsViewer(path)).status).toBe(404);
  });

  it.each([
    ['/notifications/unread-count', 'count'],
    ['/creators/:creatorId', 'seriesCount'],
  ])('%s lowers its %s', async (path, field) => {
    const earlierResponse = await getAsViewer(path);

    await hideEpisode(episode);

    const laterResponse = await getAsViewer(path);
    expect([earlierResponse.body[field], laterResponse.body[field]]).toEqual([1, 0]);
  });

  it("the series' totals exclude the episode", async () => {
    await createEpisode(series, { durationSec: 45 });

    await hideEpisode(episode);

    const response = await getAsViewer('/series/:seriesId');
    expect(response.body).toMatchObject({ episodeCount: 1, totalDurationSec: 45, likeCount: 0 });
  });
});

describe('for its creator', () => {
  beforeEach(() => hideEpisode(episode));

  const updateEpisode = (changes) => creator.client.patch(`/episodes/${episode.id}`).send(changes);

  it('Studio shows that the episode is under review', async () => {
    const response = await creator.client.get('/studio/series');

    expect(response.body.items).toMatchObject([{ pendingEpisode: { moderationState: 'hidden' } }]);
  });

  it('changing the visibility does not unhide it', async () => {
    await updateEpisode({ visibility: 'private' }).expect(200);
    await updateEpisode({ visibility: 'public' }).expect(200);

    expect((await getAsViewer('/episodes/:episodeId')).status).toBe(404);
  });

  it('publishing again does not unhide it', async () => {
    await creator.client.post(`/episodes/${episode.id}/publish`).expect(200);

    expect((await getAsViewer('/episodes/:episodeId')).status).toBe(404);
  });

  it('sending a moderationState does not unhide it', async () => {
    await updateEpisode({ title: 'Edited', moderationState: 'visible' }).expect(200);

    expect((await getAsViewer('/episodes/:episodeId')).status).toBe(404);
  });
});

it('a moderator can play a hidden episode from the queue', async () => {
  await hideEpisode(episode);
  const { client } = await createModerator();
  const [moderationCase] = (await client.get('/moderation/queue')).body.items;

  const response = await createClient().get(getRequestPath(moderationCase.episode.videoUrl));

  expect(response.status).toBe(200);
});
