import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../db/queries.ts';
import { series, seriesStatistics } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Page } from '../../http/pagination.ts';
import { loadSeriesSummaries } from '../series/load-series-summaries.ts';
import { canViewSeries, isSeriesListed } from '../series/series-access.ts';
import type { SeriesSummary } from '../series/series-summary-schema.ts';

const RELATED_SERIES_COUNT = 12;
/** A common tag matches much of the catalog, so only the newest matches are compared. */
const MAX_TAG_MATCH_COUNT = 200;

const viewerIdParameter = sql.placeholder('viewerId');
const seriesIdParameter = sql.placeholder('seriesId');

const getSourceQuery = cachePreparedQuery((db) =>
  db
    .select({ tags: series.searchTags })
    .from(series)
    .where(and(eq(series.id, seriesIdParameter), canViewSeries(viewerIdParameter)))
    .prepare('find_related_source'),
);

const getNeighborsQuery = cachePreparedQuery((db) =>
  db
    .select({ id: series.id })
    .from(
      sql`unnest((
      select neighbor_ids from ${seriesStatistics} where series_id = ${seriesIdParameter}
    )) with ordinality neighbors (id, rank)`,
    )
    .innerJoin(series, eq(series.id, sql`neighbors.id`))
    .where(isSeriesListed(viewerIdParameter))
    .orderBy(sql`neighbors.rank`)
    .limit(RELATED_SERIES_COUNT)
    .prepare('find_related_neighbors'),
);

const getTagMatchesQuery = cachePreparedQuery((db) => {
  const tags = sql.placeholder('tags');
  const matches = db
    .select({ id: series.id, tags: series.searchTags, likeCount: series.likeCount })
    .from(series)
    .where(
      and(
        sql`${series.searchTags} && ${tags}`,
        ne(series.id, seriesIdParameter),
        isSeriesListed(viewerIdParameter),
      ),
    )
    .orderBy(desc(series.latestPublishedAt))
    .limit(MAX_TAG_MATCH_COUNT)
    .as('matches');
  const sharedTagCount = sql`(select count(*) from unnest(${matches.tags}) tag where tag = any(${tags}))`;
  return db
    .select({ id: matches.id })
    .from(matches)
    .orderBy(desc(sharedTagCount), desc(matches.likeCount), matches.id)
    .limit(RELATED_SERIES_COUNT)
    .prepare('find_related_tag_matches');
});

/** One page: the series that the same viewers watched, then those that share the most tags. */
export async function listRelatedSeries(
  dependencies: Dependencies,
  viewerId: string | null,
  seriesId: string,
): Promise<Page<SeriesSummary>> {
  const { db } = dependencies;
  const [source] = await getSourceQuery(db).execute({ viewerId, seriesId });
  if (!source) throw createNotFoundError('Series', seriesId);

  const rows = await getNeighborsQuery(db).execute({ viewerId, seriesId });
  if (rows.length < RELATED_SERIES_COUNT) {
    rows.push(...(await getTagMatchesQuery(db).execute({ viewerId, seriesId, tags: source.tags })));
  }
  const ids = [...new Set(rows.map(({ id }) => id))].slice(0, RELATED_SERIES_COUNT);
  return { items: await loadSeriesSummaries(dependencies, viewerId, ids), nextCursor: null };
}
