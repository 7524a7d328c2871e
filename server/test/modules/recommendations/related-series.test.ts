import { expect, it } from 'vitest';
import { trainReranker } from '../../../src/modules/recommendations/train-reranker.ts';
import { getIds } from '../../support/catalog-queries.ts';
import { createCreatorWithEpisode, createViewer } from '../../support/factories.ts';
import { insertBlock, insertWatchEvent } from '../../support/feeds.ts';
import { createClient, dependencies } from '../../support/test-server.ts';

const createTaggedSeries = (...tags) => createCreatorWithEpisode({}, { tags });

async function recordCoWatch(...entries) {
  const viewer = await createViewer();
  for (const { episode } of entries) await insertWatchEvent(viewer, episode);
  await trainReranker(dependencies.db);
}

async function getRelatedIds({ series }, client = createClient()) {
  const response = await client.get(`/series/${series.id}/related`).expect(200);
  return getIds(response.body.items);
}

it('orders by the number of shared tags when there is no watch data', async () => {
  const source = await createTaggedSeries('mecha', 'space');
  const twoShared = await createTaggedSeries('mecha', 'space');
  const oneShared = await createTaggedSeries('mecha', 'comedy');
  await createTaggedSeries('comedy');

  expect(await getRelatedIds(source)).toEqual([twoShared.series.id, oneShared.series.id]);
});

it('lists co-watched series by similarity, before those that only share a tag', async () => {
  const source = await createTaggedSeries('mecha');
  const tagMatch = await createTaggedSeries('mecha');
  const coWatchedOnce = await createTaggedSeries('mecha');
  const coWatchedTwice = await createTaggedSeries('comedy');
  await recordCoWatch(source, coWatchedOnce, coWatchedTwice);
  await recordCoWatch(source, coWatchedTwice);

  const ids = await getRelatedIds(source);

  expect(ids).toEqual([coWatchedTwice.series.id, coWatchedOnce.series.id, tagMatch.series.id]);
});

it('omits a series that has no public episode', async () => {
  const source = await createTaggedSeries('mecha');
  const hidden = await createCreatorWithEpisode({ moderationState: 'hidden' }, { tags: ['mecha'] });
  await recordCoWatch(source, hidden);

  expect(await getRelatedIds(source)).toEqual([]);
});

it('omits the series of a blocked owner', async () => {
  const source = await createTaggedSeries('mecha');
  const blocked = await createTaggedSeries('mecha');
  await recordCoWatch(source, blocked);
  const viewer = await createViewer();
  await insertBlock(viewer, blocked.creator);

  expect(await getRelatedIds(source, viewer.client)).toEqual([]);
});

it('answers 404 for a draft of another creator', async () => {
  const { series } = await createCreatorWithEpisode({ status: 'ready' });

  const response = await createClient().get(`/series/${series.id}/related`);

  expect(response.status).toBe(404);
});
