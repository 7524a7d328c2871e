import { and, eq, getTableColumns, inArray, not, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { blocks, notifications, productions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTimeKeyset, type Page } from '../../http/pagination.ts';
import { loadFeedItems } from '../episodes/load-episodes.ts';
import { loadProfileSummaries } from '../profiles/load-profile-summaries.ts';
import { hasReaction } from '../reactions/has-reaction.ts';
import { isSeriesListed } from '../series/series-access.ts';
import type { Notification } from './schemas.ts';

/** Checked on each read, because an episode can be hidden and an owner blocked at any time. */
function isNotificationListed(userId: string) {
  return sql`${notifications.userId} = ${userId} and case ${notifications.kind}
    when 'new_episode' then (
      select episodes.is_public and ${isSeriesListed(userId)}
      from episodes join series on series.id = episodes.series_id
      where episodes.id = ${notifications.refId})
    when 'invite' then (
      select not ${hasReaction(blocks, userId, productions.id)}
        and not ${hasReaction(blocks, userId, productions.ownerId)}
      from productions where productions.id = ${notifications.refId})
    end`;
}

export async function listNotifications(
  dependencies: Dependencies,
  userId: string,
  cursor?: string,
): Promise<Page<Notification>> {
  const keyset = createTimeKeyset({ time: notifications.createdAt, id: notifications.id }, cursor);
  const rows = await dependencies.db
    .select({ ...getTableColumns(notifications), time: notifications.createdAt })
    .from(notifications)
    .where(and(isNotificationListed(userId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const page = keyset.createPage(rows);

  const getRefIds = (kind: Notification['kind']) =>
    page.items.filter((row) => row.kind === kind).map((row) => row.refId);
  const [feedItems, profiles] = await Promise.all([
    loadFeedItems(dependencies, userId, getRefIds('new_episode')),
    loadProfileSummaries(dependencies, userId, getRefIds('invite')),
  ]);
  const items = page.items.flatMap<Notification>((row) => {
    const episode = feedItems.find(({ id }) => id === row.refId);
    if (episode) return { ...row, kind: 'new_episode', episode };
    const production = profiles.find(({ id }) => id === row.refId);
    return production ? { ...row, kind: 'invite', production } : [];
  });
  return { ...page, items };
}

export async function countUnreadNotifications(db: Database, userId: string): Promise<number> {
  return db.$count(notifications, and(not(notifications.read), isNotificationListed(userId)));
}

export async function markNotificationsRead(
  db: Database,
  userId: string,
  ids?: string[],
): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(
      and(
        eq(notifications.userId, userId),
        not(notifications.read),
        ids && inArray(notifications.id, ids),
      ),
    );
}
