import { and, eq, sql } from 'drizzle-orm';
import { cachePreparedQuery, type ViewerId } from '../../db/queries.ts';
import { series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { loadCredits } from './credits.ts';
import { loadSeriesSummaries } from './load-series-summaries.ts';
import type { Series } from './schemas.ts';
import { canViewSeries, isSeriesEditor, isSeriesOwner } from './series-access.ts';

/** The lowest episode number at which the viewer continues `series`, or null if they never started it. */
export function selectResumeNumber(viewerId: ViewerId) {
  return sql<number | null>`(
    select case when is_completed then watched.number + 1 else watched.number end
    from watch_history join episodes watched on watched.id = episode_id
    where user_id = ${viewerId} and watch_history.series_id = series.id
    order by watched_at desc limit 1)`;
}

function selectResumeEpisode(viewerId: ViewerId) {
  return sql<Series['resumeEpisode']>`coalesce(
    (select json_build_object('id', id, 'number', number, 'isStarted', true) from episodes
      where series_id = series.id and is_public and number >= ${selectResumeNumber(viewerId)}
      order by number limit 1),
    (select json_build_object('id', id, 'number', number, 'isStarted', false) from episodes
      where series_id = series.id and is_public
      order by number limit 1))`;
}

const getDetailsQuery = cachePreparedQuery((db) => {
  const viewerId = sql.placeholder('viewerId');
  return db
    .select({
      synopsis: series.synopsis,
      hasCover: sql<boolean>`${series.cover} is not null`,
      canEdit: isSeriesEditor(viewerId),
      isOwner: isSeriesOwner(viewerId),
      resumeEpisode: selectResumeEpisode(viewerId),
    })
    .from(series)
    .where(and(eq(series.id, sql.placeholder('seriesId')), canViewSeries(viewerId)))
    .prepare('get_series_details');
});

export async function getSeries(
  dependencies: Dependencies,
  viewerId: string | null,
  seriesId: string,
): Promise<Series> {
  const [[details], [summary], credits] = await Promise.all([
    getDetailsQuery(dependencies.db).execute({ viewerId, seriesId }),
    loadSeriesSummaries(dependencies, viewerId, [seriesId]),
    loadCredits(dependencies, viewerId, seriesId),
  ]);
  if (!details || !summary) throw createNotFoundError('Series', seriesId);
  return { ...summary, ...details, credits };
}
