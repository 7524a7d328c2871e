import { describe, expect, it } from 'vitest';
import { getAllIds } from '../../support/catalog-queries.ts';
import {
  createCreator,
  createCreatorWithEpisode,
  createEpisode,
  createProduction,
  createSeries,
  createViewer,
} from '../../support/factories.ts';
import { createClient } from '../../support/test-server.ts';
import { repeatInSequence, postTarget } from '../../support/viewer-actions.ts';

async function publishTitles(titles, values = {}) {
  const creator = await createCreator();
  return repeatInSequence(titles.length, async (index) => {
    const series = await createSeries(creator, { title: titles[index], ...values });
    await createEpisode(series);
    return series;
  });
}

async function searchNames(q, type = 'series', client = createClient()) {
  const response = await client.get('/search').query({ type, q }).expect(200);
  return response.body.items.map((item) => item.title ?? item.name);
}

describe('matching', () => {
  it.each([
    ['night', 'Night Train'],
    ['ＮＩＧＨＴ', 'Night Train'],
    ['  night　 train ', 'Night Train'],
    ['ai', 'Night Train'],
    ['列車', '夜行列車'],
    ['夜', '夜行列車'],
    ['がんだむ', 'ガンダム'],
    ['ｶﾞﾝﾀﾞﾑ', 'ガンダム'],
    ['pokemon', 'Pokémon'],
    ['🌙', 'Luna 🌙'],
  ])('finds with "%s" only "%s"', async (q, expectedTitle) => {
    await publishTitles(['Night Train', '夜行列車', 'ガンダム', 'Pokémon', 'Luna 🌙']);

    expect(await searchNames(q)).toEqual([expectedTitle]);
  });

  it.each([
    ['%', '100% Orange'],
    ['100%', '100% Orange'],
    ['_', 'cat_walk'],
    ['cat_', 'cat_walk'],
    ['\\', 'Up\\Down'],
  ])('reads "%s" literally', async (q, expectedTitle) => {
    await publishTitles(['100% Orange', '1000 Cranes', 'cat_walk', 'Catch', 'Up\\Down']);

    expect(await searchNames(q)).toEqual([expectedTitle]);
  });

  it('orders exact, prefix, substring and tag matches, each series once', async () => {
    await publishTitles(['Afterglow', 'Midnight', 'Night Train', 'Night'], { tags: ['night'] });

    expect(await searchNames('night')).toEqual(['Night', 'Night Train', 'Midnight', 'Afterglow']);
  });

  it('orders matches of one rank by followers, then by title', async () => {
    const [followedSeries] = await publishTitles(['Night Train', 'Night Bus', 'Night Air']);
    await postTarget(await createViewer(), '/follows', followedSeries);

    expect(await searchNames('night')).toEqual(['Night Train', 'Night Air', 'Night Bus']);
  });

  it('finds a tag that is typed with #', async () => {
    await publishTitles(['Afterglow'], { tags: ['mecha'] });

    expect(await searchNames('#Mecha')).toEqual(['Afterglow']);
  });

  it.each([
    ['creators', 'Night Owl'],
    ['productions', 'Studio Night'],
  ])('finds only %s in that segment', async (type, expectedName) => {
    await createProduction(await createCreator({ name: 'Night Owl' }), { name: 'Studio Night' });
    await publishTitles(['Night Train']);

    expect(await searchNames('night', type)).toEqual([expectedName]);
  });

  it.each(['zzzz', 'nice', 'night_train', 'night%', '\u0301', "'; --"])(
    'finds nothing for "%s"',
    async (q) => {
      await publishTitles(['Night Train']);

      expect(await searchNames(q)).toEqual([]);
    },
  );
});

describe('typo fallback', () => {
  it.each([
    ['nigth', 'Night Train'],
    ['night trian', 'Night Train'],
    ['train night', 'Night Train'],
    ['nighttrain', 'Night Train'],
    ['pokmon', 'Pokémon'],
    ['がんだま', 'ガンダム'],
  ])('finds with "%s" "%s"', async (q, expectedTitle) => {
    await publishTitles(['Night Train', 'Pokémon', 'ガンダム']);

    expect(await searchNames(q)).toEqual([expectedTitle]);
  });

  it('is not used when the query has a match', async () => {
    await publishTitles(['Night Train', 'Light Train']);

    expect(await searchNames('night train')).toEqual(['Night Train']);
  });
});

describe.each(['night', 'nigth'])('visibility for "%s"', (q) => {
  it.each([{ status: 'ready' }, { visibility: 'private' }, { moderationState: 'hidden' }])(
    'omits a series whose only episode has %o, even for its creator',
    async (values) => {
      const { creator } = await createCreatorWithEpisode(values, { title: 'Night Train' });

      expect(await searchNames(q, 'series', creator.client)).toEqual([]);
    },
  );

  it.each(['series', 'creators', 'productions'])('omits blocked %s', async (type) => {
    const creator = await createCreator({ name: 'Night Owl' });
    const production = await createProduction(creator, { name: 'Studio Night' });
    await createEpisode(await createSeries(production, { title: 'Night Train' }));
    const viewer = await createViewer();

    for (const profile of [creator, production]) await postTarget(viewer, '/blocks', profile);

    expect(await searchNames(q, type, viewer.client)).toEqual([]);
    expect(await searchNames(q, type)).toHaveLength(1);
  });
});

describe('paging', () => {
  async function publishEqualTitles(title, count) {
    const allSeries = await publishTitles(Array(count).fill(title), { tags: ['night'] });
    return allSeries.map(({ id }) => id).sort();
  }

  it('continues within a rank and across ranks', async () => {
    const expectedIds = [
      ...(await publishEqualTitles('Night Train', 20)),
      ...(await publishEqualTitles('Midnight', 22)),
      ...(await publishEqualTitles('Afterglow', 1)),
    ];

    expect(await getAllIds(createClient(), '/search', { q: 'night' })).toEqual(expectedIds);
  });

  it('neither repeats nor skips when matches and followers change between pages', async () => {
    const lastId = (await publishEqualTitles('Night Train', 21)).at(-1);
    const { nextCursor } = (await createClient().get('/search?q=night')).body;
    await publishTitles(['Night']);
    await postTarget(await createViewer(), '/follows', { id: lastId }).expect(200);

    const ids = await getAllIds(createClient(), '/search', { q: 'night', cursor: nextCursor });

    expect(ids).toEqual([lastId]);
  });
});

it.each([
  { q: '' },
  { q: '  ' },
  { q: 'a'.repeat(51) },
  { q: 'a\0' },
  { q: 'a', type: 'users' },
  { q: 'a', cursor: 'x' },
])('answers 400 to %j', async (query) => {
  expect((await createClient().get('/search').query(query)).status).toBe(400);
});
