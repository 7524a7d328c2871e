import { act, renderHook, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import Toast from 'react-native-toast-message';
import { useLike } from '@/hooks/use-reaction';
import { endSession } from '@/services/session';
import { createFeedItem } from '@/test/support/factories';
import { createDeferred, createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { storeSession } from '@/test/support/render-app';

function renderLike(episode = createFeedItem({ likeCount: 4 })) {
  const { result } = renderHook(() => useLike('episode', episode));
  return { result, toggleLike: () => act(async () => result.current.toggle()) };
}

it('shows a like before the server answers', async () => {
  storeSession();
  fakeApi.respondTo('addLike', createDeferred().promise);
  const { result, toggleLike } = renderLike();

  await toggleLike();

  expect(result.current).toMatchObject({ isActive: true, count: 5 });
});

it('shows a like on every copy of the episode', async () => {
  storeSession();
  fakeApi.respondTo('addLike');
  const episode = createFeedItem({ likeCount: 4 });
  const otherScreen = renderLike({ ...episode });

  await renderLike(episode).toggleLike();

  expect(otherScreen.result.current).toMatchObject({ isActive: true, count: 5 });
});

it('does not count a like twice after a refetch', async () => {
  storeSession();
  fakeApi.respondTo('addLike');
  const episode = createFeedItem({ likeCount: 4 });
  await renderLike(episode).toggleLike();

  const { result } = renderLike({ ...episode, isLiked: true, likeCount: 5 });

  expect(result.current.count).toBe(5);
});

it('rolls back with a toast when the server fails', async () => {
  storeSession();
  jest.spyOn(Toast, 'show');
  fakeApi.respondTo('addLike', createErrorResponse(500, 'internal_error'));
  const { result, toggleLike } = renderLike();

  await toggleLike();

  await waitFor(() =>
    expect(Toast.show).toHaveBeenCalledWith(expect.objectContaining({ type: 'error' })),
  );
  expect(result.current).toMatchObject({ isActive: false, count: 4 });
});

it('saves the state of the last of ten fast taps', async () => {
  storeSession();
  const firstResponse = createDeferred();
  fakeApi.respondTo('addLike', firstResponse.promise);
  fakeApi.respondTo('removeLike');
  const { toggleLike } = renderLike();

  for (let tapCount = 0; tapCount < 10; tapCount++) await toggleLike();
  firstResponse.resolve();

  await waitFor(() => expect(fakeApi.getRequests('removeLike')).toHaveLength(1));
  expect(fakeApi.getRequests('addLike')).toHaveLength(1);
});

it('opens sign-in and saves nothing when signed out', async () => {
  jest.spyOn(router, 'navigate').mockImplementation(() => {});

  await renderLike().toggleLike();

  expect(router.navigate).toHaveBeenCalledWith('/sign-in');
  expect(fakeApi.getRequests('addLike')).toEqual([]);
});

it('forgets a like when the session ends', async () => {
  storeSession();
  fakeApi.respondTo('addLike');
  const { result, toggleLike } = renderLike();
  await toggleLike();

  act(endSession);

  expect(result.current.isActive).toBe(false);
});
