import { createHash } from 'node:crypto';
import type { DemoSeries } from '../catalog/types.ts';
import type { DemoViewer } from './viewers.ts';

const FAN = { startFactor: 1, meanProgress: 8, maxEnthusiasm: 1 };
const CASUAL_VIEWER = { startFactor: 0.4, meanProgress: 0.8, maxEnthusiasm: 0.55 };
const MEAN_WATCH_DELAY_DAYS = 1.5;
const EPISODE_INTERVAL_DAYS = 0.001;

interface SimulatedWatch {
  /** Days from the seed, so it is negative. */
  day: number;
  watchedFraction: number;
  /** From 0 to 1. Each reaction has a threshold. */
  enthusiasm: number;
}

/** Uniform in [0, 1). It depends on `key` alone, so neither concurrency nor a restart changes it. */
function getRandomFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

function sampleExponential(key: string, mean: number): number {
  return -mean * Math.log(1 - getRandomFraction(key));
}

/** How many episodes the viewer watches, from which day, and with how much enthusiasm. */
function simulateInterest(viewer: DemoViewer, series: DemoSeries) {
  const isFan = series.tags.some((tag) => viewer.favoriteTags.includes(tag));
  if (viewer.progressBySeries) {
    const seriesIndex = Object.keys(viewer.progressBySeries).indexOf(series.key);
    return {
      progress: viewer.progressBySeries[series.key] ?? 0,
      startDay: -0.1 - 1.5 * seriesIndex,
      enthusiasm: isFan ? 1 : 0,
    };
  }

  const key = `${viewer.email}/${series.key}`;
  const { startFactor, meanProgress, maxEnthusiasm } = isFan ? FAN : CASUAL_VIEWER;
  const isStarted = getRandomFraction(`${key}/start`) < series.popularity * startFactor;
  const premiereDay = series.episodes[0]?.releaseDay ?? 0;
  return {
    progress: isStarted ? sampleExponential(`${key}/progress`, meanProgress) : 0,
    // Squaring concentrates the starts just after the premiere.
    startDay: premiereDay * (1 - getRandomFraction(`${key}/day`) ** 2),
    enthusiasm: maxEnthusiasm * getRandomFraction(`${key}/enthusiasm`),
  };
}

/** Returns undefined if the viewer has not watched the episode. */
export function simulateWatch(
  viewer: DemoViewer,
  series: DemoSeries,
  { number, releaseDay = 0 }: { number: number; releaseDay?: number },
): SimulatedWatch | undefined {
  const { progress, startDay, enthusiasm } = simulateInterest(viewer, series);
  const watchedFraction = Math.min(progress - (number - 1), 1);
  const delayDays = sampleExponential(`${viewer.email}/delay`, MEAN_WATCH_DELAY_DAYS);
  const day = Math.max(startDay + number * EPISODE_INTERVAL_DAYS, releaseDay + delayDays);
  if (watchedFraction <= 0 || day >= 0) return undefined;
  return { day, watchedFraction, enthusiasm: watchedFraction === 1 ? enthusiasm : 0 };
}
