import { router } from 'expo-router';
import { refreshCurrentUser, signOut } from '@/services/auth-api';
import { queryClient } from '@/services/query-client';
import { useFeedCacheStore } from '@/store/feed-cache-store';
import { useSessionStore } from '@/store/session-store';
import { createFeedItem } from '@/test/support/factories';
import { createErrorResponse, fakeApi } from '@/test/support/fake-api';
import { storeSession } from '@/test/support/render-app';

beforeEach(() => {
  jest.spyOn(router, 'navigate').mockImplementation(() => {});
});

it('sends the token as a bearer header', async () => {
  const user = storeSession();
  fakeApi.respondTo('getCurrentUser', user);

  await refreshCurrentUser();

  const [{ headers }] = fakeApi.getRequests('getCurrentUser');
  expect(headers.authorization).toBe(`Bearer ${useSessionStore.getState().token}`);
});

it('ends the session and opens sign-in after a 401', async () => {
  storeSession();
  fakeApi.respondTo('getCurrentUser', createErrorResponse(401, 'unauthenticated'));

  await expect(refreshCurrentUser()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(useSessionStore.getState().token).toBeNull();
  expect(router.navigate).toHaveBeenCalledWith('/sign-in');
});

it('ignores a late 401 for an earlier token', async () => {
  storeSession();
  fakeApi.respondTo('getCurrentUser', () => {
    useSessionStore.setState({ token: 'later-token' });
    return createErrorResponse(401, 'unauthenticated');
  });

  await expect(refreshCurrentUser()).rejects.toThrow();

  expect(useSessionStore.getState().token).toBe('later-token');
});

it("reports a proxy's error page as service_unavailable", async () => {
  fakeApi.respondTo('getCurrentUser', new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(refreshCurrentUser()).rejects.toMatchObject({ code: 'service_unavailable' });
});

it('fails a request that reaches its timeout', async () => {
  const timeoutController = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
  fakeApi.respondTo('getCurrentUser', () => new Promise(() => timeoutController.abort()));

  await expect(refreshCurrentUser()).rejects.toMatchObject({ code: 'network_failed' });
});

it('clears the cached feed and history on sign-out', async () => {
  storeSession();
  useFeedCacheStore.setState({ items: [createFeedItem()] });
  queryClient.setQueryData(['library', 'history'], [createFeedItem()]);
  fakeApi.respondTo('signOut');

  await signOut();

  expect(useFeedCacheStore.getState().items).toEqual([]);
  expect(queryClient.getQueryData(['library', 'history'])).toBeUndefined();
});

it('signs out when the server cannot be reached', async () => {
  storeSession();

  await signOut();

  expect(useSessionStore.getState().token).toBeNull();
});
