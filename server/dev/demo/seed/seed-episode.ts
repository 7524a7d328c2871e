import { and, eq } from 'drizzle-orm';
import { episodes } from '../../../src/db/schema/index.ts';
import type { Dependencies } from '../../../src/dependencies.ts';
import { getEditableEpisode } from '../../../src/modules/episodes/episode-access.ts';
import { publishEpisode } from '../../../src/modules/episodes/publish-episode.ts';
import { createEpisode } from '../../../src/modules/episodes/save-episode.ts';
import { scheduleEpisode } from '../../../src/modules/episodes/schedule-episode.ts';
import { notifyFollowersJob } from '../../../src/modules/notifications/jobs.ts';
import { DAY_MS, HOUR_MS } from '../../../src/time.ts';
import type { DemoEpisode } from '../catalog/types.ts';
import { seedActivity } from './seed-activity.ts';
import { seedSubtitles, seedVideo, type SeededEpisode } from './seed-episode-media.ts';
import type { SeededSeries } from './seed-series.ts';

async function releaseEpisode(
  dependencies: Dependencies,
  { id, series }: SeededEpisode,
  releaseDay: number,
): Promise<void> {
  const releaseTimeMs = Date.now() + releaseDay * DAY_MS;
  const releaseDate = new Date(Math.floor(releaseTimeMs / HOUR_MS) * HOUR_MS);
  if (releaseDay > 0) {
    await scheduleEpisode(dependencies, series.uploaderId, id, releaseDate);
    return;
  }
  // publishEpisode keeps an existing publishedAt, and then does not notify followers.
  await dependencies.db
    .update(episodes)
    .set({ publishedAt: releaseDate })
    .where(eq(episodes.id, id));
  await publishEpisode(dependencies, series.uploaderId, id);
  await notifyFollowersJob.run(dependencies, { episodeId: id });
}

/** Continues from the state in which an interrupted seed left the episode. */
export async function seedEpisode(
  dependencies: Dependencies,
  series: SeededSeries,
  demoEpisode: DemoEpisode,
): Promise<void> {
  const { db } = dependencies;
  const { title, releaseDay } = demoEpisode;
  const number = series.episodes.indexOf(demoEpisode) + 1;
  const [existingEpisode] = await db
    .select()
    .from(episodes)
    .where(and(eq(episodes.seriesId, series.id), eq(episodes.number, number)));
  // A different title means that a developer created or edited this episode.
  if (existingEpisode && existingEpisode.title !== title) return;

  const { id } =
    existingEpisode ??
    (await createEpisode(dependencies, series.uploaderId, series.id, { number, title }));
  const episode = { ...demoEpisode, id, number, series };
  await seedVideo(dependencies, episode);
  if (existingEpisode?.status !== 'published' && !existingEpisode?.scheduledAt) {
    await seedSubtitles(dependencies, episode);
    if (releaseDay !== undefined) await releaseEpisode(dependencies, episode, releaseDay);
  }

  const { isPublic } = await getEditableEpisode(db, series.uploaderId, id);
  if (isPublic) await seedActivity(dependencies, episode);
}
