import { screen } from '@testing-library/react-native';
import { getCueText, matchLanguage } from '@/services/subtitle-selection';
import { useSettingsStore } from '@/store/settings-store';
import { createFeedItem } from '@/test/support/factories';
import { fakeApi } from '@/test/support/fake-api';
import { playToEnd, playVideo, scrubTo } from './support/player';
import { renderFeed, selectMoreAction } from './support/render-feed';

const item = createFeedItem({ subtitleLanguages: ['en', 'ja'] });
const CUES = {
  en: [
    { startSec: 0, endSec: 3, text: 'All aboard.' },
    { startSec: 30, endSec: 60, text: 'Last stop.' },
  ],
  ja: [{ startSec: 0, endSec: 3, text: '出発します。' }],
};

async function showFirstCue() {
  fakeApi.respondTo('getSubtitleTrack', ({ params: { language } }) => ({
    language,
    cues: CUES[language],
  }));
  const user = await renderFeed([item]);
  playVideo(item, 1);
  await screen.findByText('All aboard.');
  return user;
}

it('removes a cue at its end time', async () => {
  await showFirstCue();

  playVideo(item, 2);

  expect(screen.queryByText('All aboard.')).not.toBeOnTheScreen();
});

it('shows the cue of the new position after a seek', async () => {
  await showFirstCue();

  await scrubTo(item, 45);

  expect(screen.getByText('Last stop.')).toBeVisible();
});

it('shows the first cue again after a loop', async () => {
  await showFirstCue();
  playVideo(item, 40);

  playToEnd(item);

  expect(screen.getByText('All aboard.')).toBeVisible();
});

it('switches to the selected language and remembers it', async () => {
  const user = await showFirstCue();

  await selectMoreAction(user, /Subtitles/);
  await user.press(await screen.findByRole('radio', { name: '日本語' }));

  expect(await screen.findByText('出発します。')).toBeVisible();
  expect(useSettingsStore.getState().subtitleLanguage).toBe('ja');
});

it('hides the cue when Off is selected', async () => {
  const user = await showFirstCue();

  await selectMoreAction(user, /Subtitles/);
  await user.press(await screen.findByRole('radio', { name: 'Off' }));

  expect(screen.queryByText('All aboard.', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('puts overlapping cues on separate lines', () => {
  const cues = [...CUES.en, { startSec: 1, endSec: 4, text: 'Wait!' }];

  expect(getCueText(cues, 2)).toBe('All aboard.\nWait!');
});

it.each([
  [['en', 'ja'], ['fr', 'ja', 'en'], 'ja'],
  [['pt-PT', 'pt-BR'], ['pt-BR'], 'pt-BR'],
  [['en', 'pt'], ['pt-BR', 'en'], 'pt'],
  [['ja'], ['en-US'], null],
])(
  'matches the tracks %j and the preferences %j to %s',
  (availableTags, preferredTags, expectedTag) => {
    expect(matchLanguage(availableTags, preferredTags)).toBe(expectedTag);
  },
);
