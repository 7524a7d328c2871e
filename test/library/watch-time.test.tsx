import { screen } from '@testing-library/react-native';
import { fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

function renderWatchTime(totalSec, dailySeconds) {
  const days = dailySeconds.map((watchedSec, index) => ({ date: `2026-01-1${index}`, watchedSec }));
  storeSession();
  fakeApi.respondTo('getWatchTime', { totalSec, completedEpisodeCount: 0, days });
  return renderApp('/account/watch-time');
}

it('sums the last 7 days', async () => {
  await renderWatchTime(36_000, [3600, 0, 0, 3600, 0, 240, 600]);

  expect(await screen.findByText('2 h 14 min')).toBeVisible();
});

it('shows the empty state before the first watch', async () => {
  await renderWatchTime(0, Array(7).fill(0));

  expect(await screen.findByText('No watch time yet')).toBeVisible();
});
