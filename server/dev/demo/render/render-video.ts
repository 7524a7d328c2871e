import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { buildAudioGraph, buildVideoGraph } from './filter-graph.ts';
import { CELS_PER_SECOND, rasterizeLayer } from './rasterize-scene.ts';
import { ART_DIRECTORY, CANVAS, getScenePath, readLayers } from './scene.ts';

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../../.data/render-cache');
const FIRST_LAYER_FILE_DESCRIPTOR = 3;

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

/** Streams each layer's cels to FFmpeg through a pipe of its own. */
async function encodeScene(sceneName: string, durationSec: number, outputPath: string) {
  const layers = await readLayers(sceneName);
  const celStreams = layers.map((layer) => rasterizeLayer(sceneName, layer));
  const inputArguments = layers.flatMap((_, index) => [
    ...['-f', 'rawvideo', '-pixel_format', 'rgba', '-framerate', `${CELS_PER_SECOND}`],
    ...['-video_size', `${CANVAS.width}x${CANVAS.height}`],
    ...['-i', `pipe:${FIRST_LAYER_FILE_DESCRIPTOR + index}`],
  ]);
  const melodySeed = createHash('sha256').update(sceneName).digest().readUInt16BE();
  const graph = `${buildVideoGraph(layers, durationSec)};${buildAudioGraph(melodySeed, durationSec)}`;
  const ffmpegArguments = [
    ...['-y', '-loglevel', 'error', ...inputArguments],
    ...['-filter_complex_threads', '1', '-filter_complex', graph],
    ...['-map', '[video]', '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-g', '120'],
    // Below 1 Mbit/s, the server spends no CPU time on a data saver rendition.
    ...['-maxrate', '780k', '-bufsize', '1300k'],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ...['-map', '[audio]', '-c:a', 'aac', '-b:a', '48k'],
    ...['-t', `${durationSec}`, '-f', 'mp4', outputPath],
  ];
  await execa('ffmpeg', ffmpegArguments, { stdio: ['ignore', 'ignore', 'pipe', ...celStreams] });
}

/** Returns the scene as an MP4 that the server remuxes instead of transcoding. */
export async function renderVideo(sceneName: string, durationSec: number): Promise<Buffer> {
  const fileName = `${sceneName}-${durationSec}s-${await hashSources(sceneName)}.mp4`;
  const cachePath = path.join(CACHE_DIRECTORY, fileName);
  if (!existsSync(cachePath)) {
    // An interrupted render must not leave a truncated file at cachePath.
    const partialPath = `${cachePath}.${process.pid}.partial`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await encodeScene(sceneName, durationSec, partialPath);
    await rename(partialPath, cachePath);
  }
  return readFile(cachePath);
}
