import { describe, expect, it } from 'vitest';
import {
  canRemuxAudio,
  canRemuxVideo,
  needsDataSaverRendition,
} from '../../../../src/modules/uploads/video/renditions.ts';
import { createVideoInfo } from './video-info.ts';

describe('canRemuxVideo', () => {
  it.each([
    { frameRate: 30 },
    { width: 720, height: 1280, frameRate: 60 },
    { profile: 'Constrained Baseline' },
    { level: 42 },
  ])('accepts %j', (values) => {
    expect(canRemuxVideo(createVideoInfo(values))).toBe(true);
  });

  it.each([
    { codec_name: 'hevc' },
    { profile: 'High 10' },
    { level: 50 },
    { pix_fmt: 'yuvj420p' },
    { frameRate: 60 },
    { width: 720, height: 1280, frameRate: 120 },
    { height: 2400 },
    { sample_aspect_ratio: '3:4' },
    { side_data_list: [{ rotation: 180 }] },
    { field_order: 'tt' },
    { color_transfer: 'arib-std-b67' },
    { format: { format_name: 'avi' } },
  ])('refuses %j', (values) => {
    expect(canRemuxVideo(createVideoInfo(values))).toBe(false);
  });
});

describe('canRemuxAudio', () => {
  const stream = { codec_name: 'aac', profile: 'LC', channels: 2, sample_rate: 48_000 };

  it('accepts stereo AAC-LC at 48 kHz', () => {
    expect(canRemuxAudio(stream)).toBe(true);
  });

  it.each([
    { codec_name: 'opus' },
    { profile: 'HE-AAC' },
    { channels: 6 },
    { sample_rate: 96_000 },
  ])('refuses %j', (values) => {
    expect(canRemuxAudio({ ...stream, ...values })).toBe(false);
  });
});

describe('needsDataSaverRendition', () => {
  it.each([
    [true, { format: { size: 500_000 } }],
    [true, { width: 720, height: 1280, format: { size: 5_000_000 } }],
    [false, { width: 720, height: 1280, format: { size: 500_000 } }],
  ])('is %s for %j', (expected, values) => {
    expect(needsDataSaverRendition(createVideoInfo(values))).toBe(expected);
  });
});
