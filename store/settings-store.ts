import type { ThemeName } from '@/constants/theme';
import type { Language } from '@/locales';
import { createPersistedStore } from './create-persisted-store';

export interface Settings {
  theme: ThemeName | 'system';
  language: Language | 'system';
  isMuted: boolean;
  isDataSaverEnabled: boolean;
  areSubtitlesEnabled: boolean;
  /** A language tag, or null to follow the device. */
  subtitleLanguage: string | null;
}

export const useSettingsStore = createPersistedStore<Settings>('settings', {
  theme: 'dark',
  language: 'system',
  isMuted: false,
  isDataSaverEnabled: false,
  areSubtitlesEnabled: true,
  subtitleLanguage: null,
});
