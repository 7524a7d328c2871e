import type { Request } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { findSessionUser } from '../modules/auth/sessions.ts';
import type { User } from '../modules/users/schemas.ts';
import { HttpError } from './errors.ts';

/** `public` needs no token, but a token that is sent must be valid. */
export type AccessPolicy = 'public' | 'user' | 'creator' | 'moderator';

export function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export async function authorizeRequest(
  { db }: Dependencies,
  request: Request,
  access: AccessPolicy,
): Promise<User | null> {
  if (access === 'public' && !request.headers.authorization) return null;

  const user = await findSessionUser(db, getBearerToken(request));
  if (!user)
    throw new HttpError('unauthenticated', 'The bearer token is missing, expired or revoked');
  if (access === 'creator' && !user.isCreator) {
    throw new HttpError('creator_required', 'This operation requires a creator profile');
  }
  if (access === 'moderator' && !user.isModerator) {
    throw new HttpError('forbidden', 'This operation requires the moderator role');
  }
  return user;
}
