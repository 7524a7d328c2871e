import { formatEpisodeTitle, formatShortEpisodeTitle } from '@/services/episode-title';

it.each([
  ['Departure', 'Episode 3 · Departure'],
  ['Episode 3', 'Episode 3'],
  ['第3話', 'Episode 3'],
])('formats episode 3 with the title "%s" as "%s"', (title, expectedText) => {
  expect(formatEpisodeTitle({ number: 3, title })).toBe(expectedText);
});

it.each([
  ['Departure', '3 · Departure'],
  ['Episode 3', 'Episode 3'],
])('lists episode 3 with the title "%s" as "%s"', (title, expectedText) => {
  expect(formatShortEpisodeTitle({ number: 3, title })).toBe(expectedText);
});
