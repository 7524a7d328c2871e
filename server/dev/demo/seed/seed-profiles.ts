import { eq } from 'drizzle-orm';
import { creatorProfiles, productions } from '../../../src/db/schema/index.ts';
import type { Database } from '../../../src/db/client.ts';
import type { Dependencies } from '../../../src/dependencies.ts';
import { registerCreator } from '../../../src/modules/creators/save-creator.ts';
import { uploadImage } from '../../../src/modules/media/upload-image.ts';
import { inviteCreator, joinProduction } from '../../../src/modules/productions/manage-members.ts';
import { createProduction } from '../../../src/modules/productions/save-production.ts';
import { demoCreators, demoProductions } from '../catalog/profiles.ts';
import type { DemoCreator, DemoProduction, DemoProfile } from '../catalog/types.ts';
import { rasterizeAvatar } from '../render/rasterize-scene.ts';
import { getCreatorId, getUserId } from './seed-accounts.ts';

async function createProfileInput(
  dependencies: Dependencies,
  userId: string,
  { name, bio, avatarScene }: DemoProfile,
) {
  const avatar = await rasterizeAvatar(avatarScene);
  const { imageKey } = await uploadImage(dependencies, userId, 'avatar', avatar);
  return { name, bio, avatarKey: imageKey };
}

async function seedCreator(dependencies: Dependencies, creator: DemoCreator): Promise<void> {
  const { db } = dependencies;
  const userId = await getUserId(db, creator.email);
  const profileCount = await db.$count(creatorProfiles, eq(creatorProfiles.userId, userId));
  if (profileCount > 0) return;
  const input = await createProfileInput(dependencies, userId, creator);
  await registerCreator(dependencies, userId, input);
}

export function selectProduction(db: Database, { name }: DemoProduction) {
  return db.select({ id: productions.id }).from(productions).where(eq(productions.name, name));
}

async function seedProduction(
  dependencies: Dependencies,
  production: DemoProduction,
): Promise<void> {
  const { db } = dependencies;
  const { owner, members, invitedCreators = [], requestingCreators = [] } = production;
  const ownerId = await getCreatorId(db, owner);
  let [row] = await selectProduction(db, production);
  row ??= await createProduction(
    dependencies,
    ownerId,
    await createProfileInput(dependencies, ownerId, production),
  );

  // An invite and a join request together make an active member.
  for (const creatorKey of [...members, ...invitedCreators]) {
    await inviteCreator(dependencies, ownerId, row.id, await getCreatorId(db, creatorKey));
  }
  for (const creatorKey of [...members, ...requestingCreators]) {
    await joinProduction(dependencies, await getCreatorId(db, creatorKey), row.id);
  }
}

export async function seedProfiles(dependencies: Dependencies): Promise<void> {
  await Promise.all(
    Object.values(demoCreators).map((creator) => seedCreator(dependencies, creator)),
  );
  for (const production of Object.values(demoProductions)) {
    await seedProduction(dependencies, production);
  }
}
