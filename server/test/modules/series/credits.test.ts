import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { blocks } from '../../../src/db/schema/index.ts';
import { insertReaction } from '../../support/catalog-factories.ts';
import { getAllItems, getBody, getIds } from '../../support/catalog-queries.ts';
import { createCreator, createCreatorWithEpisode, createViewer } from '../../support/factories.ts';
import { createClient } from '../../support/test-server.ts';
import { patchSeries, postSeries } from './series-requests.ts';

/** A series that credits its owner for direction, and `composer` for music and voice. */
async function createCreditedSeries(episodeValues = {}) {
  const { creator: owner, series } = await createCreatorWithEpisode(episodeValues);
  const composer = await createCreator({ name: 'Aoi' });
  const credits = [
    { role: 'direction', creatorId: owner.id },
    { role: 'music', creatorId: composer.id },
    { role: 'voice', creatorId: composer.id },
  ];
  await patchSeries(owner, series, { credits }).expect(200);
  return { owner, composer, series };
}

const listCreditedSeries = (client, creator) =>
  getAllItems(client, `/creators/${creator.id}/credited-series`);

it('stores linked and free-text credits in order', async () => {
  const creator = await createCreator();
  const credits = [
    { role: 'voice', freeName: ' Ren ' },
    { role: 'original', creatorId: creator.id },
  ];

  const response = await postSeries(creator, { credits });

  expect(response.body.credits).toMatchObject([
    { role: 'voice', creator: null, freeName: 'Ren' },
    { role: 'original', creator: { name: creator.name }, freeName: null },
  ]);
});

it('stores a repeated credit once', async () => {
  const credit = { role: 'voice', freeName: 'Ren' };

  const response = await postSeries(await createCreator(), { credits: [credit, credit] });

  expect(response.body.credits).toMatchObject([credit]);
});

it('removes all credits for an empty list', async () => {
  const { owner, series } = await createCreditedSeries();

  const response = await patchSeries(owner, series, { credits: [] });

  expect(response.body.credits).toEqual([]);
});

it.each([
  ['no person', { role: 'music' }],
  ['both creatorId and freeName', { role: 'music', creatorId: randomUUID(), freeName: 'Ren' }],
  ['an unknown creatorId', { role: 'music', creatorId: randomUUID() }],
  ['an unknown role', { role: 'catering', freeName: 'Ren' }],
])('rejects a credit with %s', async (_, credit) => {
  const response = await postSeries(await createCreator(), { credits: [credit] });

  expect(response.body.fieldErrors).toHaveProperty('credits');
});

it('grants no edit access', async () => {
  const { composer, series } = await createCreditedSeries();

  const response = await patchSeries(composer, series, { title: 'Changed' });

  expect(response.status).toBe(403);
});

it("lists the series once on the credited creator's profile", async () => {
  const { composer, series } = await createCreditedSeries();
  await createCreatorWithEpisode();

  expect(getIds(await listCreditedSeries(createClient(), composer))).toEqual([series.id]);
});

it('does not list a draft', async () => {
  const { composer } = await createCreditedSeries({ status: 'ready' });

  expect(await listCreditedSeries(composer.client, composer)).toEqual([]);
});

it('does not list a series whose owner the viewer has blocked', async () => {
  const { owner, composer } = await createCreditedSeries();
  const viewer = await createViewer();
  await insertReaction(blocks, viewer, 'creator', owner);

  expect(await listCreditedSeries(viewer.client, composer)).toEqual([]);
});

it("turns only the caller's credits into free text when they unlink", async () => {
  const { owner, composer, series } = await createCreditedSeries();

  await composer.client.delete(`/series/${series.id}/credits/me`).expect(204);

  expect((await getBody(createClient(), `/series/${series.id}`)).credits).toMatchObject([
    { role: 'direction', creator: { id: owner.id } },
    { role: 'music', creator: null, freeName: 'Aoi' },
    { role: 'voice', creator: null, freeName: 'Aoi' },
  ]);
});

it('answers 404 when a creator without a credit unlinks', async () => {
  const { series } = await createCreditedSeries();
  const { client } = await createCreator();

  expect((await client.delete(`/series/${series.id}/credits/me`)).status).toBe(404);
});
