import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getIds } from '../../support/catalog-queries.ts';
import { getAllFeedPages, insertFollow } from '../../support/feeds.ts';
import { createCatalogArbitrary, insertCatalog } from '../../support/random-catalog.ts';
import { createClient } from '../../support/test-server.ts';

function assertForCatalogs(checkCatalog) {
  const property = fc.asyncProperty(createCatalogArbitrary(1, 60), async (catalog) =>
    checkCatalog(await insertCatalog(catalog)),
  );
  return fc.assert(property, { seed: 1, numRuns: 5, endOnFailure: true });
}

/** Likes two more of `episodes` after each page, which changes like counts and tag weights. */
function getAllPagesWhileLiking(client, likingViewer, episodes) {
  const unlikedEpisodes = [...episodes];
  return getAllFeedPages(client, {}, async () => {
    for (const { id } of unlikedEpisodes.splice(0, 2)) {
      await likingViewer.client
        .post('/likes')
        .send({ targetType: 'episode', targetId: id })
        .expect(200);
    }
  });
}

it('serves each eligible episode once while likes change the scores', () =>
  assertForCatalogs(async ({ viewer, eligibleEpisodes }) => {
    const pages = await getAllPagesWhileLiking(viewer.client, viewer, eligibleEpisodes);

    expect(getIds(pages.flat()).sort()).toEqual(getIds(eligibleEpisodes).sort());
  }));

it('serves each public episode once to a signed-out viewer while likes change the order', () =>
  assertForCatalogs(async ({ viewer, publicEpisodes }) => {
    const pages = await getAllPagesWhileLiking(createClient(), viewer, publicEpisodes);

    expect(getIds(pages.flat()).sort()).toEqual(getIds(publicEpisodes).sort());
  }));

it('puts at most 2 episodes of a series on a For you page', () =>
  assertForCatalogs(async ({ viewer }) => {
    const pages = [
      ...(await getAllFeedPages(viewer.client)),
      ...(await getAllFeedPages(createClient())),
    ];

    const counts = pages.flatMap((items) =>
      items.map(({ seriesId }) => items.filter((item) => item.seriesId === seriesId).length),
    );
    expect(Math.max(...counts)).toBeLessThanOrEqual(2);
  }));

it('pages through all followed episodes newest first, also among equal dates', () =>
  assertForCatalogs(async ({ creator, viewer, publicEpisodes }) => {
    await insertFollow(viewer, creator);

    const pages = await getAllFeedPages(viewer.client, { tab: 'following' });

    const expected = publicEpisodes.toSorted(
      (left, right) => right.publishedAt - left.publishedAt || right.id.localeCompare(left.id),
    );
    expect(getIds(pages.flat())).toEqual(getIds(expected));
  }));
