import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppRoot from '@/components/root/AppRoot';
import { connectivity } from '@/native/connectivity';
import DateTimePicker from '@/native/DateTimePicker';
import { fileAccess } from '@/native/file-access';
import { openDeepLink } from '@/native/open-deep-link';
import { shareLink } from '@/native/share-link';
import VerticalPager from '@/native/VerticalPager';
import { videoTools } from '@/native/video-tools';
import type { NativeModules } from '@/types/native-modules';

const nativeModules: NativeModules = {
  SafeAreaProvider,
  VerticalPager,
  DateTimePicker,
  connectivity,
  fileAccess,
  videoTools,
  shareLink,
  openDeepLink,
  openSettings,
};

void preventAutoHideAsync();
registerRootComponent(() => (
  <AppRoot context={require.context('./app')} nativeModules={nativeModules} />
));
