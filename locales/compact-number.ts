const MIN_COMPACT_VALUE = 10_000;

const UNITS_BY_LANGUAGE = {
  en: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
  ja: [
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '万' },
  ],
};

/** Hermes on iOS has no compact notation in Intl.NumberFormat. Rounds down, so 999,999 is 999K. */
export function formatCompactNumber(
  value: number,
  language: keyof typeof UNITS_BY_LANGUAGE,
): string {
  const unit = UNITS_BY_LANGUAGE[language].find(({ size }) => value >= size);
  if (!unit || value < MIN_COMPACT_VALUE) return value.toLocaleString(language);
  const scaledValue = Math.floor((value * 10) / unit.size) / 10;
  return `${scaledValue < 100 ? scaledValue : Math.floor(scaledValue)}${unit.suffix}`;
}
