import { not, type SQL } from 'drizzle-orm';
import { blocks, creatorProfiles, productions, series } from '../../db/schema/index.ts';
import { hasReaction } from '../reactions/has-reaction.ts';
import { isSeriesListed } from '../series/series-access.ts';
import type { SearchQuery } from './schemas.ts';

export interface SearchSource {
  table: typeof series | typeof creatorProfiles | typeof productions;
  id: typeof series.id | typeof creatorProfiles.userId | typeof productions.id;
  tags?: typeof series.searchTags;
  isListed: SQL;
}

export function getSearchSource(type: SearchQuery['type'], viewerId: string | null): SearchSource {
  if (type === 'series') {
    return {
      table: series,
      id: series.id,
      tags: series.searchTags,
      isListed: isSeriesListed(viewerId),
    };
  }
  const profiles =
    type === 'creators'
      ? { table: creatorProfiles, id: creatorProfiles.userId }
      : { table: productions, id: productions.id };
  return { ...profiles, isListed: not(hasReaction(blocks, viewerId, profiles.id)) };
}
