import type { Episode } from '@/types/api';

const MAX_CROPPED_RATIO = 0.15;

export type VideoFit = 'cover' | 'contain';

/** A video fills the page if that crops at most MAX_CROPPED_RATIO of one dimension. */
export function getVideoFit(
  { width, height }: Pick<Episode, 'width' | 'height'>,
  pageAspectRatio: number,
): VideoFit {
  if (!width || !height) return 'contain';
  const aspectRatios = [width / height, pageAspectRatio];
  const visibleRatio = Math.min(...aspectRatios) / Math.max(...aspectRatios);
  return visibleRatio >= 1 - MAX_CROPPED_RATIO ? 'cover' : 'contain';
}
