import { and, eq } from 'drizzle-orm';
import { series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { idSchema } from '../../http/field-schemas.ts';
import { loadEpisodes } from '../episodes/load-episodes.ts';
import type { Episode } from '../episodes/schemas.ts';
import { loadSeriesSummaries } from '../series/load-series-summaries.ts';
import { isSeriesPublic } from '../series/series-access.ts';
import type { SeriesSummary } from '../series/series-summary-schema.ts';

/** Always loaded for a signed-out viewer, so that a page never contains a signed URL. */
export interface SharedContent {
  series: SeriesSummary & { synopsis: string };
  episode?: Episode;
}

export async function findSharedSeries(
  dependencies: Dependencies,
  seriesId: string,
): Promise<SharedContent | undefined> {
  const id = idSchema.safeParse(seriesId).data;
  if (!id) return undefined;

  const [row] = await dependencies.db
    .select({ synopsis: series.synopsis })
    .from(series)
    .where(and(eq(series.id, id), isSeriesPublic));
  if (!row) return undefined;

  const [summary] = await loadSeriesSummaries(dependencies, null, [id]);
  return summary && { series: { ...summary, ...row } };
}

export async function findSharedEpisode(
  dependencies: Dependencies,
  episodeId: string,
): Promise<SharedContent | undefined> {
  const id = idSchema.safeParse(episodeId).data;
  if (!id) return undefined;

  const [episode] = await loadEpisodes(dependencies, null, [id]);
  if (!episode) return undefined;

  const content = await findSharedSeries(dependencies, episode.seriesId);
  return content && { ...content, episode };
}
