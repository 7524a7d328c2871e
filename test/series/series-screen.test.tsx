import { screen, waitFor } from '@testing-library/react-native';
import {
  createFeedItem,
  createPage,
  createProfileSummary,
  createSeries,
  createSeriesSummary,
} from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { fakeNativeModules } from '@/test/support/fake-native-modules';
import { renderApp, storeSession } from '@/test/support/render-app';

const animator = createProfileSummary({ name: 'Haru' });
const credits = [
  { id: '1', role: 'animation', creator: animator, freeName: null },
  { id: '2', role: 'music', creator: null, freeName: 'Kei' },
  { id: '3', role: 'animation', creator: null, freeName: 'Yuhi' },
];

function renderSeries(values = {}) {
  fakeApi.respondTo('getSeries', createSeries({ id: 'series-1', ...values }));
  return renderApp('/series/series-1');
}

it.each([
  ['Watch episode 1', { number: 1, isStarted: false }],
  ['Continue episode 3', { number: 3, isStarted: true }],
])('offers "%s"', async (name, resumeEpisode) => {
  await renderSeries({ resumeEpisode });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('groups the credits by role', async () => {
  await renderSeries({ credits });

  const texts = await screen.findAllByText(/^(Animation|Music|Haru|Kei|Yuhi)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Animation',
    'Haru',
    'Yuhi',
    'Music',
    'Kei',
  ]);
});

it('links only the credits of creators', async () => {
  await renderSeries({ credits });

  expect(await screen.findByRole('link', { name: 'Haru' })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'Kei' })).toBeNull();
});

it('lets a credited creator unlink their credit', async () => {
  storeSession({ id: animator.id, isCreator: true });
  fakeApi.respondTo('unlinkCredits');
  const user = await renderSeries({ credits });

  await user.press(await screen.findByText('Unlink my credit'));
  await user.press(screen.getByRole('button', { name: 'Unlink' }));

  await waitFor(() => expect(fakeApi.getRequests('unlinkCredits')).toHaveLength(1));
});

it('marks only the completed episode as watched', async () => {
  const episodes = [true, false].map((isCompleted) =>
    createFeedItem({ progress: { positionSec: 10, isCompleted } }),
  );
  fakeApi.respondTo('listSeriesEpisodes', createPage(episodes));

  await renderSeries();

  expect(await screen.findAllByLabelText('Watched')).toHaveLength(1);
});

it('lists related series', async () => {
  fakeApi.respondTo('listRelatedSeries', createPage([createSeriesSummary({ title: 'Sky Whale' })]));

  await renderSeries();

  expect(await screen.findByText('Sky Whale')).toBeOnTheScreen();
});

it("shares the link of the series' page", async () => {
  const user = await renderSeries({ title: 'Night Train' });

  await user.press(await screen.findByRole('button', { name: 'Share' }));

  expect(fakeNativeModules.shareLink).toHaveBeenCalledWith({
    title: 'Night Train',
    url: 'http://api.test/share/series/series-1',
  });
});

it('shows "No longer available" for a deleted series', async () => {
  fakeApi.respondTo('getSeries', createErrorResponse(404, 'not_found'));

  await renderApp('/series/series-1');

  expect(await screen.findByText('No longer available')).toBeVisible();
});
