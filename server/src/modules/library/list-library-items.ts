import { and, eq, ne, or } from 'drizzle-orm';
import {
  episodes,
  favorites,
  follows,
  likes,
  series,
  watchHistory,
} from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTimeKeyset, type Page } from '../../http/pagination.ts';
import { loadFeedItems } from '../episodes/load-episodes.ts';
import { loadProfileSummaries } from '../profiles/load-profile-summaries.ts';
import { loadSeriesSummaries } from '../series/load-series-summaries.ts';
import { isSeriesPublic } from '../series/series-access.ts';
import type { LibraryItem } from './schemas.ts';

const EPISODE_SECTIONS = {
  liked: { table: likes, id: likes.targetId, time: likes.createdAt },
  history: { table: watchHistory, id: watchHistory.episodeId, time: watchHistory.watchedAt },
};

export async function listLibraryEpisodes(
  dependencies: Dependencies,
  userId: string,
  section: keyof typeof EPISODE_SECTIONS,
  cursor?: string,
): Promise<Page<LibraryItem>> {
  const { table, ...columns } = EPISODE_SECTIONS[section];
  const keyset = createTimeKeyset(columns, cursor);
  const rows = await dependencies.db
    .select(columns)
    .from(table)
    .innerJoin(episodes, eq(episodes.id, columns.id))
    .where(and(eq(table.userId, userId), episodes.isPublic, keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const page = keyset.createPage(rows);

  const feedItems = await loadFeedItems(
    dependencies,
    userId,
    page.items.map(({ id }) => id),
  );
  const items = page.items.flatMap<LibraryItem>(({ id, time: at }) => {
    const episode = feedItems.find((feedItem) => feedItem.id === id);
    return episode ? { type: 'episode', id, at, episode } : [];
  });
  return { ...page, items };
}

export async function listLibrarySeriesAndProfiles(
  dependencies: Dependencies,
  userId: string,
  section: 'favorites' | 'follows',
  cursor?: string,
): Promise<Page<LibraryItem>> {
  const table = { favorites, follows }[section];
  const columns = { id: table.targetId, time: table.createdAt };
  const keyset = createTimeKeyset(columns, cursor);
  const isPublic = or(ne(table.targetType, 'series'), isSeriesPublic);
  const rows = await dependencies.db
    .select(columns)
    .from(table)
    .leftJoin(series, eq(series.id, table.targetId))
    .where(and(eq(table.userId, userId), isPublic, keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const page = keyset.createPage(rows);

  const ids = page.items.map(({ id }) => id);
  const [seriesSummaries, profiles] = await Promise.all([
    loadSeriesSummaries(dependencies, userId, ids),
    loadProfileSummaries(dependencies, userId, ids),
  ]);
  const items = page.items.flatMap<LibraryItem>(({ id, time: at }) => {
    const summary = seriesSummaries.find((candidate) => candidate.id === id);
    if (summary) return { type: 'series', id, at, series: summary };
    const profile = profiles.find((candidate) => candidate.id === id);
    return profile ? { type: 'profile', id, at, profile } : [];
  });
  return { ...page, items };
}
