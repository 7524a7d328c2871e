import { sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.ts';
import {
  cachePreparedQuery,
  idsParameter,
  orderByIds,
  viewerIdParameter,
} from '../../db/queries.ts';
import { creatorProfiles, follows, productions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { serializeImage } from '../media/media-urls.ts';
import { hasReaction } from '../reactions/has-reaction.ts';
import type { ProfileSummary } from './schemas.ts';

function selectProfiles(
  db: Database,
  type: ProfileSummary['type'],
  table: typeof creatorProfiles | typeof productions,
  idColumn: PgColumn,
) {
  return db
    .select({
      type: sql<ProfileSummary['type']>`${type}::text`,
      id: sql<string>`${idColumn}`,
      name: table.name,
      avatar: table.avatar,
      followerCount: table.followerCount,
      isFollowed: hasReaction(follows, viewerIdParameter, idColumn),
    })
    .from(table)
    .where(sql`${idColumn} = any(${idsParameter})`);
}

const getProfilesQuery = cachePreparedQuery((db) =>
  selectProfiles(db, 'creator', creatorProfiles, creatorProfiles.userId)
    .unionAll(selectProfiles(db, 'production', productions, productions.id))
    .prepare('load_profile_summaries'),
);

/** Returns creators and productions in the order of `ids`. */
export async function loadProfileSummaries(
  { db, config }: Dependencies,
  viewerId: string | null,
  ids: string[],
): Promise<ProfileSummary[]> {
  if (ids.length === 0) return [];
  const rows = await getProfilesQuery(db).execute({ viewerId, ids });
  return orderByIds(rows, ids).map((row) => ({
    ...row,
    avatar: serializeImage(config, row.avatar),
  }));
}
