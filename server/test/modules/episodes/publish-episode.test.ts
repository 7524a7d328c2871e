import { describe, expect, it } from 'vitest';
import { episodes } from '../../../src/db/schema/index.ts';
import { createMany } from '../../support/catalog-factories.ts';
import { getBody } from '../../support/catalog-queries.ts';
import { createCreatorWithEpisode, createEpisode } from '../../support/factories.ts';
import { raceWrites } from '../../support/race-writes.ts';
import { createClient } from '../../support/test-server.ts';
import { listNotifiedEpisodeIds } from './notification-jobs.ts';

const publishEpisode = (creator, episode) => creator.client.post(`/episodes/${episode.id}/publish`);
const setVisibility = (creator, episode, visibility) =>
  creator.client.patch(`/episodes/${episode.id}`).send({ visibility }).expect(200);

describe('publishing', () => {
  it('makes a ready episode and its series public', async () => {
    const { creator, episode } = await createCreatorWithEpisode({ status: 'ready' });

    await publishEpisode(creator, episode);

    expect(await getBody(createClient(), `/episodes/${episode.id}`)).toMatchObject({
      status: 'published',
      publishedAt: expect.any(String),
      series: { status: 'published', episodeCount: 1 },
    });
  });

  it.each(['uploading', 'processing', 'failed'])('is refused for the status %s', async (status) => {
    const { creator, episode } = await createCreatorWithEpisode({ status });

    const response = await publishEpisode(creator, episode);

    expect(response.body.code).toBe('episode_status_conflict');
  });

  it('notifies followers once under concurrent requests', async () => {
    const { creator, episode } = await createCreatorWithEpisode({ status: 'ready' });

    await raceWrites([episodes], () => [
      publishEpisode(creator, episode).expect(200),
      publishEpisode(creator, episode).expect(200),
    ]);

    expect(await listNotifiedEpisodeIds()).toEqual([episode.id]);
  });

  it('counts every episode of a series that is published concurrently', async () => {
    const { creator, series } = await createCreatorWithEpisode();
    const readyEpisodes = await createMany(4, (index) =>
      createEpisode(series, { number: index + 2, status: 'ready' }),
    );

    await raceWrites([episodes], () =>
      readyEpisodes.map((episode) => publishEpisode(creator, episode)),
    );

    expect((await getBody(creator.client, `/series/${series.id}`)).episodeCount).toBe(5);
  });

  it('does not release a private episode', async () => {
    const { creator, episode } = await createCreatorWithEpisode({
      status: 'ready',
      visibility: 'private',
    });

    const response = await publishEpisode(creator, episode);

    expect(response.body).toMatchObject({
      status: 'published',
      publishedAt: null,
      series: { status: 'draft' },
    });
    expect(await listNotifiedEpisodeIds()).toEqual([]);
  });
});

describe('changing visibility', () => {
  it('releases a privately published episode when it becomes public', async () => {
    const { creator, episode } = await createCreatorWithEpisode({
      visibility: 'private',
      publishedAt: null,
    });

    const response = await setVisibility(creator, episode, 'public');

    expect(response.body).toMatchObject({
      publishedAt: expect.any(String),
      series: { status: 'published' },
    });
    expect(await listNotifiedEpisodeIds()).toEqual([episode.id]);
  });

  it('does not publish a ready episode', async () => {
    const { creator, episode } = await createCreatorWithEpisode({
      status: 'ready',
      visibility: 'private',
    });

    const response = await setVisibility(creator, episode, 'public');

    expect(response.body).toMatchObject({ status: 'ready', publishedAt: null });
  });

  it('returns the series to draft with its last public episode', async () => {
    const { creator, episode } = await createCreatorWithEpisode();

    const response = await setVisibility(creator, episode, 'private');

    expect(response.body.series).toMatchObject({ status: 'draft', episodeCount: 0 });
  });

  it('enqueues no second notification', async () => {
    const { creator, episode } = await createCreatorWithEpisode({ status: 'ready' });
    await publishEpisode(creator, episode);

    await setVisibility(creator, episode, 'private');
    await setVisibility(creator, episode, 'public');

    expect(await listNotifiedEpisodeIds()).toEqual([episode.id]);
  });

  it('keeps the date of the first release', async () => {
    const { creator, episode } = await createCreatorWithEpisode({
      publishedAt: new Date('2020-01-01'),
    });

    await setVisibility(creator, episode, 'private');
    const response = await setVisibility(creator, episode, 'public');

    expect(response.body.publishedAt).toBe('2020-01-01T00:00:00.000Z');
  });
});

describe.each(['hidden', 'removed'])('an episode that is %s', (moderationState) => {
  it('stays a 404 after its creator toggles visibility and publishes again', async () => {
    const { creator, episode } = await createCreatorWithEpisode({ moderationState });

    await setVisibility(creator, episode, 'private');
    await setVisibility(creator, episode, 'public');
    await publishEpisode(creator, episode);

    expect((await createClient().get(`/episodes/${episode.id}`)).status).toBe(404);
  });

  it('ignores moderationState in an edit', async () => {
    const { creator, episode } = await createCreatorWithEpisode({ moderationState });

    const response = await creator.client
      .patch(`/episodes/${episode.id}`)
      .send({ moderationState: 'visible' });

    expect(response.body.moderationState).toBe(moderationState);
  });
});
