import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { buildAudioGraph, buildVideoGraph } from './filter-graph.ts';
import { CELS_PER_SECOND, rasterizeLayer } from './rasterize-scene.ts';
import { ART_DIRECTORY, CANVAS, getScenePath, readLayers } from './scene.ts';

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../../.data/render-cache');

/** Hashes everything that a scene's video depends on: the scene, the parts and this renderer. */
async function hashSources(sceneName: string): Promise<string> {
  const hash = createHash('sha256').update(await readFile(getScenePath(sceneName)));
  for (const directory of [path.join(ART_DIRECTORY, 'parts'), import.meta.dirname]) {
    for (const fileName of (await readdir(directory)).sort()) {
      hash.update(await readFile(path.join(directory, fileName)));
    }
  }
  return hash.digest('hex').slice(0, 8);
}

/** Writes the layers' cels beside `outputPath`, then composites them. */
async function encodeScene(sceneName: string, durationSec: number, outputPath: string) {
  const layers = await readLayers(sceneName);
  const inputArguments: string[] = [];
  for (const layer of layers) {
    const celsPath = path.join(path.dirname(outputPath), `${layer.id}.rgba`);
    await writeFile(celsPath, rasterizeLayer(sceneName, layer));
    inputArguments.push(
      ...['-f', 'rawvideo', '-pixel_format', 'rgba', '-framerate', `${CELS_PER_SECOND}`],
      ...['-video_size', `${CANVAS.width}x${CANVAS.height}`, '-i', celsPath],
    );
  }
  const melodySeed = createHash('sha256').update(sceneName).digest().readUInt16BE();
  const graph = `${buildVideoGraph(layers, durationSec)};${buildAudioGraph(melodySeed, durationSec)}`;
  await execa('ffmpeg', [
    ...['-y', '-loglevel', 'error', ...inputArguments],
    ...['-filter_complex_threads', '1', '-filter_complex', graph],
    ...['-map', '[video]', '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-g', '48'],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ...['-map', '[audio]', '-c:a', 'aac', '-b:a', '48k', '-t', `${durationSec}`, outputPath],
  ]);
}

/** Returns the scene as an MP4 that the server remuxes instead of transcoding. */
export async function renderVideo(sceneName: string, durationSec: number): Promise<Buffer> {
  const cacheKey = `${sceneName}-${durationSec}s-${await hashSources(sceneName)}`;
  const cachePath = path.join(CACHE_DIRECTORY, `${cacheKey}.mp4`);
  if (!existsSync(cachePath)) {
    // An interrupted render leaves only this directory, which the next attempt reuses and removes.
    const workDirectory = path.join(CACHE_DIRECTORY, cacheKey);
    const outputPath = path.join(workDirectory, 'video.mp4');
    await mkdir(workDirectory, { recursive: true });
    await encodeScene(sceneName, durationSec, outputPath);
    await rename(outputPath, cachePath);
    await rm(workDirectory, { recursive: true });
  }
  return readFile(cachePath);
}
