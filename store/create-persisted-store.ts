import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Raising this requires a `migrate` option, because zustand discards state of another version. */
const STORAGE_FORMAT_VERSION = 1;

/** A store that is saved in AsyncStorage. List it in store-lifecycle.ts, which loads it. */
export function createPersistedStore<State extends object>(name: string, initialState: State) {
  return create<State>()(
    persist(() => initialState, {
      name: `hitokoma.${name}`,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
