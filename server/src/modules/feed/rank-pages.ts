import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import { preferences, users, type TagWeights } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { CANDIDATE_COUNT, findCandidates } from '../recommendations/find-candidates.ts';
import { rerankCandidates } from '../recommendations/rerank-candidates.ts';
import { rankColdStart } from './rank-cold-start.ts';
import { FEED_PAGE_SIZE } from './schemas.ts';

const getPreferencesQuery = cachePreparedQuery((db) =>
  db
    .select({
      tagWeights: preferences.tagWeights,
      hasWatchEvents: sql<boolean>`exists (select from watch_events where user_id = ${users.id})`,
    })
    .from(users)
    .leftJoin(preferences, eq(preferences.userId, users.id))
    .where(eq(users.id, sql.placeholder('viewerId')))
    .prepare('load_preferences'),
);

/** Returns null for a new viewer, who has no watch events and no tag weights. */
async function findTagWeights(db: Database, viewerId: string): Promise<TagWeights | null> {
  const [row] = await getPreferencesQuery(db).execute({ viewerId });
  const tagWeights = row?.tagWeights ?? {};
  return row?.hasWatchEvents || Object.keys(tagWeights).length > 0 ? tagWeights : null;
}

async function rankEpisodes(
  dependencies: Dependencies,
  viewerId: string | null,
  excludedEpisodeIds: string[],
): Promise<string[]> {
  const { db } = dependencies;
  const tagWeights = viewerId && (await findTagWeights(db, viewerId));
  if (!tagWeights) {
    return rankColdStart(db, { viewerId, excludedEpisodeIds, episodeCount: CANDIDATE_COUNT });
  }
  const request = { viewerId, tagWeights, excludedEpisodeIds, now: new Date() };
  return rerankCandidates(dependencies, request, await findCandidates(db, request));
}

/** The episode ids of the pages that follow `servedPages`. Empty when no episode is left. */
export async function rankPages(
  dependencies: Dependencies,
  viewerId: string | null,
  servedPages: string[][],
): Promise<string[][]> {
  const ids = await rankEpisodes(dependencies, viewerId, servedPages.flat());
  return Array.from({ length: Math.ceil(ids.length / FEED_PAGE_SIZE) }, (_, pageIndex) =>
    ids.slice(pageIndex * FEED_PAGE_SIZE, (pageIndex + 1) * FEED_PAGE_SIZE),
  );
}
