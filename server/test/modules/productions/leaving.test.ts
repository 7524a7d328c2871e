import { describe, expect, it } from 'vitest';
import { credits, productionMembers, productions } from '../../../src/db/schema/index.ts';
import { createProductionWithMember } from '../../support/catalog-factories.ts';
import { getBody, getIds, getSortedStatuses } from '../../support/catalog-queries.ts';
import { addMember, createCreator, createSeries, insertRow } from '../../support/factories.ts';
import { raceWrites } from '../../support/race-writes.ts';
import {
  getMembershipStatus,
  getProduction,
  removeMember,
  transferOwnership,
} from './membership-requests.ts';

describe.each(['invited', 'requested', 'active'])('a membership that is %s', (status) => {
  it('can be ended by the creator', async () => {
    const { member, production } = await createProductionWithMember(status);

    await removeMember(member, production, member);

    expect(await getMembershipStatus(member, production)).toBeNull();
  });

  it('can be ended by the owner', async () => {
    const { owner, member, production } = await createProductionWithMember(status);

    await removeMember(owner, production, member);

    expect(await getMembershipStatus(member, production)).toBeNull();
  });

  it('cannot be ended by another member', async () => {
    const { member, production } = await createProductionWithMember(status);
    const otherMember = await createCreator();
    await addMember(production, otherMember);

    const response = await removeMember(otherMember, production, member);

    expect(response.body.code).toBe('owner_required');
  });
});

describe('a removed member', () => {
  it('is refused on the next edit', async () => {
    const { owner, member, production } = await createProductionWithMember();
    const series = await createSeries(production);
    await member.client.patch(`/series/${series.id}`).send({ title: 'Before' }).expect(200);
    await removeMember(owner, production, member);

    const response = await member.client.patch(`/series/${series.id}`).send({ title: 'After' });

    expect(response.status).toBe(404);
  });

  it("stays in the credits of the production's series", async () => {
    const { owner, member, production } = await createProductionWithMember();
    const { id: seriesId } = await createSeries(production);
    await insertRow(credits, { seriesId, role: 'music', creatorId: member.id, sortIndex: 0 });

    await removeMember(owner, production, member).expect(204);

    const series = await getBody(owner.client, `/series/${seriesId}`);
    expect(series.credits).toMatchObject([{ creator: { id: member.id } }]);
  });
});

describe('ownership', () => {
  it('stops the owner from leaving, with 409', async () => {
    const { owner, production } = await createProductionWithMember();

    const response = await removeMember(owner, production, owner);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('ownership_transfer_required');
  });

  it('passes to a member, and the previous owner stays a member', async () => {
    const { owner, member, production } = await createProductionWithMember();

    await transferOwnership(owner, production, member);

    expect(await getProduction(owner, production)).toMatchObject({
      ownerId: member.id,
      membershipStatus: 'active',
    });
  });

  it('lets the previous owner leave after a transfer', async () => {
    const { owner, member, production } = await createProductionWithMember();
    await transferOwnership(owner, production, member);

    const response = await removeMember(owner, production, owner);

    expect(response.status).toBe(204);
  });

  it.each(['invited', 'requested'])(
    'cannot pass to a creator whose status is %s',
    async (status) => {
      const { owner, member, production } = await createProductionWithMember(status);

      const response = await transferOwnership(owner, production, member);

      expect(response.body.code).toBe('membership_conflict');
    },
  );

  it('cannot be taken by a member', async () => {
    const { member, production } = await createProductionWithMember();

    const response = await transferOwnership(member, production, member);

    expect(response.body.code).toBe('owner_required');
  });

  it('stays with a member when its recipient leaves concurrently', async () => {
    const { owner, member, production } = await createProductionWithMember();

    const responses = await raceWrites([productions, productionMembers], () => [
      transferOwnership(owner, production, member),
      removeMember(member, production, member),
    ]);

    const { ownerId, members } = await getProduction(owner, production);
    expect(getSortedStatuses(responses)).toEqual([204, 409]);
    expect(getIds(members)).toContain(ownerId);
  });
});
