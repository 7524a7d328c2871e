import noop from 'lodash/noop';
import { AppState } from 'react-native';
import { createVideoThumbnail, Video } from 'react-native-compressor';
import type { CompressionOptions, VideoTools } from '@/types/native-modules';

/** Compressions run one at a time: on Android they share one flag, so canceling one stops all. */
let compressionQueue = Promise.resolve();

function runCompressor(
  videoUri: string,
  { maxEdgePixels, bitsPerSec, signal, onProgress }: CompressionOptions,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let cancellationId: string | undefined;

    // On Android, the promise of a canceled compression does not always settle.
    function cancelCompression() {
      if (cancellationId) Video.cancelCompression(cancellationId);
      reject(new Error(`Compression of ${videoUri} was canceled`));
    }

    if (signal.aborted) return cancelCompression();
    signal.addEventListener('abort', cancelCompression);
    Video.compress(
      videoUri,
      {
        // The default method chooses its own bitrate, and the default size is 640 pixels.
        compressionMethod: 'manual',
        maxSize: maxEdgePixels,
        bitrate: bitsPerSec,
        progressDivider: 1,
        getCancellationId: (id) => (cancellationId = id),
      },
      onProgress,
    )
      .finally(() => signal.removeEventListener('abort', cancelCompression))
      .then(resolve, reject);
  });
}

async function waitUntilForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** iOS stops the encoder of an app in the background, so a run that fails after that is repeated. */
async function compressInForeground(
  videoUri: string,
  options: CompressionOptions,
): Promise<string> {
  await waitUntilForeground();
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') wasInBackground = true;
  });
  try {
    return await runCompressor(videoUri, options);
  } catch (error) {
    if (wasInBackground) return compressInForeground(videoUri, options);
    throw error;
  } finally {
    subscription.remove();
  }
}

export const videoTools: VideoTools = {
  // iOS reports NaN for a file that it cannot parse.
  getDurationSec: ({ duration: durationMs }) => (durationMs ? durationMs / 1000 : 0),
  async createThumbnail(videoUri) {
    const { path } = await createVideoThumbnail(videoUri);
    // Android returns a URI, and iOS a path.
    return path.startsWith('file://') ? path : `file://${path}`;
  },
  compressVideo(videoUri, options) {
    const result = compressionQueue.then(() => compressInForeground(videoUri, options));
    compressionQueue = result.then(noop, noop);
    return result;
  },
};
