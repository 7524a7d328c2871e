import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { queryClient } from '@/services/query-client';
import { fakeConnectivity } from '@/test/support/fake-native-modules';
import { renderApp } from '@/test/support/render-app';

beforeEach(() => {
  focusManager.setFocused(true);
});

export async function setAppState(status) {
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(status)));
}

export async function setOnline(isOnline) {
  await act(async () => fakeConnectivity.setState({ isOnline }));
}

export function relaunchApp() {
  screen.unmount();
  queryClient.clear();
  return renderApp();
}
