import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { credits, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTimeKeyset, type Page } from '../../http/pagination.ts';
import { loadSeriesSummaries } from './load-series-summaries.ts';
import { isSeriesListed, isSeriesPublic } from './series-access.ts';
import type { SeriesSummary } from './series-summary-schema.ts';

async function listNewestSeries(
  dependencies: Dependencies,
  viewerId: string | null,
  conditions: SQL[],
  cursor: string | undefined,
): Promise<Page<SeriesSummary>> {
  const columns = { time: series.createdAt, id: series.id };
  const keyset = createTimeKeyset(columns, cursor);
  const { items, nextCursor } = keyset.createPage(
    await dependencies.db
      .select(columns)
      .from(series)
      .where(and(...conditions, keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.limit),
  );
  const seriesIds = items.map(({ id }) => id);
  return { items: await loadSeriesSummaries(dependencies, viewerId, seriesIds), nextCursor };
}

export function listOwnedSeries(
  dependencies: Dependencies,
  viewerId: string | null,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<SeriesSummary>> {
  const conditions = [eq(series.ownerId, ownerId), isSeriesPublic];
  return listNewestSeries(dependencies, viewerId, conditions, cursor);
}

export function listCreditedSeries(
  dependencies: Dependencies,
  viewerId: string | null,
  creatorId: string,
  cursor: string | undefined,
): Promise<Page<SeriesSummary>> {
  const creditedIds = dependencies.db
    .select({ id: credits.seriesId })
    .from(credits)
    .where(eq(credits.creatorId, creatorId));
  const conditions = [inArray(series.id, creditedIds), isSeriesListed(viewerId)];
  return listNewestSeries(dependencies, viewerId, conditions, cursor);
}
