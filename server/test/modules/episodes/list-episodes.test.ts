import { beforeEach, describe, expect, it } from 'vitest';
import { encodeCursor, PAGE_SIZE } from '../../../src/http/pagination.ts';
import { createMany } from '../../support/catalog-factories.ts';
import { getAllItems, getBody, getIds } from '../../support/catalog-queries.ts';
import { createCreator, createEpisode, createSeries } from '../../support/factories.ts';
import { createClient } from '../../support/test-server.ts';

let creator;
let series;
let publicPath;
let studioPath;

beforeEach(async () => {
  creator = await createCreator();
  series = await createSeries(creator);
  publicPath = `/series/${series.id}/episodes`;
  studioPath = `/studio/series/${series.id}/episodes`;
});

describe('the public list', () => {
  it('has only public episodes, also for an editor', async () => {
    const episode = await createEpisode(series);
    await createEpisode(series, { status: 'ready' });
    await createEpisode(series, { visibility: 'private' });
    await createEpisode(series, { moderationState: 'hidden' });

    expect(getIds(await getAllItems(creator.client, publicPath))).toEqual([episode.id]);
  });

  it('has pages of 100, lowest number first', async () => {
    const episodes = await createMany(101, (index) => createEpisode(series, { number: index + 1 }));

    const firstPage = await getBody(createClient(), publicPath);
    const remainingItems = await getAllItems(createClient(), publicPath, {
      cursor: firstPage.nextCursor,
    });

    expect(getIds(firstPage.items)).toEqual(getIds(episodes.slice(0, 100)));
    expect(getIds(remainingItems)).toEqual([episodes[100].id]);
  });

  it("is empty for a draft's editor", async () => {
    expect(await getAllItems(creator.client, publicPath)).toEqual([]);
  });

  it('of a draft is a 404 for others', async () => {
    expect((await createClient().get(publicPath)).status).toBe(404);
  });

  it('rejects a cursor that is not an episode number', async () => {
    const response = await creator.client.get(publicPath).query({ cursor: encodeCursor(2 ** 40) });

    expect(response.body.code).toBe('invalid_cursor');
  });
});

describe('the studio list', () => {
  it('pages through unpublished episodes, highest number first', async () => {
    const episodes = await createMany(PAGE_SIZE + 1, (index) =>
      createEpisode(series, { number: index + 1, status: 'ready' }),
    );

    expect(getIds(await getAllItems(creator.client, studioPath))).toEqual(
      getIds(episodes).reverse(),
    );
  });

  it('suggests the highest number plus 1', async () => {
    await createEpisode(series, { number: 7, status: 'failed' });

    expect((await getBody(creator.client, studioPath)).nextNumber).toBe(8);
  });

  it('is refused to another creator', async () => {
    await createEpisode(series);
    const { client } = await createCreator();

    expect((await client.get(studioPath)).status).toBe(403);
  });
});
