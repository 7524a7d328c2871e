import { eq, sql } from 'drizzle-orm';
import { cachePreparedQuery, orderByIds } from '../../db/queries.ts';
import { productionMembers, productions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { getProfile } from '../profiles/get-profile.ts';
import { loadProfileSummaries } from '../profiles/load-profile-summaries.ts';
import type { MembershipStatus, Production } from './schemas.ts';

const getMembershipsQuery = cachePreparedQuery((db) =>
  db
    .select({
      creatorId: productionMembers.userId,
      status: productionMembers.status,
      ownerId: productions.ownerId,
    })
    .from(productionMembers)
    .innerJoin(productions, eq(productions.id, productionMembers.productionId))
    .where(eq(productions.id, sql.placeholder('productionId')))
    .orderBy(productionMembers.joinedAt, productionMembers.createdAt, productionMembers.userId)
    .prepare('list_production_memberships'),
);

export async function getProduction(
  dependencies: Dependencies,
  viewerId: string | null,
  productionId: string,
): Promise<Production> {
  const memberships = await getMembershipsQuery(dependencies.db).execute({ productionId });
  // The owner is a member, so a production that exists has at least one row.
  const ownerId = memberships[0]?.ownerId;
  if (!ownerId) throw createNotFoundError('Production', productionId);

  const visibleMemberships = memberships.filter(
    ({ status }) => status === 'active' || viewerId === ownerId,
  );
  const [profile, creators] = await Promise.all([
    getProfile(dependencies, viewerId, { type: 'production', id: productionId }),
    loadProfileSummaries(
      dependencies,
      viewerId,
      visibleMemberships.map(({ creatorId }) => creatorId),
    ),
  ]);
  const selectCreators = (status: MembershipStatus) =>
    orderByIds(
      creators,
      visibleMemberships.filter((row) => row.status === status).map((row) => row.creatorId),
    );

  return {
    ...profile,
    ownerId,
    membershipStatus: memberships.find(({ creatorId }) => creatorId === viewerId)?.status ?? null,
    members: selectCreators('active'),
    invitedCreators: selectCreators('invited'),
    requestingCreators: selectCreators('requested'),
  };
}
