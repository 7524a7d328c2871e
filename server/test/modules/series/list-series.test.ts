import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../../src/http/pagination.ts';
import { getPastDate, HOUR_MS } from '../../../src/time.ts';
import { createMany, createProductionWithMember } from '../../support/catalog-factories.ts';
import { getAllItems, getIds } from '../../support/catalog-queries.ts';
import {
  createCreator,
  createCreatorWithEpisode,
  createEpisode,
  createSeries,
} from '../../support/factories.ts';
import { createClient } from '../../support/test-server.ts';

const listStudioSeries = (creator) => getAllItems(creator.client, '/studio/series');

describe('a profile', () => {
  it('omits drafts, also for their creator', async () => {
    const { creator, series } = await createCreatorWithEpisode();
    await createSeries(creator);

    const items = await getAllItems(creator.client, `/creators/${creator.id}/series`);

    expect(getIds(items)).toEqual([series.id]);
  });

  it("of a production omits its owner's own series", async () => {
    const { owner, production } = await createProductionWithMember();
    const series = await createSeries(production);
    await createEpisode(series);
    await createEpisode(await createSeries(owner));

    const items = await getAllItems(createClient(), `/productions/${production.id}/series`);

    expect(getIds(items)).toEqual([series.id]);
  });
});

describe('the studio', () => {
  it("lists the creator's and their productions' series", async () => {
    const { owner, member, production } = await createProductionWithMember();
    const ownSeries = await createSeries(member);
    const productionSeries = await createSeries(production, { createdAt: getPastDate(HOUR_MS) });
    await createSeries(owner);

    expect(getIds(await listStudioSeries(member))).toEqual([ownSeries.id, productionSeries.id]);
  });

  it('omits the series of a production that has only sent an invite', async () => {
    const { member, production } = await createProductionWithMember('invited');
    await createSeries(production);

    expect(await listStudioSeries(member)).toEqual([]);
  });

  it('pages through series newest first', async () => {
    const creator = await createCreator();
    const allSeries = await createMany(PAGE_SIZE + 1, (index) =>
      createSeries(creator, { createdAt: getPastDate(index * HOUR_MS) }),
    );

    expect(getIds(await listStudioSeries(creator))).toEqual(getIds(allSeries));
  });

  it('counts episodes of every status', async () => {
    const { creator, series } = await createCreatorWithEpisode();
    await createEpisode(series, { status: 'failed' });

    expect(await listStudioSeries(creator)).toMatchObject([
      { episodeCount: 1, totalEpisodeCount: 2 },
    ]);
  });

  it('has no pending episode when all are published', async () => {
    const { creator } = await createCreatorWithEpisode();

    expect(await listStudioSeries(creator)).toMatchObject([{ pendingEpisode: null }]);
  });

  it.each([
    [{ moderationState: 'hidden' }, { status: 'failed' }],
    [{ status: 'failed' }, { status: 'uploading' }],
    [{ status: 'uploading' }, { status: 'processing' }],
    [{ status: 'processing' }, { status: 'ready', scheduledAt: new Date('2100-01-01') }],
    [{ status: 'ready', scheduledAt: new Date('2100-01-01') }, { status: 'ready' }],
  ])('selects %j over %j as the pending episode', async (higherPriority, lowerPriority) => {
    const { creator, series } = await createCreatorWithEpisode(lowerPriority);
    const { id } = await createEpisode(series, higherPriority);

    expect(await listStudioSeries(creator)).toMatchObject([{ pendingEpisode: { id } }]);
  });
});
