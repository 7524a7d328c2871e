import { z } from 'zod';
import type { Transaction } from '../../db/client.ts';
import type { StoredImage } from '../../db/schema/columns.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTextSchema } from '../../http/field-schemas.ts';
import { LIMITS } from '../../limits.ts';
import { createNameValues } from '../../text.ts';
import { imageKeySchema, replaceImage } from '../media/image-references.ts';

export const profileInputSchema = z.object({
  name: createTextSchema(LIMITS.name),
  bio: createTextSchema(LIMITS.bio),
  avatarKey: imageKeySchema,
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

/** Returns the values of a creator's or production's editable columns, and claims a new avatar. */
export async function createProfileValues(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  { name, bio, avatarKey, avatar = null }: ProfileInput & { avatar?: StoredImage | null },
) {
  return {
    ...createNameValues(name),
    bio,
    avatar: await replaceImage(dependencies, transaction, {
      userId,
      currentImage: avatar,
      imageKey: avatarKey,
    }),
  };
}
