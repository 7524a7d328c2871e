import { expect, it } from 'vitest';
import {
  credits,
  episodes,
  favorites,
  follows,
  likes,
  notifications,
} from '../../../src/db/schema/index.ts';
import {
  createImageKey,
  createProductionWithMember,
  insertReaction,
} from '../../support/catalog-factories.ts';
import { isObjectStored, selectRows } from '../../support/catalog-queries.ts';
import {
  createCreatorWithEpisode,
  createEpisode,
  createSeries,
  createViewer,
  insertRow,
} from '../../support/factories.ts';
import { dependencies, runJobs } from '../../support/test-server.ts';
import { patchSeries } from './series-requests.ts';

const DEPENDENT_TABLES = { episodes, credits, likes, favorites, follows, notifications };

/** A series with one row in each of DEPENDENT_TABLES. */
async function createSeriesWithDependents() {
  const { creator, series, episode } = await createCreatorWithEpisode();
  const viewer = await createViewer();
  await insertRow(credits, { seriesId: series.id, role: 'music', freeName: 'Aoi', sortIndex: 0 });
  await insertReaction(likes, viewer, 'episode', episode);
  await insertReaction(favorites, viewer, 'series', series);
  await insertReaction(follows, viewer, 'series', series);
  await insertRow(notifications, { userId: viewer.id, kind: 'new_episode', refId: episode.id });
  return { creator, series };
}

it.each(Object.entries(DEPENDENT_TABLES))(
  'deletes the %s of that series only',
  async (_, table) => {
    await createSeriesWithDependents();
    const expectedRows = await selectRows(table);
    const { creator, series } = await createSeriesWithDependents();

    await creator.client.delete(`/series/${series.id}`).expect(204);

    expect(await selectRows(table)).toEqual(expectedRows);
  },
);

it('deletes the files of the cover and the episodes', async () => {
  const { creator, series, episode } = await createCreatorWithEpisode();
  const coverKey = await createImageKey(creator);
  await patchSeries(creator, series, { coverKey });
  await dependencies.storage.writeObject(episode.videoKey, Buffer.from('video'));

  await creator.client.delete(`/series/${series.id}`);
  await runJobs();

  expect(await isObjectStored(coverKey)).toBe(false);
  expect(await isObjectStored(episode.videoKey)).toBe(false);
});

it('lets a member delete a series that was never released', async () => {
  const { member, production } = await createProductionWithMember();
  const series = await createSeries(production);
  await createEpisode(series, { status: 'ready' });

  await member.client.delete(`/series/${series.id}`).expect(204);

  expect((await member.client.get(`/series/${series.id}`)).status).toBe(404);
});

it.each(['public', 'private'])(
  'refuses a member when a released episode is now %s',
  async (visibility) => {
    const { member, production } = await createProductionWithMember();
    const series = await createSeries(production);
    await createEpisode(series, { visibility });

    const response = await member.client.delete(`/series/${series.id}`);

    expect(response.body.code).toBe('owner_required');
  },
);

it("lets the production's owner delete a released series", async () => {
  const { owner, production } = await createProductionWithMember();
  const series = await createSeries(production);
  await createEpisode(series);

  const response = await owner.client.delete(`/series/${series.id}`);

  expect(response.status).toBe(204);
});
