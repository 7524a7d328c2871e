import { expect, it } from 'vitest';
import { DAY_MS, getPastDate } from '../../../src/time.ts';
import { createCreatorWithEpisode, createViewer } from '../../support/factories.ts';
import { postWatchEvent } from '../../support/viewer-actions.ts';

async function getWatchTimeOfKnownHistory() {
  const { episode } = await createCreatorWithEpisode();
  const viewer = await createViewer();
  await postWatchEvent(viewer, episode, 60, { at: getPastDate(7 * DAY_MS) });
  await postWatchEvent(viewer, episode, 60, { at: getPastDate(6 * DAY_MS) });
  await postWatchEvent(viewer, episode, 20);
  await postWatchEvent(viewer, episode, 5);
  await postWatchEvent(await createViewer(), episode, 60);
  return (await viewer.client.get('/me/watch-time')).body;
}

it("sums all of the user's events", async () => {
  expect((await getWatchTimeOfKnownHistory()).totalSec).toBe(145);
});

it('counts an episode that was completed twice once', async () => {
  expect((await getWatchTimeOfKnownHistory()).completedEpisodeCount).toBe(1);
});

it('lists the last 7 days, ending today', async () => {
  const { days } = await getWatchTimeOfKnownHistory();

  expect(days.map((day) => day.watchedSec)).toEqual([60, 0, 0, 0, 0, 0, 25]);
});

it('is zero for a new user', async () => {
  const { client } = await createViewer();

  expect((await client.get('/me/watch-time')).body).toMatchObject({
    totalSec: 0,
    completedEpisodeCount: 0,
  });
});
