import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';

/** Returns the path of a vertical H.264 video, which is encoded once per test run. */
export function generateVideo(durationSec) {
  const filePath = path.join(test.info().project.outputDir, `video-${durationSec}s.mp4`);
  if (!existsSync(filePath)) {
    const source = `testsrc2=size=180x320:rate=12:duration=${durationSec}`;
    const outputOptions = [
      '-c:v',
      'libx264',
      '-preset',
      'veryfast',
      '-crf',
      '32',
      '-g',
      '12',
      '-pix_fmt',
      'yuv420p',
    ];
    execFileSync('ffmpeg', [
      '-loglevel',
      'error',
      '-f',
      'lavfi',
      '-i',
      source,
      ...outputOptions,
      filePath,
    ]);
  }
  return filePath;
}

export function createSeries(creator, values = {}) {
  return creator.api.post('/series', { title: 'Night Train', synopsis: '', tags: [], ...values });
}

/** Uploads a video through the API, and waits until the worker has made the episode ready. */
export async function uploadEpisode({ api }, series, { durationSec = 20, ...values } = {}) {
  const { id } = await api.post(`/series/${series.id}/episodes`, values);
  const bytes = readFileSync(generateVideo(durationSec));
  const { uploadId } = await api.put(`/episodes/${id}/upload`, { sizeBytes: bytes.length });
  await api.post(`/episodes/${id}/upload`, bytes, { 'Upload-Id': uploadId, 'Upload-Offset': '0' });
  await expect
    .poll(() => api.get(`/episodes/${id}`), { intervals: [100] })
    .toMatchObject({ status: 'ready' });
  return api.get(`/episodes/${id}`);
}

export async function publishEpisode(creator, series, values = {}) {
  const { id } = await uploadEpisode(creator, series, values);
  return creator.api.post(`/episodes/${id}/publish`);
}
