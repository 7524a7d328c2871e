import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Region } from 'sharp';
import { z } from 'zod';

export const ART_DIRECTORY = path.join(import.meta.dirname, '../art');

/** Every scene's size. It exceeds FRAME so that a layer can move without exposing its edge. */
export const CANVAS = { width: 960, height: 1400 };
export const FRAME = { left: 120, top: 60, width: 720, height: 1280 };

const LAYER_PATTERN = /<g id="([\w-]+)" data-layer='(.*?)'/g;
const AVATAR_VIEW_PATTERN = /<view id="avatar" viewBox="(\d+) (\d+) (\d+) (\d+)"/;

const vectorSchema = z.tuple([z.number(), z.number()]);

const layerSchema = z.object({
  id: z.string(),
  motion: z.strictObject({
    /** How often the layer wraps around the canvas in one video. Integers loop seamlessly. */
    scroll: vectorSchema.optional(),
    /** Amplitude in pixels of a slow oscillation. Larger values in front produce parallax. */
    sway: vectorSchema.default([0, 0]),
    /** Whether the layer has elements with the animation classes of rasterize-scene.ts. */
    animated: z.boolean().default(false),
  }),
});

export type Layer = z.infer<typeof layerSchema>;

export function getScenePath(sceneName: string): string {
  return path.join(ART_DIRECTORY, `${sceneName}.svg`);
}

/** Returns the scene's `<g id="..." data-layer='{...}'>` groups, back to front. */
export async function readLayers(sceneName: string): Promise<Layer[]> {
  const source = await readFile(getScenePath(sceneName), 'utf8');
  return [...source.matchAll(LAYER_PATTERN)].map(([, id, motionJson = '']) =>
    layerSchema.parse({ id, motion: JSON.parse(motionJson) as unknown }),
  );
}

/** Returns the scene's `<view id="avatar">` in canvas pixels. */
export async function readAvatarRegion(sceneName: string): Promise<Region> {
  const match = AVATAR_VIEW_PATTERN.exec(await readFile(getScenePath(sceneName), 'utf8'));
  if (!match) throw new Error(`Scene ${sceneName} has no <view id="avatar">`);
  const [, left, top, width, height] = match;
  return {
    left: FRAME.left + Number(left),
    top: FRAME.top + Number(top),
    width: Number(width),
    height: Number(height),
  };
}
