import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { i18n } from '@/locales';
import { queryClient } from '@/services/query-client';
import { useConfirmationStore } from '@/store/confirmation-store';
import { useNetworkStore } from '@/store/network-store';
import { useSettingsStore } from '@/store/settings-store';
import { resetAccountStores, resetStore } from '@/store/store-lifecycle';
import { fakeApi } from './fake-api';
import { fakeConnectivity } from './fake-native-modules';

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

// Retry delays slow the tests, and garbage collection timers keep Jest running after them.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  fakeApi.reset();
  fakeConnectivity.setState({ isOnline: true, isCellular: false });
  onlineManager.setOnline(true);
  queryClient.clear();
  resetAccountStores();
  [useSettingsStore, useNetworkStore, useConfirmationStore].forEach(resetStore);
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
