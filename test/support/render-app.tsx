import { readdirSync } from 'node:fs';
import path from 'node:path';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import AppRoot from '@/components/root/AppRoot';
import { useSessionStore } from '@/store/session-store';
import { createUser } from './factories';
import { fakeNativeModules } from './fake-native-modules';

// Jest has no require.context. expo-router/testing-library has one, but it also replaces Reanimated.
const routeContext = Object.assign((key) => jest.requireActual(path.resolve('app', key)), {
  keys: () =>
    readdirSync('app', { recursive: true })
      .filter((fileName) => fileName.endsWith('.tsx'))
      .map((fileName) => `./${fileName}`),
});

/** Renders the whole app at a route, as a deep link on a cold start does. */
export async function renderApp(location = '/') {
  render(<AppRoot context={routeContext} location={location} nativeModules={fakeNativeModules} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return userEvent.setup();
}

/** Call before renderApp. */
export function storeSession(userValues = {}) {
  const user = createUser(userValues);
  useSessionStore.setState({ token: `token-${user.id}`, user });
  return user;
}
