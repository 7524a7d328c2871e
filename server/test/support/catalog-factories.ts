import { randomUUID } from 'node:crypto';
import { createMediaKey } from '../../src/adapters/media-storage.ts';
import { unclaimedImages } from '../../src/db/schema/index.ts';
import { addMember, createCreator, createProduction, insertRow } from './factories.ts';
import { dependencies } from './test-server.ts';

/** A production, its owner, and a second creator whose membership has `status`. */
export async function createProductionWithMember(status = 'active') {
  const owner = await createCreator();
  const member = await createCreator();
  const production = await createProduction(owner);
  await addMember(production, member, { status });
  return { owner, member, production };
}

/** Stores an unclaimed image, and returns its key. */
export async function createImageKey(uploader) {
  const key = createMediaKey(randomUUID(), 'image.jpg');
  await dependencies.storage.writeObject(key, Buffer.from('image'));
  const image = { key, thumbnailKey: key, blurhash: '00TI:j' };
  await insertRow(unclaimedImages, { key, uploaderId: uploader.id, image });
  return key;
}

/** Inserts a row of likes, favorites, follows or blocks, without changing any count. */
export function insertReaction(table, user, targetType, target) {
  return insertRow(table, { userId: user.id, targetType, targetId: target.id });
}

export function createMany(count, createItem) {
  return Promise.all(Array.from({ length: count }, (_, index) => createItem(index)));
}
