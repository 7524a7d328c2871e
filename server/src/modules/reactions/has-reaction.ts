import { exists, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { ViewerId } from '../../db/queries.ts';
import type { blocks, favorites, follows, likes } from '../../db/schema/index.ts';

type ReactionTable = typeof likes | typeof favorites | typeof follows | typeof blocks;

/** Whether the viewer has liked, favorited, followed or blocked `targetId`. */
export function hasReaction(
  table: ReactionTable,
  viewerId: ViewerId | SQLWrapper,
  targetId: SQLWrapper | string,
): SQL<boolean> {
  return exists(
    sql`(select from ${table} where ${table.userId} = ${viewerId} and ${table.targetId} = ${targetId})`,
  ).mapWith(Boolean);
}
