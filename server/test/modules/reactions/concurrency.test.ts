import { expect, it } from 'vitest';
import * as tables from '../../../src/db/schema/index.ts';
import { createCreatorWithEpisode, createViewer } from '../../support/factories.ts';
import { dependencies } from '../../support/test-server.ts';
import {
  repeatInSequence,
  deleteTarget,
  getTagWeights,
  postTarget,
  postWatchEvent,
  reloadRow,
} from '../../support/viewer-actions.ts';
import { findIncorrectCounts } from './reaction-fixtures.ts';

/** Each viewer likes, unlikes, likes and so on, concurrently with the others. */
async function toggleLikes(viewers, episode, toggleCount) {
  const responses = await Promise.all(
    viewers.map((viewer) =>
      repeatInSequence(toggleCount, (index) =>
        (index % 2 === 0 ? postTarget : deleteTarget)(viewer, '/likes', episode),
      ),
    ),
  );
  return responses.flat();
}

function countServerErrors(responses) {
  return responses.flat().filter(({ status }) => status >= 500).length;
}

it('keeps the count equal to the rows while 16 users toggle a like on one episode', async () => {
  const { episode } = await createCreatorWithEpisode({}, { tags: ['mecha'] });
  const viewers = await repeatInSequence(16, () => createViewer());

  const responses = await toggleLikes(viewers, episode, 11);

  expect(countServerErrors(responses)).toBe(0);
  expect(await reloadRow(tables.episodes, episode)).toMatchObject({ likeCount: 16 });
  expect(await findIncorrectCounts()).toEqual([]);
});

it('applies concurrent duplicates of a like once', async () => {
  const { episode } = await createCreatorWithEpisode({}, { tags: ['mecha'] });
  const viewer = await createViewer();

  const responses = await toggleLikes(Array(10).fill(viewer), episode, 1);

  expect(responses.map(({ body }) => body.count)).toEqual(Array(10).fill(1));
  expect(await getTagWeights(viewer)).toEqual({ mecha: 2 });
});

it('loses no tag weight update when one user likes, follows and watches concurrently', async () => {
  const catalog = await repeatInSequence(8, () =>
    createCreatorWithEpisode({}, { tags: ['mecha'] }),
  );
  const viewer = await createViewer();

  await Promise.all(
    catalog.flatMap(({ series, episode }) => [
      postTarget(viewer, '/likes', episode),
      postTarget(viewer, '/follows', series),
      postWatchEvent(viewer, episode, 60),
    ]),
  );

  expect(await getTagWeights(viewer)).toEqual({ mecha: 8 * (2 + 3 + 1) });
});

it('keeps the counts correct while the creator toggles the visibility', async () => {
  const { creator, episode } = await createCreatorWithEpisode();
  const viewers = await repeatInSequence(8, () => createViewer());
  const toggleVisibility = (index) =>
    creator.client
      .patch(`/episodes/${episode.id}`)
      .send({ visibility: index % 2 === 0 ? 'private' : 'public' })
      .expect(200);

  const responses = await Promise.all([
    toggleLikes(viewers, episode, 9),
    repeatInSequence(6, toggleVisibility),
  ]);

  expect(countServerErrors(responses)).toBe(0);
  expect(await findIncorrectCounts()).toEqual([]);
});

it('leaves no like behind when the series is deleted during likes', async () => {
  const { creator, series, episode } = await createCreatorWithEpisode();
  const viewers = await repeatInSequence(8, () => createViewer());

  const responses = await Promise.all([
    toggleLikes(viewers, episode, 5),
    creator.client.delete(`/series/${series.id}`),
  ]);

  expect(countServerErrors(responses)).toBe(0);
  expect(await dependencies.db.$count(tables.likes)).toBe(0);
});

it('keeps the counts correct when accounts are deleted during their likes', async () => {
  const { episode } = await createCreatorWithEpisode({}, { tags: ['mecha'] });
  const viewers = await repeatInSequence(4, () => createViewer());

  const responses = await Promise.all([
    toggleLikes(viewers, episode, 5),
    ...viewers.map((viewer) => viewer.client.delete('/me').expect(204)),
  ]);

  expect(countServerErrors(responses)).toBe(0);
  expect(await findIncorrectCounts()).toEqual([]);
});
