import { beforeEach, expect, it } from 'vitest';
import { notifications } from '../../../src/db/schema/index.ts';
import { notifyFollowersJob } from '../../../src/modules/notifications/jobs.ts';
import {
  createCreator,
  createEpisode,
  createProduction,
  createSeries,
  createViewer,
} from '../../support/factories.ts';
import { dependencies, runJobs } from '../../support/test-server.ts';
import { postTarget } from '../../support/viewer-actions.ts';

let viewer;
let creator;
let series;

beforeEach(async () => {
  viewer = await createViewer();
  creator = await createCreator();
  series = await createSeries(creator);
});

async function publishEpisode(parentSeries) {
  const episode = await createEpisode(parentSeries, { status: 'ready' });
  await creator.client.post(`/episodes/${episode.id}/publish`).expect(200);
  await runJobs();
  return episode;
}

async function listRecipientIds() {
  return (await dependencies.db.select().from(notifications)).map(({ userId }) => userId);
}

it('notifies a follower of the creator', async () => {
  await postTarget(viewer, '/follows', creator);

  const episode = await publishEpisode(series);

  expect((await viewer.client.get('/notifications')).body.items).toMatchObject([
    { kind: 'new_episode', refId: episode.id, read: false, episode: { series: { id: series.id } } },
  ]);
});

it('notifies a follower of the series', async () => {
  await createEpisode(series);
  await postTarget(viewer, '/follows', series);

  await publishEpisode(series);

  expect(await listRecipientIds()).toEqual([viewer.id]);
});

it("notifies the followers of a production, and not those of the production's owner", async () => {
  const production = await createProduction(creator);
  await postTarget(viewer, '/follows', production);
  await postTarget(await createViewer(), '/follows', creator);

  await publishEpisode(await createSeries(production));

  expect(await listRecipientIds()).toEqual([viewer.id]);
});

it('notifies a follower of both the series and its owner once', async () => {
  await createEpisode(series);
  await postTarget(viewer, '/follows', series).expect(200);
  await postTarget(viewer, '/follows', creator).expect(200);

  await publishEpisode(series);

  expect(await listRecipientIds()).toEqual([viewer.id]);
});

it('adds nothing when the job runs twice', async () => {
  await postTarget(viewer, '/follows', creator);
  const episode = await publishEpisode(series);

  await notifyFollowersJob.run(dependencies, { episodeId: episode.id });

  expect(await listRecipientIds()).toEqual([viewer.id]);
});

it('adds nothing when the episode becomes private and public again', async () => {
  await postTarget(viewer, '/follows', creator);
  const episode = await publishEpisode(series);
  await postTarget(await createViewer(), '/follows', creator);

  for (const visibility of ['private', 'public']) {
    await creator.client.patch(`/episodes/${episode.id}`).send({ visibility }).expect(200);
  }
  await runJobs();

  expect(await listRecipientIds()).toEqual([viewer.id]);
});

it('does not notify a follower of the series who blocked its owner', async () => {
  await createEpisode(series);
  await postTarget(viewer, '/follows', series).expect(200);
  await postTarget(viewer, '/blocks', creator);

  await publishEpisode(series);

  expect(await listRecipientIds()).toEqual([]);
});
