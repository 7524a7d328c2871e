import { expect } from '@playwright/test';
import { createCreator } from './accounts';
import { createSeries, publishEpisode } from './catalog';

/** Publishes the series "Night Train", and returns its episodes by number. */
export async function publishSeries(episodeCount, episodeValues = {}) {
  const creator = await createCreator();
  const series = await createSeries(creator);
  const episodes = [];
  // A new viewer's feed is newest first, so episode 1 is published last.
  for (let number = episodeCount; number >= 1; number -= 1) {
    episodes.unshift(await publishEpisode(creator, series, { number, ...episodeValues }));
  }
  return episodes;
}

export async function waitUntilPlaying(page, { videoUrl }) {
  const getPlayingVideos = () =>
    page
      .locator('video')
      .evaluateAll((videos) =>
        videos
          .filter((video) => !video.paused)
          .map((video) => ({ videoUrl: video.src, hasAdvanced: video.currentTime > 0 })),
      );
  await expect
    .poll(getPlayingVideos, { intervals: [100] })
    .toEqual([{ videoUrl, hasAdvanced: true }]);
}

export function getPlaybackPosition(page, { videoUrl }) {
  return page.locator(`video[src="${videoUrl}"]`).evaluate((video) => video.currentTime);
}

export async function dragPointer(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 10 });
  await page.mouse.up();
}

export function swipeUp(page) {
  return dragPointer(page, { x: 150, y: 550 }, { x: 150, y: 150 });
}

export async function scrubTo(page, { durationSec }, positionSec) {
  const { y, width, height } = await page
    .getByRole('slider', { name: 'Playback position' })
    .boundingBox();
  const barY = y + height - 4;
  await dragPointer(
    page,
    { x: width - 4, y: barY },
    { x: (width * positionSec) / durationSec, y: barY },
  );
}
