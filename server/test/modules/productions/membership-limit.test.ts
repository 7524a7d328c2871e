import { expect, it } from 'vitest';
import { productionMembers } from '../../../src/db/schema/index.ts';
import { createMany } from '../../support/catalog-factories.ts';
import { getSortedStatuses } from '../../support/catalog-queries.ts';
import { addMember, createCreator, createProduction } from '../../support/factories.ts';
import { raceWrites } from '../../support/race-writes.ts';
import { getMembershipStatus, inviteCreator, joinProduction } from './membership-requests.ts';

async function createCreatorInProductions(productionCount) {
  const creator = await createCreator();
  await createMany(productionCount, () => createProduction(creator));
  return creator;
}

async function createPendingMembership(creator, status) {
  const owner = await createCreator();
  const production = await createProduction(owner);
  await addMember(production, creator, { status });
  return { owner, production };
}

const postProduction = (creator, name) =>
  creator.client.post('/productions').send({ name, bio: '' });

it('refuses to create an 11th production', async () => {
  const creator = await createCreatorInProductions(10);

  const response = await postProduction(creator, 'Eleventh');

  expect(response.body.code).toBe('production_limit_reached');
});

it('refuses to approve the request of a creator in 10 productions', async () => {
  const creator = await createCreatorInProductions(10);
  const { owner, production } = await createPendingMembership(creator, 'requested');

  const response = await inviteCreator(owner, production, creator);

  expect(response.body.code).toBe('production_limit_reached');
});

it('keeps an invite whose acceptance is refused', async () => {
  const creator = await createCreatorInProductions(10);
  const { production } = await createPendingMembership(creator, 'invited');

  await joinProduction(creator, production).expect(409);

  expect(await getMembershipStatus(creator, production)).toBe('invited');
});

it.each(['invited', 'requested'])('does not count a membership that is %s', async (status) => {
  const creator = await createCreatorInProductions(9);
  await createPendingMembership(creator, status);

  const response = await postProduction(creator, 'Tenth');

  expect(response.status).toBe(201);
});

it('holds the limit under concurrent acceptances', async () => {
  const creator = await createCreatorInProductions(8);
  const invites = await createMany(6, () => createPendingMembership(creator, 'invited'));

  const responses = await raceWrites([productionMembers], () =>
    invites.map(({ production }) => joinProduction(creator, production)),
  );

  expect(getSortedStatuses(responses)).toEqual([204, 204, 409, 409, 409, 409]);
});

it('holds the limit under concurrent creations', async () => {
  const creator = await createCreatorInProductions(9);

  const responses = await raceWrites([productionMembers], () =>
    ['Kumo', 'Sora', 'Hoshi', 'Tsuki'].map((name) => postProduction(creator, name)),
  );

  expect(getSortedStatuses(responses)).toEqual([201, 409, 409, 409]);
});
