import { createElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { openDeepLink } from '@/native/open-deep-link';
import VerticalPager from '@/native/VerticalPager';
import { fakeFileAccess } from './fake-file-access';
import { fakeVideoTools } from './fake-video-tools';

export const fakeConnectivity = createStore(() => ({ isOnline: true, isCellular: false }));

export const fakeNativeModules = {
  SafeAreaProvider,
  VerticalPager,
  DateTimePicker: (props) => createElement(View, { testID: 'date-time-picker', ...props }),
  fileAccess: fakeFileAccess,
  videoTools: fakeVideoTools,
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
