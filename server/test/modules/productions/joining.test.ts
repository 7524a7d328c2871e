import { beforeEach, describe, expect, it } from 'vitest';
import { blocks, notifications, productionMembers } from '../../../src/db/schema/index.ts';
import { HOURLY_LIMITS } from '../../../src/http/rate-limits.ts';
import { createMany, insertReaction } from '../../support/catalog-factories.ts';
import { getIds, selectRows } from '../../support/catalog-queries.ts';
import {
  addMember,
  createCreator,
  createProduction,
  createViewer,
} from '../../support/factories.ts';
import { raceWrites } from '../../support/race-writes.ts';
import {
  getMembershipStatus,
  getProduction,
  inviteCreator,
  joinProduction,
  removeMember,
} from './membership-requests.ts';

let owner;
let creator;
let production;

beforeEach(async () => {
  owner = await createCreator();
  creator = await createCreator();
  production = await createProduction(owner);
});

describe('an invite', () => {
  it('is listed to the owner', async () => {
    await inviteCreator(owner, production, creator);

    const { invitedCreators } = await getProduction(owner, production);
    expect(getIds(invitedCreators)).toEqual([creator.id]);
  });

  it('notifies the creator once when it is sent twice', async () => {
    await createMany(2, () => inviteCreator(owner, production, creator).expect(204));

    expect(await selectRows(notifications)).toMatchObject([
      { userId: creator.id, kind: 'invite', refId: production.id },
    ]);
  });

  it('makes a member when it is accepted', async () => {
    await inviteCreator(owner, production, creator);

    await joinProduction(creator, production);

    const { members } = await getProduction(owner, production);
    expect(getIds(members)).toEqual([owner.id, creator.id]);
  });

  it.each([
    ['accepted', () => joinProduction(creator, production)],
    ['declined', () => removeMember(creator, production, creator)],
    ['canceled', () => removeMember(owner, production, creator)],
  ])('loses its notification when it is %s', async (_, resolveInvite) => {
    await inviteCreator(owner, production, creator).expect(204);

    await resolveInvite();

    expect(await selectRows(notifications)).toEqual([]);
  });

  it('changes nothing for an active member', async () => {
    await addMember(production, creator);

    await inviteCreator(owner, production, creator).expect(204);

    expect(await getMembershipStatus(creator, production)).toBe('active');
  });

  it('can be sent only by the owner', async () => {
    await addMember(production, creator);

    const response = await inviteCreator(creator, production, await createCreator());

    expect(response.body.code).toBe('owner_required');
  });

  it('answers 404 for a user who is not a creator', async () => {
    const response = await inviteCreator(owner, production, await createViewer());

    expect(response.status).toBe(404);
  });

  it.each([
    ['the production', () => insertReaction(blocks, creator, 'production', production)],
    ['its owner', () => insertReaction(blocks, creator, 'creator', owner)],
  ])('is dropped without an error when the creator has blocked %s', async (_, insertBlock) => {
    await insertBlock();

    await inviteCreator(owner, production, creator).expect(204);

    expect(await getMembershipStatus(creator, production)).toBeNull();
    expect(await selectRows(notifications)).toEqual([]);
  });

  it('is refused past the hourly limit', async () => {
    await createMany(HOURLY_LIMITS.invitesPerUser, () =>
      inviteCreator(owner, production, creator).expect(204),
    );

    const response = await inviteCreator(owner, production, creator);

    expect(response.status).toBe(429);
  });
});

describe('a join request', () => {
  it('is listed to the owner', async () => {
    await joinProduction(creator, production);

    const { requestingCreators } = await getProduction(owner, production);
    expect(getIds(requestingCreators)).toEqual([creator.id]);
  });

  it('stays a request when it is sent twice', async () => {
    await joinProduction(creator, production);

    await joinProduction(creator, production).expect(204);

    expect(await getMembershipStatus(creator, production)).toBe('requested');
  });

  it('makes a member when it is approved', async () => {
    await joinProduction(creator, production);

    await inviteCreator(owner, production, creator);

    expect(await getMembershipStatus(creator, production)).toBe('active');
  });

  it('makes a member together with a concurrent invite', async () => {
    await raceWrites([productionMembers], () => [
      inviteCreator(owner, production, creator),
      joinProduction(creator, production),
    ]);

    expect(await getMembershipStatus(creator, production)).toBe('active');
  });

  it('is dropped without an error when the owner has blocked the creator', async () => {
    await insertReaction(blocks, owner, 'creator', creator);

    await joinProduction(creator, production).expect(204);

    expect((await getProduction(owner, production)).requestingCreators).toEqual([]);
  });
});
