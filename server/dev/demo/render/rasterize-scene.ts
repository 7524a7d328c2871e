import sharp from 'sharp';
import { FRAME, getScenePath, readAvatarRegion, type Layer } from './scene.ts';

export const CELS_PER_SECOND = 8;
export const CELS_PER_CYCLE = 16;
const BLINK_CEL_INDEX = 13;
const COVER_REGION = { ...FRAME, top: FRAME.top + 60, height: 1080 };

/** Poses each animation class for one cel. Transforms pivot on the element's local origin. */
function buildPoseStylesheet(celIndex: number): string {
  const phase = (2 * Math.PI * celIndex) / CELS_PER_CYCLE;
  const wave = Math.sin(phase);
  const delayedWave = -Math.cos(phase);
  return `
    .nod { transform: rotate(${1.2 * wave}deg) }
    .swing { transform: rotate(${5 * wave}deg) }
    .swing-delayed { transform: rotate(${5 * delayedWave}deg) }
    .flutter { transform: skewX(${3 * delayedWave}deg) }
    .pulse { transform: scale(${1 + 0.04 * wave}, ${1 - 0.04 * wave}) }
    .twinkle { opacity: ${0.7 - 0.3 * delayedWave} }
    .eyes-${celIndex === BLINK_CEL_INDEX ? 'open' : 'closed'} { display: none }`;
}

function loadScene(sceneName: string, stylesheet = buildPoseStylesheet(0)) {
  return sharp(getScenePath(sceneName), { svg: { stylesheet } });
}

/** Yields the layer's cels as raw RGBA frames of CANVAS size. A static layer has one cel. */
export async function* rasterizeLayer(sceneName: string, layer: Layer): AsyncGenerator<Buffer> {
  const isolationRule = `[data-layer]:not(#${layer.id}) { display: none }`;
  const celCount = layer.motion.animated ? CELS_PER_CYCLE : 1;
  for (let celIndex = 0; celIndex < celCount; celIndex++) {
    const stylesheet = isolationRule + buildPoseStylesheet(celIndex);
    yield await loadScene(sceneName, stylesheet).raw().toBuffer();
  }
}

export function rasterizeCover(sceneName: string): Promise<Buffer> {
  return loadScene(sceneName).extract(COVER_REGION).png().toBuffer();
}

export async function rasterizeAvatar(sceneName: string): Promise<Buffer> {
  const region = await readAvatarRegion(sceneName);
  return loadScene(sceneName).extract(region).png().toBuffer();
}
