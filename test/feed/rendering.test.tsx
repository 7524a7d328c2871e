import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import VerticalPager from '@/native/VerticalPager';
import { queryClient } from '@/services/query-client';
import { fakeApi } from '@/test/support/fake-api';
import { fakeNativeModules } from '@/test/support/fake-native-modules';
import { storeSession } from '@/test/support/render-app';
import { swipeToPage } from './support/gestures';
import { playVideo } from './support/player';
import { createFeedItems, renderFeed } from './support/render-feed';

const items = createFeedItems(3);
const renderedIndexes = new Set();

function ProfiledPager({ children, ...pagerProps }) {
  return (
    <VerticalPager {...pagerProps}>
      {children.map((page, index) => (
        <Profiler key={page.key} id={page.key} onRender={() => renderedIndexes.add(index)}>
          {page}
        </Profiler>
      ))}
    </VerticalPager>
  );
}

function waitForQueries() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

beforeEach(async () => {
  jest.spyOn(fakeNativeModules, 'VerticalPager').mockImplementation(ProfiledPager);
  storeSession();
  await renderFeed(items);
  swipeToPage(1);
  await waitForQueries();
  renderedIndexes.clear();
});

it('re-renders no other page for playback progress', () => {
  playVideo(items[1], 5);

  expect([...renderedIndexes]).toEqual([1]);
});

it('re-renders no other page for a like', async () => {
  fakeApi.respondTo('addLike');
  const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');

  fireEvent.press(screen.getByRole('switch', { name: 'Like, 0' }));
  await waitFor(() => expect(invalidateQueries).toHaveBeenCalled());
  await waitForQueries();

  expect([...renderedIndexes]).toEqual([1]);
});
