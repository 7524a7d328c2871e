import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import * as tables from '../../src/db/schema/index.ts';
import { refreshSeriesTotals } from '../../src/modules/series/refresh-series-totals.ts';
import { DAY_MS } from '../../src/time.ts';
import { createCreatorWithEpisode } from './factories.ts';
import { createViewerWithWeights, insertWatchEvent } from './feeds.ts';
import { resetDatabase } from './reset-database.ts';
import { dependencies } from './test-server.ts';

// Each field has few distinct values, so that scores and dates often tie.

const TAGS = ['action', 'comedy', 'drama', 'horror', 'mecha'];

const episodeArbitrary = fc.record({
  likeCount: fc.constantFrom(0, 0, 1, 50),
  ageDays: fc.constantFrom(1, 6, 8, 40),
  visibility: fc.constantFrom('public', 'public', 'public', 'private'),
  completedDaysAgo: fc.constantFrom(null, null, 29, 31),
});

export function createCatalogArbitrary(minSeriesCount, maxSeriesCount) {
  const seriesArbitrary = fc.record({
    tags: fc.shuffledSubarray(TAGS),
    episodes: fc.array(episodeArbitrary, { minLength: 1, maxLength: 4 }),
  });
  return fc.record({
    tagWeights: fc.dictionary(fc.constantFrom(...TAGS), fc.constantFrom(-2, -0.5, 0.1, 0.3, 1), {
      minKeys: 2,
      noNullPrototype: true,
    }),
    series: fc.array(seriesArbitrary, {
      minLength: minSeriesCount,
      maxLength: maxSeriesCount,
      size: 'max',
    }),
  });
}

/** Replaces the database's rows with a generated catalog and one viewer. */
export async function insertCatalog(catalog) {
  const { db } = dependencies;
  await resetDatabase(db);
  const now = new Date();
  const subtractDays = (dayCount) => new Date(now - dayCount * DAY_MS);
  const viewer = await createViewerWithWeights(catalog.tagWeights);

  // Copies of one unlisted series and episode are inserted in bulk, which is faster than factories.
  const { creator, ...template } = await createCreatorWithEpisode({ visibility: 'private' });
  const series = catalog.series.map((values) => ({
    ...template.series,
    id: randomUUID(),
    ...values,
  }));
  const episodes = series.flatMap(({ id: seriesId, tags, episodes: episodeValues }) =>
    episodeValues.map((values, index) => ({
      ...template.episode,
      id: randomUUID(),
      seriesId,
      tags,
      number: index + 1,
      visibility: 'public',
      publishedAt: subtractDays(values.ageDays),
      ...values,
    })),
  );
  await db.insert(tables.series).values(series);
  await db.insert(tables.episodes).values(episodes);
  await Promise.all(series.map(({ id }) => refreshSeriesTotals(db, id)));
  await Promise.all(
    episodes
      .filter(({ completedDaysAgo }) => completedDaysAgo)
      .map((episode) =>
        insertWatchEvent(viewer, episode, { at: subtractDays(episode.completedDaysAgo) }),
      ),
  );

  const publicEpisodes = episodes.filter(({ visibility }) => visibility === 'public');
  const eligibleEpisodes = publicEpisodes.filter(
    ({ completedDaysAgo }) => (completedDaysAgo ?? Infinity) > 30,
  );
  return { now, creator, viewer, publicEpisodes, eligibleEpisodes };
}
