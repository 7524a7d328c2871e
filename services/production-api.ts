import type { ProfileInput } from '@/types/profile-input';
import { api, getBody } from './api-client';

export function createProduction(body: ProfileInput) {
  return api.POST('/productions', { body }).then(getBody);
}

export function updateProduction(productionId: string, body: ProfileInput) {
  return api
    .PATCH('/productions/{productionId}', { params: { path: { productionId } }, body })
    .then(getBody);
}

export async function deleteProduction(productionId: string): Promise<void> {
  await api.DELETE('/productions/{productionId}', { params: { path: { productionId } } });
}

/** Every active membership is on the first page. The id of a membership is that of its production. */
export async function listMemberships(cursor?: string) {
  const page = await api.GET('/me/productions', { params: { query: { cursor } } }).then(getBody);
  return { ...page, items: page.items.map((item) => ({ ...item, id: item.production.id })) };
}

/** Invites the creator, or approves their join request. */
export async function inviteCreator(productionId: string, creatorId: string): Promise<void> {
  await api.POST('/productions/{productionId}/invites', {
    params: { path: { productionId } },
    body: { creatorId },
  });
}

/** Sends a join request, or accepts an invite. */
export async function joinProduction(productionId: string): Promise<void> {
  await api.POST('/productions/{productionId}/join', { params: { path: { productionId } } });
}

/** Ends a membership, an invite or a join request. */
export async function removeMember(productionId: string, creatorId: string): Promise<void> {
  await api.DELETE('/productions/{productionId}/members/{creatorId}', {
    params: { path: { productionId, creatorId } },
  });
}

export async function transferOwnership(productionId: string, creatorId: string): Promise<void> {
  await api.PUT('/productions/{productionId}/owner', {
    params: { path: { productionId } },
    body: { creatorId },
  });
}
