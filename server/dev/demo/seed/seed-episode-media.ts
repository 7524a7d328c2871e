import { setTimeout } from 'node:timers/promises';
import type { Dependencies } from '../../../src/dependencies.ts';
import { getEditableEpisode } from '../../../src/modules/episodes/episode-access.ts';
import { saveSubtitleTrack } from '../../../src/modules/subtitles/subtitle-tracks.ts';
import { appendChunk } from '../../../src/modules/uploads/append-chunk.ts';
import { startUpload } from '../../../src/modules/uploads/start-upload.ts';
import type { DemoEpisode } from '../catalog/types.ts';
import { renderVideo } from '../render/render-video.ts';
import type { SeededSeries } from './seed-series.ts';

const POLLING_INTERVAL_MS = 100;
const CUE_MARGIN_SEC = 0.3;

export interface SeededEpisode extends DemoEpisode {
  id: string;
  number: number;
  series: SeededSeries;
}

/** Needs no timeout: the worker ends every `processing` status, also one that a killed process left. */
async function waitForProcessing({ db }: Dependencies, { id, series }: SeededEpisode) {
  for (;;) {
    const row = await getEditableEpisode(db, series.uploaderId, id);
    if (row.status !== 'processing') return row;
    await setTimeout(POLLING_INTERVAL_MS);
  }
}

export async function seedVideo(dependencies: Dependencies, episode: SeededEpisode): Promise<void> {
  const { id, number, series } = episode;
  const { status } = await waitForProcessing(dependencies, episode);
  if (status === 'ready' || status === 'published') return;

  const sceneName = `${series.key}-${number}`;
  const content = await renderVideo(sceneName, series.durationSec);
  const { uploadId } = await startUpload(dependencies, series.uploaderId, id, {
    sizeBytes: content.length,
  });
  await appendChunk(dependencies, series.uploaderId, id, { uploadId, offsetBytes: 0, content });

  const { failureReason } = await waitForProcessing(dependencies, episode);
  if (failureReason)
    throw new Error(`Processing of scene ${sceneName} failed: ${failureReason.code}`);
}

export async function seedSubtitles(
  dependencies: Dependencies,
  { id: episodeId, series, subtitles }: SeededEpisode,
): Promise<void> {
  for (const [language, lines] of Object.entries(subtitles)) {
    const lineDurationSec = series.durationSec / lines.length;
    const cues = lines.map((text, index) => ({
      startSec: index * lineDurationSec + CUE_MARGIN_SEC,
      endSec: (index + 1) * lineDurationSec - CUE_MARGIN_SEC,
      text,
    }));
    await saveSubtitleTrack(dependencies, series.uploaderId, { episodeId, language }, cues);
  }
}
