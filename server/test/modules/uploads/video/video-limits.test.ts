import { expect, it } from 'vitest';
import {
  findLimitViolation,
  MAX_VIDEO_BYTES,
} from '../../../../src/modules/uploads/video/video-limits.ts';

const validVideo = { durationSec: 60, sizeBytes: 1000, width: 1080, height: 1920 };

it.each([
  { durationSec: 2.95 },
  { durationSec: 300.009 },
  { sizeBytes: MAX_VIDEO_BYTES },
  { width: 1920 },
])('accepts %o', (values) => {
  expect(findLimitViolation({ ...validVideo, ...values })).toBeUndefined();
});

it.each([
  [{ durationSec: 2.85 }, 'duration_too_short'],
  [{ durationSec: 300.15 }, 'duration_too_long'],
  [{ sizeBytes: MAX_VIDEO_BYTES + 1 }, 'file_too_large'],
  [{ width: 1921 }, 'invalid_orientation'],
])('rejects %o with %s', (values, code) => {
  expect(findLimitViolation({ ...validVideo, ...values })).toMatchObject({ code, ...values });
});

it.each([
  [{ durationSec: 400, sizeBytes: 3e8, width: 3840 }, 'duration_too_long'],
  [{ sizeBytes: 3e8, width: 3840 }, 'file_too_large'],
])('gives precedence among the violations of %o to %s', (values, code) => {
  expect(findLimitViolation({ ...validVideo, ...values })).toMatchObject({ code });
});
