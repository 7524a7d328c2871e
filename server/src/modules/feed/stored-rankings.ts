import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { cachePreparedQuery, getOnlyRow } from '../../db/queries.ts';
import { feedRankings } from '../../db/schema/index.ts';
import { HttpError } from '../../http/errors.ts';
import { DAY_MS, getPastDate } from '../../time.ts';

export const RANKING_LIFETIME_MS = DAY_MS;

export interface Ranking {
  id: string;
  pages: string[][];
}

const getInsertQuery = cachePreparedQuery((db) =>
  db
    .insert(feedRankings)
    .values({ userId: sql.placeholder('viewerId'), pages: sql.placeholder('pages') })
    .returning({ id: feedRankings.id })
    .prepare('insert_feed_ranking'),
);

// Anyone may continue a signed-out ranking, so that a viewer keeps their position after sign-in.
const getRankingQuery = cachePreparedQuery((db) =>
  db
    .select({ id: feedRankings.id, pages: feedRankings.pages })
    .from(feedRankings)
    .where(
      and(
        eq(feedRankings.id, sql.placeholder('rankingId')),
        or(isNull(feedRankings.userId), eq(feedRankings.userId, sql.placeholder('viewerId'))),
        gt(feedRankings.updatedAt, sql.placeholder('updatedAfter')),
      ),
    )
    .prepare('load_feed_ranking'),
);

export async function createRanking(
  db: Database,
  viewerId: string | null,
  pages: string[][],
): Promise<Ranking> {
  const { id } = getOnlyRow(await getInsertQuery(db).execute({ viewerId, pages }));
  return { id, pages };
}

export async function getRanking(
  db: Database,
  viewerId: string | null,
  rankingId: string,
): Promise<Ranking> {
  const updatedAfter = getPastDate(RANKING_LIFETIME_MS);
  const [ranking] = await getRankingQuery(db).execute({ viewerId, rankingId, updatedAfter });
  if (ranking) return ranking;
  throw new HttpError('invalid_cursor', 'cursor has expired or belongs to another viewer');
}

/** Of concurrent calls for the same `ranking`, one appends its pages and all return that result. */
export async function appendPages(
  db: Database,
  viewerId: string | null,
  ranking: Ranking,
  pages: string[][],
): Promise<Ranking> {
  await db
    .update(feedRankings)
    .set({ userId: viewerId, pages: [...ranking.pages, ...pages], updatedAt: new Date() })
    .where(
      and(
        eq(feedRankings.id, ranking.id),
        eq(sql`jsonb_array_length(${feedRankings.pages})`, ranking.pages.length),
      ),
    );
  return getRanking(db, viewerId, ranking.id);
}
