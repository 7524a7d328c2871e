import { screen } from '@testing-library/react-native';
import { createSeries } from '@/test/support/factories';
import { fakeApi } from '@/test/support/fake-api';
import { renderApp, storeSession } from '@/test/support/render-app';

const episode = {
  id: '1',
  number: 1,
  title: 'Departure',
  viewCount: 40,
  completionRate: 0.5,
  likeCount: 7,
  continuationRate: 0.25,
};

async function renderStatistics(values) {
  const days = [{ date: '2026-01-15', viewCount: 0, hasRelease: false }];
  const analytics = { viewCount: 0, completionRate: null, newFollowerCount: 0, days, episodes: [] };
  storeSession({ isCreator: true });
  fakeApi.respondTo('getSeries', createSeries({ canEdit: true }));
  fakeApi.respondTo('getSeriesAnalytics', { ...analytics, ...values });
  await renderApp('/studio/series/series-1/analytics');
  const statistics = await screen.findAllByLabelText(/^[\w ]+: /);
  return statistics.map((statistic) => statistic.props['aria-label']);
}

it('shows the totals of the last 28 days', async () => {
  const labels = await renderStatistics({
    viewCount: 48_200,
    completionRate: 0.714,
    newFollowerCount: 912,
  });

  expect(labels).toEqual(['Views: 48.2K', 'Watched to the end: 71%', 'Followers: +912']);
});

it('shows no completion rate without views', async () => {
  const labels = await renderStatistics({ viewCount: 0, completionRate: null });

  expect(labels).toContain('Watched to the end: –');
});

it("shows each episode's figures", async () => {
  const labels = await renderStatistics({ episodes: [episode] });

  expect(labels.slice(3)).toEqual(['Views: 40', 'Finished: 50%', 'Likes: 7', 'Watched next: 25%']);
});
