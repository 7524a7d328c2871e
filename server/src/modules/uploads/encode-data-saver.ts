import { stat } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { runFfmpeg } from '../../adapters/ffmpeg.ts';
import { defineJob } from '../../adapters/job.ts';
import { episodes } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildConversionArguments } from './video/conversion-arguments.ts';
import { inspectVideo } from './video/inspect-video.ts';
import { DATA_SAVER_RENDITION, needsDataSaverRendition } from './video/renditions.ts';
import { CONVERSION_QUEUE_OPTIONS, runInWorkDirectory } from './work-directory.ts';

async function encodeDataSaver(dependencies: Dependencies, episodeId: string): Promise<void> {
  const { db, storage } = dependencies;
  const [episode] = await db.select().from(episodes).where(eq(episodes.id, episodeId));
  if (!episode?.videoKey || episode.dataSaverVideoKey) return;
  const { videoKey } = episode;

  await runInWorkDirectory(dependencies, { episodeId, inputKeys: [videoKey] }, async (files) => {
    const video = await inspectVideo(files.inputPath);
    if (!needsDataSaverRendition(video)) return;

    const conversion = { ...files, video, rendition: DATA_SAVER_RENDITION, allowsRemux: false };
    await runFfmpeg(buildConversionArguments(conversion), { isLowPriority: true });
    const output = await stat(files.outputPath);
    if (output.size >= video.sizeBytes) return;

    const dataSaverVideoKey = videoKey.replace('.mp4', '-720p.mp4');
    await storage.importFile(dataSaverVideoKey, files.outputPath);
    await db.update(episodes).set({ dataSaverVideoKey }).where(eq(episodes.id, episodeId));
  });
}

/** Has its own queue and the lowest CPU priority, so it never delays another episode's readiness. */
export const encodeDataSaverJob = defineJob(
  {
    name: 'encode-data-saver',
    payloadSchema: z.object({ episodeId: z.uuid() }),
    queueOptions: CONVERSION_QUEUE_OPTIONS,
  },
  (dependencies, { episodeId }) => encodeDataSaver(dependencies, episodeId),
);
