import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { openDeepLink } from '@/native/open-deep-link';
import VerticalPager from '@/native/VerticalPager';

export const fakeConnectivity = createStore(() => ({ isOnline: true, isCellular: false }));

export const fakeNativeModules = {
  SafeAreaProvider,
  VerticalPager,
  connectivity: {
    subscribe(listener) {
      listener(fakeConnectivity.getState());
      return fakeConnectivity.subscribe(listener);
    },
    refresh: jest.fn(),
  },
  shareLink: jest.fn(async () => {}),
  openDeepLink,
  openSettings: jest.fn(async () => {}),
};
