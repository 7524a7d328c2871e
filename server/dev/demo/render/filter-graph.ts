import { CELS_PER_CYCLE, CELS_PER_SECOND } from './rasterize-scene.ts';
import { CANVAS, FRAME, type Layer } from './scene.ts';

const FRAMES_PER_SECOND = 24;

/** Converts each cel once, before `loop` repeats it. `overlay` holds a static layer's only cel. */
function buildLayerFilter({ scroll, animated }: Layer['motion']): string {
  const conversion = 'scale=out_color_matrix=bt709,format=yuva444p';
  if (scroll) return `${conversion},loop=3:size=1,tile=2x2`;
  if (animated)
    return `${conversion},loop=-1:size=${CELS_PER_CYCLE},setpts=N/${CELS_PER_SECOND}/TB`;
  return conversion;
}

function buildPosition({ scroll, sway }: Layer['motion'], durationSec: number): string {
  const progress = `t/${durationSec}`;
  if (scroll) {
    const x = `-${FRAME.left}-${CANVAS.width}*mod(${-scroll[0]}*${progress},1)`;
    const y = `-${FRAME.top}-${CANVAS.height}*mod(${-scroll[1]}*${progress},1)`;
    return `x='${x}':y='${y}'`;
  }
  const x = `-${FRAME.left}+${sway[0]}*sin(2*PI*${progress})`;
  const y = `-${FRAME.top}+${sway[1]}*sin(4*PI*${progress})`;
  return `x='${x}':y='${y}'`;
}

/** Composites input N as layer N into `[video]`. */
export function buildVideoGraph(layers: Layer[], durationSec: number): string {
  return [
    `color=size=${FRAME.width}x${FRAME.height}:rate=${FRAMES_PER_SECOND},format=yuv444p[stack0]`,
    ...layers.flatMap(({ motion }, index) => [
      `[${index}]${buildLayerFilter(motion)}[layer${index}]`,
      // In yuv420, overlay rounds positions to even pixels, which makes slow layers judder.
      `[stack${index}][layer${index}]overlay=${buildPosition(motion, durationSec)}:format=yuv444[stack${index + 1}]`,
    ]),
    `[stack${layers.length}]scale=flags=fast_bilinear,format=yuv420p[video]`,
  ].join(';');
}

/** Synthesizes `[audio]`: wind under a pentatonic music box whose tune depends on `melodySeed`. */
export function buildAudioGraph(melodySeed: number, durationSec: number): string {
  const rootFrequencyHz = 330 * 2 ** ((melodySeed % 7) / 12);
  const scaleDegree = `floor(mod(1000*sin(floor(2*t)+${melodySeed}),7))`;
  const semitones = `floor(${scaleDegree}*12/5)`;
  const noteTime = 'mod(t,0.5)';
  const envelope = `min(200*${noteTime},1)*pow(1-2*${noteTime},3)`;
  const tone = `sin(2*PI*${rootFrequencyHz}*pow(2,${semitones}/12)*${noteTime})`;
  return [
    `aevalsrc='0.12*${envelope}*${tone}':sample_rate=24000,aecho=0.8:0.8:375|750:0.4|0.2[melody]`,
    'anoisesrc=color=brown:amplitude=0.04:sample_rate=24000:seed=1,lowpass=600[wind]',
    `[melody][wind]amix=normalize=0,afade=in:d=0.1,afade=out:st=${durationSec - 0.5}:d=0.5[audio]`,
  ].join(';');
}
