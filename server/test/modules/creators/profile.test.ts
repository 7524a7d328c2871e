import { expect, it } from 'vitest';
import { blocks, favorites, follows, likes } from '../../../src/db/schema/index.ts';
import { createImageKey, insertReaction } from '../../support/catalog-factories.ts';
import { getBody, isObjectStored } from '../../support/catalog-queries.ts';
import {
  createCreator,
  createCreatorWithEpisode,
  createSeries,
  createViewer,
} from '../../support/factories.ts';
import { createClient, runJobs } from '../../support/test-server.ts';

const updateProfile = (creator, changes) =>
  creator.client.patch(`/creators/${creator.id}`).send(changes);

it('shows the bio and counts to a signed-out viewer', async () => {
  const values = { bio: 'Clouds.', likeCount: 3, followerCount: 2, favoriteCount: 1 };
  const creator = await createCreator(values);

  expect(await getBody(createClient(), `/creators/${creator.id}`)).toMatchObject(values);
});

it("counts only the creator's public series", async () => {
  const { creator } = await createCreatorWithEpisode();
  await createSeries(creator);
  await createCreatorWithEpisode();

  const profile = await getBody(creator.client, `/creators/${creator.id}`);

  expect(profile.seriesCount).toBe(1);
});

it.each([
  ['isLiked', likes],
  ['isFavorited', favorites],
  ['isFollowed', follows],
  ['isBlocked', blocks],
])('sets only %s for a viewer with that reaction', async (flagName, table) => {
  const creator = await createCreator();
  const viewer = await createViewer();
  await insertReaction(table, viewer, 'creator', creator);

  const profile = await getBody(viewer.client, `/creators/${creator.id}`);

  expect(Object.keys(profile).filter((key) => profile[key] === true)).toEqual([flagName]);
});

it('answers 404 for a user who is not a creator', async () => {
  const viewer = await createViewer();

  expect((await createClient().get(`/creators/${viewer.id}`)).status).toBe(404);
});

it('changes only the fields that are sent', async () => {
  const creator = await createCreator({ bio: 'Clouds.' });

  const response = await updateProfile(creator, { name: 'Sora' });

  expect(response.body).toMatchObject({ name: 'Sora', bio: 'Clouds.' });
});

it("rejects a change to another creator's name", async () => {
  await createCreator({ name: 'Sora' });

  const response = await updateProfile(await createCreator(), { name: 'SORA' });

  expect(response.body.code).toBe('name_taken');
});

it("refuses an edit of another creator's profile", async () => {
  const creator = await createCreator();
  const { client } = await createCreator();

  const response = await client.patch(`/creators/${creator.id}`).send({ bio: 'Changed' });

  expect(response.status).toBe(403);
});

it('keeps the avatar when avatarKey is omitted', async () => {
  const creator = await createCreator();
  const avatarKey = await createImageKey(creator);
  await updateProfile(creator, { avatarKey });

  const response = await updateProfile(creator, { bio: 'Changed' });

  expect(response.body.avatar.url).toContain(avatarKey);
});

it('deletes the files of a replaced avatar', async () => {
  const creator = await createCreator();
  const previousKey = await createImageKey(creator);
  const currentKey = await createImageKey(creator);
  await updateProfile(creator, { avatarKey: previousKey });

  await updateProfile(creator, { avatarKey: currentKey });
  await runJobs();

  expect(await isObjectStored(previousKey)).toBe(false);
  expect(await isObjectStored(currentKey)).toBe(true);
});
