import { getVideoFit } from '@/services/video-fit';

const PAGE_ASPECT_RATIO = 0.5;

it.each([
  [720, 1280, 'cover'],
  [588, 1000, 'cover'],
  [589, 1000, 'contain'],
  [810, 1080, 'contain'],
  [1080, 1080, 'contain'],
  [400, 1000, 'contain'],
])(
  'fits a %d×%d video with "%s", so that at most 15%% is cropped',
  (width, height, expectedFit) => {
    expect(getVideoFit({ width, height }, PAGE_ASPECT_RATIO)).toBe(expectedFit);
  },
);
