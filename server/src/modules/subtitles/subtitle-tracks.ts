import { and, eq } from 'drizzle-orm';
import { episodes, series, subtitles, type Cue } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError, HttpError } from '../../http/errors.ts';
import {
  canViewEpisode,
  getEditableEpisode,
  lockEditableEpisode,
} from '../episodes/episode-access.ts';
import type { SubtitleParams } from './schemas.ts';

export const MAX_LANGUAGE_COUNT = 50;

function matchTrack({ episodeId, language }: SubtitleParams) {
  return and(eq(subtitles.episodeId, episodeId), eq(subtitles.language, language));
}

export async function getSubtitleTrack(
  { db }: Dependencies,
  viewerId: string | null,
  params: SubtitleParams,
) {
  const [track] = await db
    .select({ language: subtitles.language, cues: subtitles.cues })
    .from(subtitles)
    .innerJoin(episodes, eq(episodes.id, subtitles.episodeId))
    .innerJoin(series, eq(series.id, episodes.seriesId))
    .where(and(matchTrack(params), canViewEpisode(viewerId)));
  if (!track) throw createNotFoundError('Subtitle track', `${params.episodeId}/${params.language}`);
  return track;
}

export function saveSubtitleTrack(
  { db }: Dependencies,
  userId: string,
  { episodeId, language }: SubtitleParams,
  cues: Cue[],
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockEditableEpisode(transaction, userId, episodeId);
    await transaction
      .insert(subtitles)
      .values({ episodeId, language, cues })
      .onConflictDoUpdate({ target: [subtitles.episodeId, subtitles.language], set: { cues } });

    const languageCount = await transaction.$count(subtitles, eq(subtitles.episodeId, episodeId));
    if (languageCount > MAX_LANGUAGE_COUNT) {
      throw new HttpError(
        'validation_failed',
        `An episode can have subtitles in at most ${MAX_LANGUAGE_COUNT} languages`,
      );
    }
  });
}

export async function deleteSubtitleTrack(
  { db }: Dependencies,
  userId: string,
  params: SubtitleParams,
): Promise<void> {
  await getEditableEpisode(db, userId, params.episodeId);
  await db.delete(subtitles).where(matchTrack(params));
}
