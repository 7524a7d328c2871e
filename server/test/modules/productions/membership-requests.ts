import { getBody } from '../../support/catalog-queries.ts';

export const inviteCreator = (caller, production, creator) =>
  caller.client.post(`/productions/${production.id}/invites`).send({ creatorId: creator.id });

export const joinProduction = (caller, production) =>
  caller.client.post(`/productions/${production.id}/join`);

export const removeMember = (caller, production, creator) =>
  caller.client.delete(`/productions/${production.id}/members/${creator.id}`);

export const transferOwnership = (caller, production, creator) =>
  caller.client.put(`/productions/${production.id}/owner`).send({ creatorId: creator.id });

export const getProduction = (caller, production) =>
  getBody(caller.client, `/productions/${production.id}`);

export async function getMembershipStatus(creator, production) {
  return (await getProduction(creator, production)).membershipStatus;
}
