import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { cachePreparedQuery } from '../../db/queries.ts';
import { episodes, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createPage, decodeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { canViewSeries, getEditableSeries } from '../series/series-access.ts';
import { loadEpisodes, loadFeedItems } from './load-episodes.ts';
import { getNextEpisodeNumber } from './save-episode.ts';
import { episodeNumberSchema, type FeedItem, type StudioEpisodePage } from './schemas.ts';

const PUBLIC_PAGE_SIZE = 100;

const getPublicEpisodesQuery = cachePreparedQuery((db) =>
  db
    .select({ id: episodes.id, number: episodes.number })
    .from(episodes)
    .where(
      and(
        eq(episodes.seriesId, sql.placeholder('seriesId')),
        episodes.isPublic,
        gt(episodes.number, sql.placeholder('afterNumber')),
      ),
    )
    .orderBy(episodes.number)
    .limit(PUBLIC_PAGE_SIZE + 1)
    .prepare('list_public_episodes'),
);

/** Lowest number first. */
export async function listPublicEpisodes(
  dependencies: Dependencies,
  viewerId: string | null,
  seriesId: string,
  cursor: string | undefined,
): Promise<Page<FeedItem>> {
  const { db } = dependencies;
  const afterNumber = decodeCursor(cursor, episodeNumberSchema) ?? 0;
  const rows = await getPublicEpisodesQuery(db).execute({ seriesId, afterNumber });
  // A public episode implies a public series, so only an empty page needs the access check.
  const canView =
    rows.length > 0 ||
    (await db.$count(series, and(eq(series.id, seriesId), canViewSeries(viewerId)))) > 0;
  if (!canView) throw createNotFoundError('Series', seriesId);

  const { items, nextCursor } = createPage(rows, PUBLIC_PAGE_SIZE, ({ number }) => number);
  const episodeIds = items.map(({ id }) => id);
  return { items: await loadFeedItems(dependencies, viewerId, episodeIds), nextCursor };
}

/** Episodes of every status, highest number first. */
export async function listStudioEpisodes(
  dependencies: Dependencies,
  userId: string,
  seriesId: string,
  cursor: string | undefined,
): Promise<StudioEpisodePage> {
  const { db } = dependencies;
  await getEditableSeries(db, userId, seriesId);
  const beforeNumber = decodeCursor(cursor, episodeNumberSchema);
  const rows = await db
    .select({ id: episodes.id, number: episodes.number })
    .from(episodes)
    .where(
      and(
        eq(episodes.seriesId, seriesId),
        beforeNumber ? lt(episodes.number, beforeNumber) : undefined,
      ),
    )
    .orderBy(desc(episodes.number))
    .limit(PAGE_SIZE + 1);

  const { items, nextCursor } = createPage(rows, PAGE_SIZE, ({ number }) => number);
  const episodeIds = items.map(({ id }) => id);
  return {
    items: await loadEpisodes(dependencies, userId, episodeIds),
    nextCursor,
    nextNumber: await getNextEpisodeNumber(db, seriesId),
  };
}
