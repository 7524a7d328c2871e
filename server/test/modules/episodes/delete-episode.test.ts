import { expect, it } from 'vitest';
import { likes, notifications } from '../../../src/db/schema/index.ts';
import {
  createMany,
  createProductionWithMember,
  insertReaction,
} from '../../support/catalog-factories.ts';
import { getBody, isObjectStored, selectRows } from '../../support/catalog-queries.ts';
import {
  createCreatorWithEpisode,
  createEpisode,
  createSeries,
  createViewer,
  insertRow,
} from '../../support/factories.ts';
import { dependencies, runJobs } from '../../support/test-server.ts';

const deleteEpisode = (caller, episode) => caller.client.delete(`/episodes/${episode.id}`);

it('returns the series to draft with its last public episode', async () => {
  const { creator, series, episode } = await createCreatorWithEpisode({ likeCount: 3 });

  await deleteEpisode(creator, episode);

  expect(await getBody(creator.client, `/series/${series.id}`)).toMatchObject({
    status: 'draft',
    episodeCount: 0,
    likeCount: 0,
    cover: null,
  });
});

it('deletes the files of that episode only', async () => {
  const { creator, series, episode } = await createCreatorWithEpisode();
  const otherEpisode = await createEpisode(series);
  await dependencies.storage.writeObject(episode.videoKey, Buffer.from('video'));
  await dependencies.storage.writeObject(otherEpisode.videoKey, Buffer.from('video'));

  await deleteEpisode(creator, episode);
  await runJobs();

  expect(await isObjectStored(episode.videoKey)).toBe(false);
  expect(await isObjectStored(otherEpisode.videoKey)).toBe(true);
});

it('deletes its likes and notifications', async () => {
  const { creator, episode } = await createCreatorWithEpisode();
  const viewer = await createViewer();
  await insertReaction(likes, viewer, 'episode', episode);
  await insertRow(notifications, { userId: viewer.id, kind: 'new_episode', refId: episode.id });

  await deleteEpisode(creator, episode);

  expect(await selectRows(likes)).toEqual([]);
  expect(await selectRows(notifications)).toEqual([]);
});

it('leaves no like when viewers like it concurrently', async () => {
  const { creator, episode } = await createCreatorWithEpisode();
  const viewers = await createMany(8, () => createViewer());
  const target = { targetType: 'episode', targetId: episode.id };

  const responses = await Promise.all([
    ...viewers.map(({ client }) => client.post('/likes').send(target)),
    deleteEpisode(creator, episode),
  ]);

  expect(responses.filter(({ serverError }) => serverError)).toHaveLength(0);
  expect(await selectRows(likes)).toEqual([]);
});

it.each(['public', 'private'])(
  'refuses a member when a released episode is now %s',
  async (visibility) => {
    const { member, production } = await createProductionWithMember();
    const episode = await createEpisode(await createSeries(production), { visibility });

    expect((await deleteEpisode(member, episode)).body.code).toBe('owner_required');
  },
);

it("lets the production's owner delete a released episode", async () => {
  const { owner, production } = await createProductionWithMember();
  const episode = await createEpisode(await createSeries(production));

  expect((await deleteEpisode(owner, episode)).status).toBe(204);
});
