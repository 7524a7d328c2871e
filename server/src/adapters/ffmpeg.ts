import { constants, setPriority } from 'node:os';
import { execa, ExecaError } from 'execa';
import { MINUTE_MS } from '../time.ts';

const FFMPEG_TIMEOUT_MS = 30 * MINUTE_MS;
const FFPROBE_TIMEOUT_MS = MINUTE_MS;
const MAX_FRAME_PIXELS = 8192 * 4352;
/** FFmpeg's exit code after it has handled SIGINT or SIGTERM. */
const INTERRUPTED_EXIT_CODE = 255;

const INPUT_ARGUMENTS = [
  ['-loglevel', 'error'],
  // Without the allowlists, a playlist that is uploaded as a video makes FFmpeg open its entries.
  ['-format_whitelist', 'mov,matroska,avi'],
  ['-protocol_whitelist', 'file'],
  ['-max_pixels', String(MAX_FRAME_PIXELS)],
].flat();

/** The input file is at fault, so a retry would fail too. */
export class DecodeError extends Error {}

function throwClassifiedError(error: unknown): never {
  const isInputError =
    error instanceof ExecaError &&
    !error.timedOut &&
    error.exitCode !== undefined &&
    error.exitCode !== INTERRUPTED_EXIT_CODE &&
    !error.message.includes('No space left on device');
  throw isInputError ? new DecodeError(error.message) : error;
}

/** `commandArguments` name one input. Returns the standard output. */
export async function runFfmpeg(
  commandArguments: string[],
  { isLowPriority = false } = {},
): Promise<Uint8Array> {
  const subprocess = execa('ffmpeg', ['-nostdin', ...INPUT_ARGUMENTS, ...commandArguments], {
    timeout: FFMPEG_TIMEOUT_MS,
    encoding: 'buffer',
    stripFinalNewline: false,
  });
  if (isLowPriority && subprocess.pid) setPriority(subprocess.pid, constants.priority.PRIORITY_LOW);
  const { stdout } = await subprocess.catch(throwClassifiedError);
  return stdout;
}

export async function runFfprobe(commandArguments: string[]): Promise<unknown> {
  const { stdout } = await execa(
    'ffprobe',
    ['-print_format', 'json=compact=1', ...INPUT_ARGUMENTS, ...commandArguments],
    { timeout: FFPROBE_TIMEOUT_MS },
  ).catch(throwClassifiedError);
  return JSON.parse(stdout);
}
