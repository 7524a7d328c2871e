import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa, parseCommandString } from 'execa';

/** Runs `command` in a temporary directory that holds `input`, and returns the file that it names last. */
export async function runMediaCommand(command, input = '') {
  const directory = await mkdtemp(path.join(tmpdir(), 'hitokoma-fixture-'));
  const [program, ...commandArguments] = parseCommandString(command);
  try {
    await writeFile(path.join(directory, 'input'), input);
    await execa(program, commandArguments, { cwd: directory, stdin: 'ignore' });
    return await readFile(path.join(directory, commandArguments.at(-1)));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** By default a valid, silent, remux-eligible MP4. `options` are FFmpeg output options. */
export function generateVideo({
  size = '36x64',
  frameRate = 4,
  durationSec = 3,
  hasAudio = false,
  options = '',
  extension = 'mp4',
} = {}) {
  const videoInput = `-f lavfi -i testsrc=size=${size}:rate=${frameRate}`;
  const audioInput = hasAudio ? '-f lavfi -i sine' : '';
  return runMediaCommand(
    `ffmpeg ${videoInput} ${audioInput} -t ${durationSec} -pix_fmt yuv420p ${options} video.${extension}`,
  );
}

/** Noise does not compress, so this small video spans several chunks. */
export function generateMultiChunkVideo() {
  const options = '-vf noise=alls=100:allf=t -preset superfast -crf 10';
  return generateVideo({ size: '180x320', options });
}

/** Rewrites the display matrix of an MP4's first track, as a phone that is held upright does. */
export function rotateClockwise(content) {
  const rotated = Buffer.from(content);
  const matrixOffset = rotated.indexOf('tkhd') + 44;
  const fixedPointOne = 0x10000;
  [0, fixedPointOne, 0, -fixedPointOne, 0].forEach((value, index) =>
    rotated.writeInt32BE(value, matrixOffset + 4 * index),
  );
  return rotated;
}

export async function probeVideo(content) {
  const command = 'ffprobe input -show_format -show_streams -of json -o report.json';
  return JSON.parse(await runMediaCommand(command, content));
}

export async function computeVideoStreamChecksum(content) {
  return String(
    await runMediaCommand('ffmpeg -i input -map 0:v -c copy -f hash checksum', content),
  );
}
