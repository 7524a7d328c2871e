import { and, arrayContains, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { executePrepared } from '../../db/queries.ts';
import { series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { idSchema } from '../../http/field-schemas.ts';
import {
  createPage,
  createTimeKeyset,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.ts';
import { normalizeSearchText } from '../../text.ts';
import { loadSeriesSummaries } from '../series/load-series-summaries.ts';
import { isSeriesListed } from '../series/series-access.ts';
import type { SeriesSummary } from '../series/series-summary-schema.ts';

/** Only the most liked episodes count, which makes the cost independent of the catalog's size. */
const TRENDING_EPISODE_COUNT = 200;

const trendingPositionSchema = z.tuple([z.int32(), idSchema]);

export type SeriesRow = { id: string; tags: string[] };

/** Series by the likes that their episodes got in the last 7 days. */
export async function findTrendingSeries(
  db: Database,
  viewerId: string | null,
  { cursor }: { cursor?: string } = {},
): Promise<Page<SeriesRow>> {
  const position = decodeCursor(cursor, trendingPositionSchema);
  const isAfterCursor = position && sql`(score, series_id) < (${position[0]}, ${position[1]})`;
  // For a join instead of a subquery, PostgreSQL scans the whole series table.
  const isListed = sql`(select ${isSeriesListed(viewerId)} from series where id = series_id)`;
  // With a parameter as the limit, PostgreSQL would plan each call again.
  const query = sql`
    with top_episodes as (
      select series_id, recent_like_count from episodes
      where is_public and recent_like_count > 0
      order by recent_like_count desc, published_at desc, id desc
      limit ${sql.raw(String(TRENDING_EPISODE_COUNT))}),
    scores as (
      select series_id, sum(recent_like_count)::int as score from top_episodes group by series_id)
    select series_id as id, score, (select tags from series where id = series_id)
    from scores where ${and(isListed, isAfterCursor)}
    order by score desc, series_id desc limit ${PAGE_SIZE + 1}`;
  const { rows } = await executePrepared<SeriesRow & { score: number }>(db, query);
  return createPage(rows, PAGE_SIZE, (row) => [row.score, row.id]);
}

/** Series by the release time of their latest episode, optionally only those with `tag`. */
export async function findNewestSeries(
  db: Database,
  viewerId: string | null,
  { cursor, tag }: { cursor?: string; tag?: string } = {},
): Promise<Page<SeriesRow>> {
  const columns = { id: series.id, tags: series.tags, time: series.latestPublishedAt };
  const keyset = createTimeKeyset(columns, cursor);
  const hasTag = tag ? arrayContains(series.searchTags, [normalizeSearchText(tag)]) : undefined;
  const rows = await db
    .select(columns)
    .from(series)
    .where(and(isSeriesListed(viewerId), hasTag, keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return keyset.createPage(rows);
}

export async function loadSeriesPage(
  dependencies: Dependencies,
  viewerId: string | null,
  { items, nextCursor }: Page<SeriesRow>,
): Promise<Page<SeriesSummary>> {
  const ids = items.map(({ id }) => id);
  return { items: await loadSeriesSummaries(dependencies, viewerId, ids), nextCursor };
}
