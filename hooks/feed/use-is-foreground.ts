import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** useDeviceSync passes AppState to `focusManager`. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
