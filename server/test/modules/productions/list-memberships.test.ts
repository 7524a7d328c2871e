import { expect, it } from 'vitest';
import { PAGE_SIZE } from '../../../src/http/pagination.ts';
import { createMany, createProductionWithMember } from '../../support/catalog-factories.ts';
import { getAllItems } from '../../support/catalog-queries.ts';
import { addMember, createProduction } from '../../support/factories.ts';

const listMemberships = (creator) => getAllItems(creator.client, '/me/productions');

it.each(['active', 'invited', 'requested'])('lists a membership that is %s', async (status) => {
  const { member, production } = await createProductionWithMember(status);

  expect(await listMemberships(member)).toMatchObject([
    { production: { id: production.id }, status, isOwner: false, requestCount: 0 },
  ]);
});

it('counts join requests for the owner', async () => {
  const { owner } = await createProductionWithMember('requested');

  expect(await listMemberships(owner)).toMatchObject([{ isOwner: true, requestCount: 1 }]);
});

it('lists an active membership before more than a page of newer invites', async () => {
  const { owner, member } = await createProductionWithMember();
  await createMany(PAGE_SIZE + 1, async () =>
    addMember(await createProduction(owner), member, { status: 'invited' }),
  );

  const statuses = (await listMemberships(member)).map(({ status }) => status);

  expect(statuses).toEqual(['active', ...Array(PAGE_SIZE + 1).fill('invited')]);
});
