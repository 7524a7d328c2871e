// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatCompactNumber } from './compact-number';
import en from './en';
import ja from './ja';

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en }, ja: { translation: ja } },
  // Text is never parsed as HTML.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('compact', (value: number) =>
  formatCompactNumber(value, getLanguage()),
);

export function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}
