import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { i18n, isLanguage } from '@/locales';
import { useSettingsStore } from '@/store/settings-store';

/** Applies the language setting, or the device's most preferred supported language. */
export function useLanguageSync(): void {
  const setting = useSettingsStore((state) => state.language);
  const deviceLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage);
  const language = setting === 'system' ? (deviceLanguage ?? 'en') : setting;

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
