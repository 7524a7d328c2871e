import { describe, expect, it } from 'vitest';
import {
  blocks,
  favorites,
  follows,
  likes,
  notifications,
  productions,
  series as seriesTable,
} from '../../../src/db/schema/index.ts';
import {
  createImageKey,
  createProductionWithMember,
  insertReaction,
} from '../../support/catalog-factories.ts';
import { getBody, getIds, isObjectStored, selectRows } from '../../support/catalog-queries.ts';
import {
  addMember,
  createCreator,
  createEpisode,
  createProduction,
  createSeries,
  createViewer,
} from '../../support/factories.ts';
import { raceWrites } from '../../support/race-writes.ts';
import { createClient, runJobs } from '../../support/test-server.ts';

const postProduction = (user, values = {}) =>
  user.client.post('/productions').send({ name: 'Studio Hoshi', bio: '', ...values });

describe('creating', () => {
  it('makes the caller the owner and an active member', async () => {
    const creator = await createCreator();

    const response = await postProduction(creator);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      name: 'Studio Hoshi',
      ownerId: creator.id,
      members: [{ id: creator.id }],
      membershipStatus: 'active',
    });
  });

  it('requires a creator profile', async () => {
    expect((await postProduction(await createViewer())).body.code).toBe('creator_required');
  });

  it('rejects a name that differs only in case', async () => {
    const creator = await createCreator();
    await createProduction(creator, { name: 'STUDIO HOSHI' });

    expect((await postProduction(creator)).body.code).toBe('name_taken');
  });
});

describe('reading', () => {
  it('lists only active members to a signed-out viewer', async () => {
    const { owner, member, production } = await createProductionWithMember();
    await addMember(production, await createCreator(), { status: 'invited' });

    const { members } = await getBody(createClient(), `/productions/${production.id}`);

    expect(getIds(members)).toEqual([owner.id, member.id]);
  });

  it('hides invites and join requests from a member who is not the owner', async () => {
    const { member, production } = await createProductionWithMember();
    await addMember(production, await createCreator(), { status: 'invited' });
    await addMember(production, await createCreator(), { status: 'requested' });

    const body = await getBody(member.client, `/productions/${production.id}`);

    expect(body).toMatchObject({ invitedCreators: [], requestingCreators: [] });
  });

  it('counts its public series', async () => {
    const production = await createProduction(await createCreator());
    await createEpisode(await createSeries(production));

    const { seriesCount } = await getBody(createClient(), `/productions/${production.id}`);

    expect(seriesCount).toBe(1);
  });
});

describe('editing', () => {
  it('changes only the fields that the owner sends', async () => {
    const { owner, production } = await createProductionWithMember();

    const response = await owner.client
      .patch(`/productions/${production.id}`)
      .send({ bio: 'Stars.' });

    expect(response.body).toMatchObject({ name: production.name, bio: 'Stars.' });
  });

  it.each(['patch', 'delete'])('refuses %s by a member who is not the owner', async (method) => {
    const { member, production } = await createProductionWithMember();

    const response = await member.client[method](`/productions/${production.id}`).send({});

    expect(response.body.code).toBe('owner_required');
  });
});

describe('deleting', () => {
  it('removes the production', async () => {
    const { owner, production } = await createProductionWithMember();

    await owner.client.delete(`/productions/${production.id}`).expect(204);

    expect((await owner.client.get(`/productions/${production.id}`)).status).toBe(404);
  });

  it('is refused while the production owns a series', async () => {
    const { owner, production } = await createProductionWithMember();
    await createSeries(production);

    const response = await owner.client.delete(`/productions/${production.id}`);

    expect(response.body.code).toBe('production_has_series');
  });

  it.each(Object.entries({ likes, favorites, follows, blocks }))(
    'deletes its %s',
    async (_, table) => {
      const { owner, member, production } = await createProductionWithMember();
      await insertReaction(table, member, 'production', production);

      await owner.client.delete(`/productions/${production.id}`);

      expect(await selectRows(table)).toEqual([]);
    },
  );

  it('deletes the notifications of its invites', async () => {
    const { owner, production } = await createProductionWithMember();
    const { id: creatorId } = await createCreator();
    await owner.client
      .post(`/productions/${production.id}/invites`)
      .send({ creatorId })
      .expect(204);

    await owner.client.delete(`/productions/${production.id}`);

    expect(await selectRows(notifications)).toEqual([]);
  });

  it('deletes the files of its avatar', async () => {
    const owner = await createCreator();
    const avatarKey = await createImageKey(owner);
    const { body: production } = await postProduction(owner, { avatarKey });

    await owner.client.delete(`/productions/${production.id}`);
    await runJobs();

    expect(await isObjectStored(avatarKey)).toBe(false);
  });

  it('succeeds or lets a concurrent series creation succeed, but not both', async () => {
    const { owner, member, production } = await createProductionWithMember();
    const series = {
      title: 'Night Train',
      synopsis: '',
      tags: [],
      owner: { type: 'production', id: production.id },
    };

    const [deletion, creation] = await raceWrites([productions, seriesTable], () => [
      owner.client.delete(`/productions/${production.id}`),
      member.client.post('/series').send(series),
    ]);

    expect([deletion.status, creation.status]).toBeOneOf([
      [204, 404],
      [409, 201],
    ]);
  });
});
