/** Each language's name in that language, by tag. Hermes has no Intl.DisplayNames. */
export const SUBTITLE_LANGUAGE_NAMES: Record<string, string> = {
  en: 'English',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ru: 'Русский',
  id: 'Bahasa Indonesia',
  vi: 'Tiếng Việt',
  th: 'ไทย',
  ar: 'العربية',
  hi: 'हिन्दी',
};

export function getLanguageName(languageTag: string): string {
  return SUBTITLE_LANGUAGE_NAMES[languageTag] ?? languageTag;
}
