import { i18n } from '@/locales';
import { formatCount, formatDuration, formatTimecode } from '@/services/format';

it.each([
  ['en', 3108, '3,108'],
  ['en', 12_450, '12.4K'],
  ['en', 96_000, '96K'],
  ['en', 999_999, '999K'],
  ['en', 1_250_000, '1.2M'],
  ['ja', 12_450, '1.2万'],
  ['ja', 250_000_000, '2.5億'],
])('formats a count in %s: %d is %s', async (language, count, expected) => {
  await i18n.changeLanguage(language);

  expect(formatCount(count)).toBe(expected);
});

it.each([
  ['en', 1, '1 episode'],
  ['en', 2, '2 episodes'],
  ['ja', 1, '全1話'],
])('selects the plural form in %s for %d', async (language, count, expected) => {
  await i18n.changeLanguage(language);

  expect(i18n.t('common.episodeCount', { count })).toBe(expected);
});

it.each([
  [0, '0:00'],
  [64.9, '1:04'],
  [400, '6:40'],
])('formats %d s as the timecode %s', (durationSec, expected) => {
  expect(formatTimecode(durationSec)).toBe(expected);
});

it.each([
  [45, '45 s'],
  [840, '14 min'],
  [3590, '1 h 0 min'],
  [8040, '2 h 14 min'],
])('formats %d s as the duration %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
