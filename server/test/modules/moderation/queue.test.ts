import { expect, it } from 'vitest';
import { episodes } from '../../../src/db/schema/index.ts';
import { PAGE_SIZE } from '../../../src/http/pagination.ts';
import { createCreatorWithEpisode, createEpisode } from '../../support/factories.ts';
import {
  createModerator,
  hideEpisode,
  reportAsNewViewers,
  sendDecision,
  sendReport,
} from '../../support/moderation.ts';
import { createClient, dependencies } from '../../support/test-server.ts';

async function getQueue(query = {}) {
  const { client } = await createModerator();
  const response = await client.get('/moderation/queue').query(query).expect(200);
  return response.body;
}

const getEpisodeIds = (page) => page.items.map(({ episode }) => episode.id);

it('lists an episode with its reasons from the first report on', async () => {
  const { episode } = await createCreatorWithEpisode();
  await sendReport(createClient(), episode, { reason: 'hate', note: 'At 0:12' });

  const { items } = await getQueue();

  expect(items).toMatchObject([
    {
      episode: { id: episode.id, moderationState: 'visible' },
      reports: [{ reason: 'hate', note: 'At 0:12', createdAt: items[0].firstReportedAt }],
    },
  ]);
});

it('orders cases by their oldest report', async () => {
  const { series, episode: laterEpisode } = await createCreatorWithEpisode();
  const earlierEpisode = await createEpisode(series);
  for (const episode of [earlierEpisode, laterEpisode, earlierEpisode]) {
    await reportAsNewViewers(episode, 1);
  }

  const page = await getQueue();

  expect(getEpisodeIds(page)).toEqual([earlierEpisode.id, laterEpisode.id]);
});

it('does not repeat a case that gets another report between two pages', async () => {
  const { series } = await createCreatorWithEpisode();
  const expectedIds = [];
  while (expectedIds.length <= PAGE_SIZE) {
    const episode = await createEpisode(series);
    await reportAsNewViewers(episode, 1);
    expectedIds.push(episode.id);
  }

  const firstPage = await getQueue();
  await reportAsNewViewers(firstPage.items[0].episode, 1);
  const secondPage = await getQueue({ cursor: firstPage.nextCursor });

  expect([firstPage, secondPage].flatMap(getEpisodeIds)).toEqual(expectedIds);
});

it.each(['restore', 'remove'])('omits a case after the decision to %s', async (action) => {
  const { episode } = await createCreatorWithEpisode();
  await hideEpisode(episode);

  await sendDecision(await createModerator(), episode, action);

  expect((await getQueue()).items).toEqual([]);
});

it('lists only the reports since the last decision', async () => {
  const { episode } = await createCreatorWithEpisode();
  await hideEpisode(episode);
  await sendDecision(await createModerator(), episode, 'restore');

  await sendReport(createClient(), episode, { reason: 'violence' });

  expect((await getQueue()).items).toMatchObject([{ reports: [{ reason: 'violence' }] }]);
});

it('omits a deleted episode', async () => {
  const { episode } = await createCreatorWithEpisode();
  await hideEpisode(episode);

  await dependencies.db.delete(episodes);

  expect((await getQueue()).items).toEqual([]);
});
