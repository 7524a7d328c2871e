import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { watchEvents } from '../../../src/db/schema/index.ts';
import { getPastDate, HOUR_MS } from '../../../src/time.ts';
import { createCreatorWithEpisode, createViewer } from '../../support/factories.ts';
import { dependencies } from '../../support/test-server.ts';
import { getTagWeights, postWatchEvent, updateEpisodeRow } from '../../support/viewer-actions.ts';

let viewer;
let episode;

beforeEach(async () => {
  viewer = await createViewer();
  ({ episode } = await createCreatorWithEpisode({ durationSec: 60 }, { tags: ['mecha'] }));
});

async function getProgress() {
  return (await viewer.client.get(`/episodes/${episode.id}`)).body.progress;
}

describe('tag weights', () => {
  it.each([
    [54, 1],
    [3, 0.3],
    [2.9, -0.5],
  ])('change after %d s of 60 s by %d', async (watchedSec, expectedWeight) => {
    await postWatchEvent(viewer, episode, watchedSec);

    expect(await getTagWeights(viewer)).toEqual({ mecha: expectedWeight });
  });

  it('ignore a skip of a completed episode, even after the history was cleared', async () => {
    await postWatchEvent(viewer, episode, 60);
    await viewer.client.delete('/history');

    await postWatchEvent(viewer, episode, 1).expect(204);

    expect(await getTagWeights(viewer)).toEqual({ mecha: 1 });
  });

  it('count a skip of a partially watched episode', async () => {
    await postWatchEvent(viewer, episode, 10);

    await postWatchEvent(viewer, episode, 1);

    expect(await getTagWeights(viewer)).toEqual({ mecha: -0.2 });
  });
});

describe('event ids', () => {
  it('applies concurrent requests with one id once', async () => {
    const id = randomUUID();

    await Promise.all(
      Array.from({ length: 5 }, () => postWatchEvent(viewer, episode, 60, { id }).expect(204)),
    );

    expect(await dependencies.db.$count(watchEvents)).toBe(1);
    expect(await getTagWeights(viewer)).toEqual({ mecha: 1 });
  });

  it('accepts an id that another user has used', async () => {
    const id = randomUUID();
    await postWatchEvent(await createViewer(), episode, 60, { id });

    await postWatchEvent(viewer, episode, 60, { id });

    expect(await dependencies.db.$count(watchEvents)).toBe(2);
  });
});

describe('progress', () => {
  it('stores the position separately from the watched time', async () => {
    await postWatchEvent(viewer, episode, 5.5, { positionSec: 57.8 });

    expect(await getProgress()).toEqual({ positionSec: 57, isCompleted: false });
  });

  it('is not created by a skip', async () => {
    await postWatchEvent(viewer, episode, 2).expect(204);

    expect(await getProgress()).toBeNull();
  });

  it('is completed by a second visit that plays the rest', async () => {
    await postWatchEvent(viewer, episode, 30);

    await postWatchEvent(viewer, episode, 30, { positionSec: 60 });

    expect((await getProgress()).isCompleted).toBe(true);
  });

  it.each([
    ['repeats the first half', 30, 30],
    ['seeks to the end', 5, 60],
  ])('is not completed by a second visit that %s', async (_name, watchedSec, positionSec) => {
    await postWatchEvent(viewer, episode, 30);

    await postWatchEvent(viewer, episode, watchedSec, { positionSec });

    expect((await getProgress()).isCompleted).toBe(false);
  });

  it('stays completed after a partial rewatch', async () => {
    await postWatchEvent(viewer, episode, 60);

    await postWatchEvent(viewer, episode, 10);

    expect(await getProgress()).toEqual({ positionSec: 10, isCompleted: true });
  });

  it('keeps the newer position when an older event arrives late', async () => {
    await postWatchEvent(viewer, episode, 30);

    await postWatchEvent(viewer, episode, 60, { at: getPastDate(HOUR_MS) });

    expect(await getProgress()).toEqual({ positionSec: 30, isCompleted: true });
  });

  it('is still updated after an event from a clock that is ahead', async () => {
    await postWatchEvent(viewer, episode, 30, { at: '2999-01-01T09:00:00+09:00' }).expect(204);

    await postWatchEvent(viewer, episode, 10);

    expect((await getProgress()).positionSec).toBe(10);
  });
});

it('limits watchedSec and positionSec to the duration', async () => {
  await postWatchEvent(viewer, episode, 600);

  expect(await dependencies.db.select().from(watchEvents)).toMatchObject([{ watchedSec: 60 }]);
  expect((await getProgress()).positionSec).toBe(60);
});

it.each([
  { watchedSec: -1 },
  { watchedSec: 2 ** 31 },
  { positionSec: '5' },
  { id: 'first' },
  { at: 'yesterday' },
  { at: '0001-01-01T00:00:00Z' },
])('answers 400 to %o', async (values) => {
  expect((await postWatchEvent(viewer, episode, 10, values)).status).toBe(400);
});

it('answers 404 for an episode that is not public', async () => {
  await updateEpisodeRow(episode, { visibility: 'private' });

  expect((await postWatchEvent(viewer, episode, 10)).status).toBe(404);
});
