import { createContext, use } from 'react';
import type { NativeModules } from '@/types/native-modules';

export const NativeModulesContext = createContext<NativeModules | null>(null);

export function useNativeModules(): NativeModules {
  const nativeModules = use(NativeModulesContext);
  if (!nativeModules) throw new Error('useNativeModules must be called inside AppRoot');
  return nativeModules;
}
