import { expect, it } from 'vitest';
import { DecodeError } from '../../../../src/adapters/ffmpeg.ts';
import { createVideoInfo } from './video-info.ts';

it('finds the rotation after other side data', () => {
  const video = createVideoInfo({
    width: 1920,
    height: 1080,
    side_data_list: [{}, { rotation: -90 }],
  });

  expect(video).toMatchObject({ width: 1080, height: 1920 });
});

it('applies the sample aspect ratio before the rotation', () => {
  const video = createVideoInfo({
    width: 1440,
    height: 1080,
    sample_aspect_ratio: '4:3',
    side_data_list: [{ rotation: 90 }],
  });

  expect(video).toMatchObject({ width: 1080, height: 1920 });
});

it('reads the unknown sample aspect ratio 0:1 as square', () => {
  expect(createVideoInfo({ sample_aspect_ratio: '0:1' })).toMatchObject({ width: 1080 });
});

it('rejects packets that end before the stated duration', () => {
  expect(() => createVideoInfo({ nb_frames: 240, packetCount: 200 })).toThrow(DecodeError);
});

it('accepts a last frame that is held until the stated duration', () => {
  expect(createVideoInfo({ nb_frames: 200, packetCount: 200 })).toMatchObject({ durationSec: 10 });
});
