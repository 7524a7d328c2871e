import { expect, it } from 'vitest';
import { createProductionWithMember } from '../../support/catalog-factories.ts';
import { createCreator, createCreatorWithEpisode, createSeries } from '../../support/factories.ts';
import { patchSeries, postSeries } from './series-requests.ts';

const createOwnerField = ({ type, id }) => ({ owner: { type, id } });

it('lets an active member create a series for the production', async () => {
  const { member, production } = await createProductionWithMember();

  const response = await postSeries(member, createOwnerField(production));

  expect(response.body).toMatchObject({
    owner: { id: production.id },
    canEdit: true,
    isOwner: false,
  });
});

it.each(['invited', 'requested'])(
  'refuses the production as owner for the status %s',
  async (status) => {
    const { member, production } = await createProductionWithMember(status);

    const response = await postSeries(member, createOwnerField(production));

    expect(response.status).toBe(403);
  },
);

it('refuses another creator as owner', async () => {
  const otherCreator = await createCreator();

  const response = await postSeries(await createCreator(), createOwnerField(otherCreator));

  expect(response.status).toBe(403);
});

it('lets a member move their own series into the production', async () => {
  const { member, production } = await createProductionWithMember();
  const series = await createSeries(member);

  const response = await patchSeries(member, series, createOwnerField(production));

  expect(response.body.owner.id).toBe(production.id);
});

it('refuses a move into a production that the caller is not in', async () => {
  const { production } = await createProductionWithMember();
  const { creator, series } = await createCreatorWithEpisode();

  const response = await patchSeries(creator, series, createOwnerField(production));

  expect(response.status).toBe(403);
});

it("lets the production's owner move a series out", async () => {
  const { owner, production } = await createProductionWithMember();
  const series = await createSeries(production);

  const response = await patchSeries(owner, series, createOwnerField(owner));

  expect(response.body.owner.id).toBe(owner.id);
});

it('refuses a move out by a member', async () => {
  const { member, production } = await createProductionWithMember();
  const series = await createSeries(production);

  const response = await patchSeries(member, series, createOwnerField(member));

  expect(response.body.code).toBe('owner_required');
});

it("accepts a member's edit that repeats the current owner", async () => {
  const { member, production } = await createProductionWithMember();
  const series = await createSeries(production);

  const response = await patchSeries(member, series, {
    title: 'Day Train',
    ...createOwnerField(production),
  });

  expect(response.body.title).toBe('Day Train');
});

it.each(['patch', 'delete'])(
  "answers 403 to %s of another creator's public series",
  async (method) => {
    const { series } = await createCreatorWithEpisode();
    const { client } = await createCreator();

    const response = await client[method](`/series/${series.id}`).send({});

    expect(response.status).toBe(403);
  },
);

it.each(['get', 'patch', 'delete'])(
  "answers 404 to %s of another creator's draft",
  async (method) => {
    const { series } = await createCreatorWithEpisode({ status: 'ready' });
    const { client } = await createCreator();

    const response = await client[method](`/series/${series.id}`).send({});

    expect(response.status).toBe(404);
  },
);
