import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findCandidates } from '../../../src/modules/recommendations/find-candidates.ts';
import { getIds } from '../../support/catalog-queries.ts';
import { createCatalogArbitrary, insertCatalog } from '../../support/random-catalog.ts';
import { dependencies } from '../../support/test-server.ts';

function computeScore({ tags, likeCount, ageDays }, tagWeights) {
  // Summing whole tenths avoids rounding errors, which would break ties.
  const tenths = tags.reduce((sum, tag) => sum + Math.round((tagWeights[tag] ?? 0) * 10), 0);
  return (tenths + (ageDays < 7 ? 10 : 0)) / 10 + 0.5 * Math.log(1 + likeCount);
}

function rankByBruteForce(episodes, tagWeights) {
  const ranking = episodes
    .map((episode) => ({ ...episode, score: computeScore(episode, tagWeights) }))
    .sort(
      (left, right) =>
        right.score - left.score ||
        left.number - right.number ||
        right.publishedAt - left.publishedAt ||
        left.id.localeCompare(right.id),
    );
  const getIndexInSeries = (episode) =>
    ranking.filter(({ seriesId }) => seriesId === episode.seriesId).indexOf(episode);
  return ranking.filter((episode) => getIndexInSeries(episode) < 2).slice(0, 40);
}

async function findCatalogCandidates(catalog) {
  const { viewer, now, eligibleEpisodes } = await insertCatalog(catalog);
  const request = {
    viewerId: viewer.id,
    tagWeights: catalog.tagWeights,
    excludedEpisodeIds: [],
    now,
  };
  return { eligibleEpisodes, candidates: await findCandidates(dependencies.db, request) };
}

it('equals a brute-force evaluation of the formula', async () => {
  const property = fc.asyncProperty(createCatalogArbitrary(150, 200), async (catalog) => {
    const { candidates, eligibleEpisodes } = await findCatalogCandidates(catalog);

    const expected = rankByBruteForce(eligibleEpisodes, catalog.tagWeights);
    expect(candidates).toMatchObject(
      expected.map(({ id, score }) => ({ id, score: expect.closeTo(score, 9) })),
    );
  });

  await fc.assert(property, { seed: 1, numRuns: 6, endOnFailure: true });
});

it('scores further series when those with the highest bounds are all completed', async () => {
  const completedSeries = { tags: ['action'], episodes: [{ ageDays: 1, completedDaysAgo: 1 }] };
  const unwatchedSeries = { tags: [], episodes: [{ ageDays: 40 }] };

  const { candidates, eligibleEpisodes } = await findCatalogCandidates({
    tagWeights: { action: 1 },
    series: [...Array(130).fill(completedSeries), unwatchedSeries],
  });

  expect(getIds(candidates)).toEqual([eligibleEpisodes[0].id]);
});

it('scores further series when the highest bounds exceed the actual scores', async () => {
  // This series has the bound 1.97 and the best score 1. The last one has 1.35 for both.
  const overestimatedSeries = {
    tags: [],
    episodes: [{ ageDays: 40, likeCount: 6 }, { ageDays: 1 }],
  };
  const bestSeries = { tags: [], episodes: [{ ageDays: 1, likeCount: 1 }] };

  const { candidates, eligibleEpisodes } = await findCatalogCandidates({
    tagWeights: {},
    series: [...Array(130).fill(overestimatedSeries), bestSeries],
  });

  expect(candidates[0].id).toBe(eligibleEpisodes.at(-1).id);
});

it('scores further series when their bound ties with the last candidate', async () => {
  const series = Array.from({ length: 200 }, (_, index) => ({
    tags: [],
    episodes: [{ ageDays: 300 - index }],
  }));

  const { candidates, eligibleEpisodes } = await findCatalogCandidates({ tagWeights: {}, series });

  expect(getIds(candidates)).toEqual(getIds(eligibleEpisodes.toReversed().slice(0, 40)));
});
