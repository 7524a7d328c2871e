import { and, eq } from 'drizzle-orm';
import { blocks } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTimeKeyset, type Page } from '../../http/pagination.ts';
import { loadProfileSummaries } from '../profiles/load-profile-summaries.ts';
import type { ProfileSummary } from '../profiles/schemas.ts';

export async function listBlockedProfiles(
  dependencies: Dependencies,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ProfileSummary>> {
  const columns = { time: blocks.createdAt, id: blocks.targetId };
  const keyset = createTimeKeyset(columns, cursor);
  const page = await dependencies.db
    .select(columns)
    .from(blocks)
    .where(and(eq(blocks.userId, userId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit)
    .then(keyset.createPage);

  const profileIds = page.items.map(({ id }) => id);
  return { ...page, items: await loadProfileSummaries(dependencies, userId, profileIds) };
}
