import { expect, it } from 'vitest';
import { DAY_MS, getPastDate } from '../../../src/time.ts';
import {
  addMember,
  createCreator,
  createEpisode,
  createProduction,
  createSeries,
} from '../../support/factories.ts';
import { createClient } from '../../support/test-server.ts';

const deleteAccount = (user) => user.client.delete('/me').expect(204);
const getProduction = ({ id }) => createClient().get(`/productions/${id}`);

async function createProductionWithEpisode() {
  const owner = await createCreator();
  const production = await createProduction(owner);
  return { owner, production, episode: await createEpisode(await createSeries(production)) };
}

async function createMember(production, values = {}) {
  const creator = await createCreator();
  await addMember(production, creator, values);
  return creator;
}

it('passes a production with its series to the longest-standing member', async () => {
  const { owner, production } = await createProductionWithEpisode();
  await createMember(production, { joinedAt: getPastDate(DAY_MS) });
  const earliestMember = await createMember(production, { joinedAt: getPastDate(2 * DAY_MS) });

  await deleteAccount(owner);

  const response = await getProduction(production);
  expect(response.body).toMatchObject({ ownerId: earliestMember.id, seriesCount: 1 });
});

it('deletes a production with its series when it has no other active member', async () => {
  const { owner, production, episode } = await createProductionWithEpisode();
  await createMember(production, { status: 'invited' });
  await createMember(production, { status: 'requested' });

  await deleteAccount(owner);

  expect((await getProduction(production)).status).toBe(404);
  expect((await createClient().get(`/episodes/${episode.id}`)).status).toBe(404);
});

it("keeps a production and its series when a member's account is deleted", async () => {
  const { owner, production } = await createProductionWithEpisode();

  await deleteAccount(await createMember(production));

  const response = await getProduction(production);
  expect(response.body).toMatchObject({ members: [{ id: owner.id }], seriesCount: 1 });
});

it('deletes a production whose two members delete their accounts concurrently', async () => {
  const { owner, production } = await createProductionWithEpisode();
  const member = await createMember(production);

  await Promise.all([deleteAccount(owner), deleteAccount(member)]);

  expect((await getProduction(production)).status).toBe(404);
});
