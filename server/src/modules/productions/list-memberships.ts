import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { productionMembers, productions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTimeKeyset, type Page } from '../../http/pagination.ts';
import { loadProfileSummaries } from '../profiles/load-profile-summaries.ts';
import type { Membership } from './schemas.ts';

const KEYSET_COLUMNS = { time: productionMembers.createdAt, id: productionMembers.productionId };

function selectMemberships(db: Database, userId: string, condition: SQL | undefined) {
  return db
    .select({
      ...KEYSET_COLUMNS,
      status: productionMembers.status,
      isOwner: sql<boolean>`${productions.ownerId} = ${userId}`,
      requestCount: sql<number>`(
        select count(*)::int from production_members request
        where request.production_id = productions.id and request.status = 'requested'
          and productions.owner_id = ${userId})`,
    })
    .from(productionMembers)
    .innerJoin(productions, eq(productions.id, productionMembers.productionId))
    .where(and(eq(productionMembers.userId, userId), condition));
}

/** The first page starts with every active membership. Invites and join requests follow, newest first. */
export async function listMemberships(
  dependencies: Dependencies,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Membership>> {
  const { db } = dependencies;
  const keyset = createTimeKeyset(KEYSET_COLUMNS, cursor);
  const isActive = eq(productionMembers.status, 'active');

  const activeRows = cursor
    ? []
    : await selectMemberships(db, userId, isActive).orderBy(...keyset.order);
  const pendingPage = keyset.createPage(
    await selectMemberships(db, userId, and(not(isActive), keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.limit),
  );

  const rows = [...activeRows, ...pendingPage.items];
  const summaries = await loadProfileSummaries(
    dependencies,
    userId,
    rows.map(({ id }) => id),
  );
  const items = rows.flatMap((row) => {
    const production = summaries.find(({ id }) => id === row.id);
    return production ? { ...row, production } : [];
  });
  return { items, nextCursor: pendingPage.nextCursor };
}
