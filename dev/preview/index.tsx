import '@expo/metro-runtime';
import './interrupted-playback';
import './pointer-drag';
import './preview.css';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import AppRoot from '@/components/root/AppRoot';
import { showToast } from '@/services/toast';
import { useSettingsStore } from '@/store/settings-store';
import type { NativeModules } from '@/types/native-modules';
import { connectivity } from './connectivity';
import DateTimePicker from './DateTimePicker';
import { fileAccess } from './file-access';
import PhoneFrame from './PhoneFrame';
import SafeAreaProvider from './SafeAreaProvider';
import VerticalPager from './VerticalPager';
import { videoTools } from './video-tools';

const MAX_PHONE_WIDTH = 500;

const nativeModules: NativeModules = {
  SafeAreaProvider,
  VerticalPager,
  DateTimePicker,
  connectivity,
  fileAccess,
  videoTools,
  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    showToast('Link copied. A phone opens its share sheet.');
  },
  // Opening a URL would reload the page.
  openDeepLink: async (path) => router.push(path),
  async openSettings() {
    showToast('A phone opens its Settings app.');
  },
};

// Browsers refuse unmuted autoplay before the first gesture.
useSettingsStore.persist.onFinishHydration(() => useSettingsStore.setState({ isMuted: true }));

registerRootComponent(() =>
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <PhoneFrame />
  ) : (
    <AppRoot context={require.context('../../app')} nativeModules={nativeModules} />
  ),
);
