import type { ProfileSummary, SeriesSummary } from '@/types/api';
import type { Page } from '@/types/page';
import { api, getBody } from './api-client';

export const SEARCH_TYPES = ['series', 'creators', 'productions'] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];
export type ProfileSearchType = Exclude<SearchType, 'series'>;

/** OpenAPI types the items as a union, although `type` determines their schema. */
function searchCatalog(type: SearchType, query: string, cursor?: string) {
  return api.GET('/search', { params: { query: { type, q: query, cursor } } }).then(getBody);
}

export async function searchSeries(query: string, cursor?: string): Promise<Page<SeriesSummary>> {
  const page = await searchCatalog('series', query, cursor);
  return { ...page, items: page.items.filter((item) => 'title' in item) };
}

export async function searchProfiles(
  type: ProfileSearchType,
  query: string,
  cursor?: string,
): Promise<Page<ProfileSummary>> {
  const page = await searchCatalog(type, query, cursor);
  return { ...page, items: page.items.filter((item) => 'name' in item) };
}
