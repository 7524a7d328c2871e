import type { VideoTools } from '@/types/native-modules';

const THUMBNAIL_TIME_SEC = 0.01;

export const videoTools: VideoTools = {
  // The browser's picker reports seconds, and Infinity for a WebM file that states no duration.
  getDurationSec: ({ duration }) => (duration && Number.isFinite(duration) ? duration : 0),
  async createThumbnail(videoUri) {
    const video = document.createElement('video');
    await new Promise((resolve, reject) => {
      video.onseeked = resolve;
      video.onerror = reject;
      video.src = videoUri;
      video.currentTime = THUMBNAIL_TIME_SEC;
    });
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },
  // The upload service then sends the original.
  compressVideo: () => Promise.reject(new Error('The preview has no video compressor')),
};
