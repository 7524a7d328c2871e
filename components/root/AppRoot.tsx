import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useLanguageSync } from '@/hooks/root/use-language-sync';
import { NativeModulesContext } from '@/hooks/use-native-modules';
import { queryClient } from '@/services/query-client';
import { hydrateStores } from '@/store/store-lifecycle';
import type { NativeModules } from '@/types/native-modules';

interface AppRootProps extends Pick<ComponentProps<typeof ExpoRoot>, 'context' | 'location'> {
  nativeModules: NativeModules;
}

/** `context` is `require.context` of the app directory. */
export default function AppRoot({ nativeModules, ...routerProps }: AppRootProps) {
  const [isReady, setIsReady] = useState(false);
  useLanguageSync();

  useEffect(() => {
    void Promise.allSettled([hydrateStores(), MaterialCommunityIcons.loadFont()]).then(() =>
      setIsReady(true),
    );
  }, []);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView onLayout={() => hideSplashScreen()}>
      <KeyboardProvider>
        <NativeModulesContext value={nativeModules}>
          <QueryClientProvider client={queryClient}>
            <ExpoRoot {...routerProps} />
          </QueryClientProvider>
        </NativeModulesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
