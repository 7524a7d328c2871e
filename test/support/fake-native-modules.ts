import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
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
  openSettings: jest.fn(async () => {}),
};
