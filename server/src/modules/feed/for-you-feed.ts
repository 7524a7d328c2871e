import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { cachePreparedQuery, orderByIds } from '../../db/queries.ts';
import { episodes, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { idSchema } from '../../http/field-schemas.ts';
import { decodeCursor, encodeCursor, type Page } from '../../http/pagination.ts';
import { loadFeedItems } from '../episodes/load-episodes.ts';
import type { FeedItem } from '../episodes/schemas.ts';
import { isSeriesListed } from '../series/series-access.ts';
import { rankColdStart } from './rank-cold-start.ts';
import { rankPages } from './rank-pages.ts';
import { FEED_PAGE_SIZE } from './schemas.ts';
import { appendPages, createRanking, getRanking, type Ranking } from './stored-rankings.ts';

const storedPositionSchema = z.object({ rankingId: idSchema, pageIndex: z.int().min(0) });
const positionSchema = storedPositionSchema.or(
  z.object({ firstPageIds: z.array(idSchema).max(FEED_PAGE_SIZE) }),
);

const getListedEpisodesQuery = cachePreparedQuery((db) =>
  db
    .select({ id: episodes.id })
    .from(episodes)
    .innerJoin(series, eq(series.id, episodes.seriesId))
    .where(
      and(
        sql`${episodes.id} = any(${sql.placeholder('ids')}) and ${episodes.isPublic}`,
        isSeriesListed(sql.placeholder('viewerId')),
      ),
    )
    .prepare('find_listed_episodes'),
);

function selectPage(ranking: Ranking, pageIndex: number): Page<string> {
  const ids = ranking.pages[pageIndex];
  if (!ids) return { items: [], nextCursor: null };
  return {
    items: ids,
    nextCursor: encodeCursor({ rankingId: ranking.id, pageIndex: pageIndex + 1 }),
  };
}

/** The cursor carries the page's ids, so that opening the app signed out writes nothing. */
async function getSignedOutFirstPage({ db }: Dependencies): Promise<Page<string>> {
  const ids = await rankColdStart(db, {
    viewerId: null,
    excludedEpisodeIds: [],
    episodeCount: FEED_PAGE_SIZE,
  });
  return { items: ids, nextCursor: ids.length > 0 ? encodeCursor({ firstPageIds: ids }) : null };
}

async function startRanking(
  dependencies: Dependencies,
  viewerId: string | null,
  servedPages: string[][],
): Promise<Page<string>> {
  const pages = await rankPages(dependencies, viewerId, servedPages);
  const ranking = await createRanking(dependencies.db, viewerId, [...servedPages, ...pages]);
  return selectPage(ranking, servedPages.length);
}

async function continueRanking(
  dependencies: Dependencies,
  viewerId: string | null,
  { rankingId, pageIndex }: z.infer<typeof storedPositionSchema>,
): Promise<Page<string>> {
  const { db } = dependencies;
  let ranking = await getRanking(db, viewerId, rankingId);
  if (pageIndex === ranking.pages.length) {
    const pages = await rankPages(dependencies, viewerId, ranking.pages);
    ranking = await appendPages(db, viewerId, ranking, pages);
  }
  const { items: ids, nextCursor } = selectPage(ranking, pageIndex);

  // An episode can have been hidden, or its owner blocked, since it was ranked.
  const listedEpisodes = await getListedEpisodesQuery(db).execute({ viewerId, ids });
  return { items: orderByIds(listedEpisodes, ids).map(({ id }) => id), nextCursor };
}

function getEpisodeIdPage(
  dependencies: Dependencies,
  viewerId: string | null,
  cursor: string | undefined,
): Promise<Page<string>> {
  const position = decodeCursor(cursor, positionSchema);
  if (!position) {
    return viewerId
      ? startRanking(dependencies, viewerId, [])
      : getSignedOutFirstPage(dependencies);
  }
  return 'firstPageIds' in position
    ? startRanking(dependencies, viewerId, [position.firstPageIds])
    : continueRanking(dependencies, viewerId, position);
}

export async function getForYouPage(
  dependencies: Dependencies,
  viewerId: string | null,
  cursor: string | undefined,
): Promise<Page<FeedItem>> {
  const { items: ids, nextCursor } = await getEpisodeIdPage(dependencies, viewerId, cursor);
  return { items: await loadFeedItems(dependencies, viewerId, ids), nextCursor };
}
