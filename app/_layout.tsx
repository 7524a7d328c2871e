import { Stack } from 'expo-router';
import AppThemeProvider from '@/components/root/AppThemeProvider';
import ConfirmationDialog from '@/components/root/ConfirmationDialog';
import ToastHost from '@/components/ui/ToastHost';
import { useWatchEventSync } from '@/hooks/feed/use-watch-event-sync';
import { useDeviceSync } from '@/hooks/root/use-device-sync';
import { useUploadService } from '@/hooks/uploads/use-upload-service';
import { useNativeModules } from '@/hooks/use-native-modules';

export { default as ErrorBoundary } from '@/components/root/CrashScreen';

// A deep link opens above the tabs, so that Back leads to the feed.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { SafeAreaProvider } = useNativeModules();
  useDeviceSync();
  useWatchEventSync();
  useUploadService();

  return (
    <SafeAreaProvider>
      <AppThemeProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
        <ConfirmationDialog />
        <ToastHost />
      </AppThemeProvider>
    </SafeAreaProvider>
  );
}
