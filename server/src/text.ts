const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** The form in which names are unique and tags are stored. */
export function normalizeName(text: string): string {
  // Upper-casing first folds characters that have no single lower-case form, such as ß.
  return text.normalize('NFKC').toUpperCase().toLowerCase().replace(/\s+/g, ' ').trim();
}

/** The form in which text is searched: also without Latin accents, and with katakana as hiragana. */
export function normalizeSearchText(text: string): string {
  return normalizeName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** The values of a creator's or production's name columns. */
export function createNameValues(name: string) {
  return { name, normalizedName: normalizeName(name), searchText: normalizeSearchText(name) };
}

/** The values of a series' title and tag columns. */
export function createTitleValues(title: string, tags: string[]) {
  return {
    title,
    tags,
    searchText: normalizeSearchText(title),
    searchTags: tags.map(normalizeSearchText),
  };
}
