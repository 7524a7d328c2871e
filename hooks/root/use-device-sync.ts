import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useNativeModules } from '@/hooks/use-native-modules';
import { useNetworkStore } from '@/store/network-store';

/** Passes the connection and foreground state to the network store and to TanStack Query. */
export function useDeviceSync(): void {
  const { connectivity } = useNativeModules();

  useEffect(
    () =>
      connectivity.subscribe((state) => {
        useNetworkStore.setState(state);
        onlineManager.setOnline(state.isOnline);
      }),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      // iOS sends no network events to an app in the background.
      if (status === 'active') connectivity.refresh();
    });
    return () => subscription.remove();
  }, [connectivity]);
}
