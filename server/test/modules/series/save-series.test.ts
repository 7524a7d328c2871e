import { expect, it } from 'vitest';
import { series as seriesTable } from '../../../src/db/schema/index.ts';
import { createImageKey } from '../../support/catalog-factories.ts';
import { getBody, selectRows } from '../../support/catalog-queries.ts';
import {
  createCreator,
  createCreatorWithEpisode,
  createSeries,
  createViewer,
} from '../../support/factories.ts';
import { raceWrites } from '../../support/race-writes.ts';
import { patchSeries, postSeries } from './series-requests.ts';

it('creates a draft that the caller owns', async () => {
  const creator = await createCreator();

  const response = await postSeries(creator);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    title: 'Night Train',
    status: 'draft',
    owner: { id: creator.id },
    canEdit: true,
    isOwner: true,
  });
});

it('requires a creator profile', async () => {
  expect((await postSeries(await createViewer())).body.code).toBe('creator_required');
});

it.each([
  [' Slice  of Life ', 'slice of life'],
  ['ＳＦ', 'sf'],
  ['ﾒｶ', 'メカ'],
  ['#Mecha', 'mecha'],
  ['＃ 日常', '日常'],
  ['c#', 'c#'],
])('stores the tag "%s" as "%s"', async (tag, expectedTag) => {
  const response = await postSeries(await createCreator(), { tags: [tag] });

  expect(response.body.tags).toEqual([expectedTag]);
});

it('drops duplicate tags before counting them', async () => {
  const response = await postSeries(await createCreator(), {
    tags: ['a', '#A', 'b', 'c', 'd', 'e'],
  });

  expect(response.body.tags).toEqual(['a', 'b', 'c', 'd', 'e']);
});

it.each([
  ['a blank title', { title: '  ' }],
  ['a title of 61 characters', { title: 'a'.repeat(61) }],
  ['a synopsis of 501 characters', { synopsis: 'a'.repeat(501) }],
  ['6 tags', { tags: ['a', 'b', 'c', 'd', 'e', 'f'] }],
  ['a tag of 21 characters', { tags: ['a'.repeat(21)] }],
  ['a tag that is only #', { tags: ['#'] }],
])('rejects %s', async (_, values) => {
  const response = await postSeries(await createCreator(), values);

  expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(values));
});

it('changes only the fields that are sent', async () => {
  const creator = await createCreator();
  const { body: series } = await postSeries(creator, {
    synopsis: 'A sleeper train.',
    tags: ['drama'],
    coverKey: await createImageKey(creator),
    credits: [{ role: 'music', freeName: 'Aoi' }],
  });

  const response = await patchSeries(creator, series, { title: 'Day Train' });

  expect(response.body).toEqual({ ...series, title: 'Day Train' });
});

it('keeps both of two concurrent edits to different fields', async () => {
  const { creator, series } = await createCreatorWithEpisode();

  await raceWrites([seriesTable], () => [
    patchSeries(creator, series, { title: 'Day Train' }),
    patchSeries(creator, series, { tags: ['drama'] }),
  ]);

  expect(await getBody(creator.client, `/series/${series.id}`)).toMatchObject({
    title: 'Day Train',
    tags: ['drama'],
  });
});

it('updates the search columns with the title and tags', async () => {
  const { creator, series } = await createCreatorWithEpisode();

  await patchSeries(creator, series, { title: 'Café', tags: ['メカ'] });

  expect(await selectRows(seriesTable)).toMatchObject([
    { searchText: 'cafe', searchTags: ['めか'] },
  ]);
});

it('ignores a status in an edit', async () => {
  const creator = await createCreator();

  const response = await patchSeries(creator, await createSeries(creator), { status: 'published' });

  expect(response.body.status).toBe('draft');
});

it('uses an uploaded image as the cover', async () => {
  const creator = await createCreator();
  const coverKey = await createImageKey(creator);

  const response = await postSeries(creator, { coverKey });

  expect(response.body).toMatchObject({
    hasCover: true,
    cover: { url: expect.stringContaining(coverKey) },
  });
});

it('falls back to the first poster when the cover is removed', async () => {
  const { creator, series, episode } = await createCreatorWithEpisode();
  await patchSeries(creator, series, { coverKey: await createImageKey(creator) }).expect(200);

  const response = await patchSeries(creator, series, { coverKey: null });

  expect(response.body).toMatchObject({
    hasCover: false,
    cover: { url: expect.stringContaining(episode.poster.key) },
  });
});
