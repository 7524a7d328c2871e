import type { Dependencies } from '../../dependencies.ts';
import type { Page } from '../../http/pagination.ts';
import { normalizeSearchText } from '../../text.ts';
import { loadProfileSummaries } from '../profiles/load-profile-summaries.ts';
import { loadSeriesSummaries } from '../series/load-series-summaries.ts';
import { findMatches, findTypoMatches } from './find-matches.ts';
import type { SearchQuery, SearchResult } from './schemas.ts';
import { getSearchSource } from './search-sources.ts';

export async function searchCatalog(
  dependencies: Dependencies,
  viewerId: string | null,
  { type, q, cursor }: SearchQuery,
): Promise<Page<SearchResult>> {
  const text = normalizeSearchText(q);
  // A query of only combining accents is empty after normalization, and would match every row.
  if (text === '') return { items: [], nextCursor: null };

  const source = getSearchSource(type, viewerId);
  const { items, nextCursor } = await findMatches(dependencies.db, source, text, cursor);
  const hasNoMatch = items.length === 0 && !cursor;
  const matches = hasNoMatch ? await findTypoMatches(dependencies.db, source, text) : items;

  const ids = matches.map(({ id }) => id);
  const loadSummaries = type === 'series' ? loadSeriesSummaries : loadProfileSummaries;
  return { items: await loadSummaries(dependencies, viewerId, ids), nextCursor };
}
