import { useEffect } from 'react';
import { useNativeModules } from '@/hooks/use-native-modules';
import { startUploadService } from '@/services/upload-service';

/** Runs the stored uploads for as long as the app does, whichever screen is open. */
export function useUploadService(): void {
  const nativeModules = useNativeModules();
  useEffect(() => startUploadService(nativeModules), [nativeModules]);
}
