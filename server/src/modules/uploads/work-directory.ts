import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { episodes } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';

/** Longer than FFmpeg's timeout, so that the queue never retries a job that is still running. */
export const CONVERSION_QUEUE_OPTIONS = { expireInSeconds: 3600 };

export interface WorkFiles {
  inputPath: string;
  outputPath: string;
}

/** Runs `convertInput` on a temporary file that is the concatenation of the objects `inputKeys`. */
export async function runInWorkDirectory(
  { db, storage }: Dependencies,
  { episodeId, inputKeys }: { episodeId: string; inputKeys: string[] },
  convertInput: (files: WorkFiles) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hitokoma-video-'));
  const inputPath = path.join(directory, 'input');
  try {
    for (const key of inputKeys) {
      await writeFile(inputPath, await storage.readObject(key), { flag: 'a' });
    }
    await convertInput({ inputPath, outputPath: path.join(directory, 'output.mp4') });
  } finally {
    await rm(directory, { recursive: true, force: true });
    // If the episode was deleted meanwhile, its deletion job can have run before the last write.
    const episodeCount = await db.$count(episodes, eq(episodes.id, episodeId));
    if (episodeCount === 0) await storage.deleteGroup(episodeId);
  }
}
