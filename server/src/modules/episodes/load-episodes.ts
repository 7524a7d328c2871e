import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import {
  cachePreparedQuery,
  idsParameter,
  orderByIds,
  viewerIdParameter,
} from '../../db/queries.ts';
import { episodes, likes, series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createMediaUrl, serializeImage } from '../media/media-urls.ts';
import { hasReaction } from '../reactions/has-reaction.ts';
import { loadSeriesSummaries } from '../series/load-series-summaries.ts';
import { canViewEpisode } from './episode-access.ts';
import type { Episode, FeedItem } from './schemas.ts';

const getEpisodesQuery = cachePreparedQuery((db) =>
  db
    .select({
      ...getTableColumns(episodes),
      isLiked: hasReaction(likes, viewerIdParameter, episodes.id),
      subtitleLanguages: sql<string[]>`array(
        select language from subtitles where episode_id = episodes.id order by language)`,
      progress: sql<Episode['progress']>`(
        select json_build_object('positionSec', position_sec, 'isCompleted', is_completed)
        from watch_history where user_id = ${viewerIdParameter} and episode_id = episodes.id)`,
      nextEpisode: sql<Episode['nextEpisode']>`(
        select json_build_object('id', later.id, 'number', later.number) from episodes later
        where later.series_id = episodes.series_id and later.is_public and later.number > episodes.number
        order by later.number limit 1)`,
      startEpisode: sql<Episode['startEpisode']>`(
        select json_build_object('id', earlier.id, 'number', earlier.number) from episodes earlier
        where earlier.series_id = episodes.series_id and earlier.is_public and earlier.number < episodes.number
          and not exists (
            select from watch_history where user_id = ${viewerIdParameter} and series_id = episodes.series_id)
        order by earlier.number limit 1)`,
    })
    .from(episodes)
    .innerJoin(series, eq(series.id, episodes.seriesId))
    .where(and(sql`${episodes.id} = any(${idsParameter})`, canViewEpisode(viewerIdParameter)))
    .prepare('load_episodes'),
);

/** Returns the episodes that the viewer may see, in the order of `ids`. */
export async function loadEpisodes(
  { db, config }: Dependencies,
  viewerId: string | null,
  ids: string[],
): Promise<Episode[]> {
  if (ids.length === 0) return [];
  const rows = await getEpisodesQuery(db).execute({ viewerId, ids });
  return orderByIds(rows, ids).map((row) => {
    const access = row.isPublic ? 'public' : 'signed';
    return {
      ...row,
      videoUrl: row.videoKey && createMediaUrl(config, row.videoKey, access),
      dataSaverVideoUrl:
        row.dataSaverVideoKey && createMediaUrl(config, row.dataSaverVideoKey, access),
      poster: serializeImage(config, row.poster, access),
    };
  });
}

/** Like loadEpisodes, with the series of each episode. */
export async function loadFeedItems(
  dependencies: Dependencies,
  viewerId: string | null,
  ids: string[],
): Promise<FeedItem[]> {
  const visibleEpisodes = await loadEpisodes(dependencies, viewerId, ids);
  const seriesIds = new Set(visibleEpisodes.map((episode) => episode.seriesId));
  const summaries = await loadSeriesSummaries(dependencies, viewerId, [...seriesIds]);
  return visibleEpisodes.flatMap((episode) => {
    const summary = summaries.find(({ id }) => id === episode.seriesId);
    return summary ? { ...episode, series: summary } : [];
  });
}

export async function getFeedItem(
  dependencies: Dependencies,
  viewerId: string | null,
  episodeId: string,
): Promise<FeedItem> {
  const [item] = await loadFeedItems(dependencies, viewerId, [episodeId]);
  if (!item) throw createNotFoundError('Episode', episodeId);
  return item;
}
