import { expect, it } from 'vitest';
import { classifyWatch } from '../../../src/modules/watch-events/classify-watch.ts';

it.each([
  [0, 60, 'skipped'],
  [2.99, 60, 'skipped'],
  [3, 60, 'partial'],
  [53.99, 60, 'partial'],
  [54, 60, 'completed'],
  [11.7, 13, 'completed'],
  [2.7, 3, 'completed'],
])('classifies %d s of %d s as %s', (watchedSec, durationSec, expected) => {
  expect(classifyWatch(watchedSec, durationSec)).toBe(expected);
});
