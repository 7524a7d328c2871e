import { expect, it } from 'vitest';
import { likes, rerankerModels, watchEvents } from '../../../src/db/schema/index.ts';
import { trainRerankerJob } from '../../../src/modules/recommendations/jobs.ts';
import { createFakeReranker } from '../../fakes/fake-reranker.ts';
import { getIds } from '../../support/catalog-queries.ts';
import { createCreatorWithEpisode, createViewer, insertRow } from '../../support/factories.ts';
import {
  createCatalog,
  createViewerWithWeights,
  getDateDaysAgo,
  getFeedIds,
  insertWatchEvent,
} from '../../support/feeds.ts';
import { dependencies } from '../../support/test-server.ts';

const runTraining = () => trainRerankerJob.run(dependencies, {});

/** Two audiences with three series each. No series has a tag, so only co-watching relates them. */
async function createTwoAudiences() {
  const { episodes } = await createCatalog({ seriesCount: 6 });
  const episodeGroups = [episodes.slice(0, 3), episodes.slice(3)];
  for (let viewerIndex = 0; viewerIndex < 18; viewerIndex++) {
    const viewer = await createViewer();
    for (const ageDays of [3, 2, 1]) {
      const episode = episodeGroups[viewerIndex % 2][(viewerIndex + ageDays) % 3];
      await insertWatchEvent(viewer, episode, { at: getDateDaysAgo(ageDays) });
    }
  }
  return episodeGroups;
}

async function getFeatures(viewer, episode) {
  dependencies.reranker = createFakeReranker();
  await getFeedIds(viewer.client);
  return dependencies.reranker.calls[0].candidates.find(({ id }) => id === episode.id).features;
}

it.each([0, 1])(
  'ranks the series of audience %i first for a viewer who completed one of them',
  async (groupIndex) => {
    const [completedEpisode, ...expectedEpisodes] = (await createTwoAudiences())[groupIndex];
    await runTraining();
    const viewer = await createViewer();
    await insertWatchEvent(viewer, completedEpisode);

    const ids = await getFeedIds(viewer.client);

    expect(ids.slice(0, 2).sort()).toEqual(getIds(expectedEpisodes).sort());
  },
);

it.each([0, 16])('keeps the scored order after training on only %i events', async (eventCount) => {
  const { creator, episodes } = await createCatalog({ seriesCount: 3 });
  for (let index = 0; index < eventCount; index++) await insertWatchEvent(creator, episodes[2]);
  const viewer = await createViewerWithWeights();

  await runTraining();

  expect(await dependencies.db.$count(rerankerModels)).toBe(0);
  expect(await getFeedIds(viewer.client)).toEqual(getIds(episodes));
});

it('keeps the previous model when a run has too little data', async () => {
  await createTwoAudiences();
  await runTraining();
  await dependencies.db.delete(watchEvents);

  await runTraining();

  expect(await dependencies.db.$count(rerankerModels)).toBe(1);
});

it('stores one model after concurrent runs', async () => {
  await createTwoAudiences();

  await Promise.all([runTraining(), runTraining()]);

  expect(await dependencies.db.$count(rerankerModels)).toBe(1);
});

it('computes tagCosine from all tag weights of the viewer', async () => {
  const { episode } = await createCreatorWithEpisode({}, { tags: ['action', 'constructor'] });
  const viewer = await createViewerWithWeights({ action: 3, horror: -4 });

  const { tagCosine } = await getFeatures(viewer, episode);

  expect(tagCosine).toBeCloseTo(3 / (5 * Math.SQRT2), 6);
});

it('computes trending from distinct viewers who completed or liked in the last 7 days', async () => {
  const { creator, episode } = await createCreatorWithEpisode();
  await insertWatchEvent(creator, episode);
  await insertWatchEvent(creator, episode);
  await insertRow(likes, {
    userId: (await createViewer()).id,
    targetType: 'episode',
    targetId: episode.id,
  });
  await insertWatchEvent(await createViewer(), episode, { completed: false });
  await insertWatchEvent(await createViewer(), episode, { at: getDateDaysAgo(8) });
  await runTraining();

  const { trending } = await getFeatures(await createViewerWithWeights(), episode);

  expect(trending).toBe(Math.log1p(2));
});

it("computes coWatch from the mean similarity to the viewer's positive series", async () => {
  const { creator, episodes } = await createCatalog({ seriesCount: 3 });
  const [candidate, coWatched, unrelated] = episodes;
  await insertWatchEvent(creator, candidate);
  await insertWatchEvent(creator, coWatched);
  await runTraining();
  const viewer = await createViewer();
  await insertWatchEvent(viewer, coWatched);
  await insertWatchEvent(viewer, unrelated);

  const { coWatch } = await getFeatures(viewer, candidate);

  const similarity = 1 / (1 + 20);
  expect(coWatch).toBeCloseTo(Math.sqrt(similarity / 2), 6);
});
