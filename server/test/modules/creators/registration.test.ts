import { expect, it } from 'vitest';
import { creatorProfiles } from '../../../src/db/schema/index.ts';
import { createImageKey, createMany } from '../../support/catalog-factories.ts';
import { getBody, getSortedStatuses } from '../../support/catalog-queries.ts';
import { createCreator, createViewer } from '../../support/factories.ts';
import { raceWrites } from '../../support/race-writes.ts';

function registerCreator(user, values = {}) {
  return user.client
    .post('/creators')
    .send({ name: 'Kumo Studio Test', bio: '', acceptsTerms: true, ...values });
}

it('returns the new profile', async () => {
  const viewer = await createViewer();

  const response = await registerCreator(viewer, { name: ' Kumo ', bio: 'Clouds.' });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    type: 'creator',
    id: viewer.id,
    name: 'Kumo',
    bio: 'Clouds.',
    avatar: null,
  });
});

it('makes the user a creator', async () => {
  const viewer = await createViewer();

  await registerCreator(viewer);

  expect(await getBody(viewer.client, '/me')).toMatchObject({ isCreator: true });
});

it('uses an uploaded image as the avatar', async () => {
  const viewer = await createViewer();
  const avatarKey = await createImageKey(viewer);

  const response = await registerCreator(viewer, { avatarKey });

  expect(response.body.avatar.url).toContain(avatarKey);
});

it("rejects another user's image as the avatar", async () => {
  const avatarKey = await createImageKey(await createViewer());

  const response = await registerCreator(await createViewer(), { avatarKey });

  expect(response.body.code).toBe('image_expired');
});

it.each([
  ['a name of 1 character', { name: 'K' }],
  ['a name of 31 characters', { name: 'K'.repeat(31) }],
  ['a bio of 301 characters', { bio: 'a'.repeat(301) }],
  ['declined terms', { acceptsTerms: false }],
])('rejects %s', async (_, values) => {
  const response = await registerCreator(await createViewer(), values);

  expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(values));
});

it.each(['Kumo Studio', 'kumo studio', ' Kumo  Studio ', 'Ｋｕｍｏ Ｓｔｕｄｉｏ'])(
  'treats "%s" as a taken name',
  async (name) => {
    await createCreator({ name: 'Kumo Studio' });

    const response = await registerCreator(await createViewer(), { name });

    expect(response.body.code).toBe('name_taken');
  },
);

it('accepts a retry with the same avatar after a taken name', async () => {
  await createCreator({ name: 'Kumo' });
  const viewer = await createViewer();
  const avatarKey = await createImageKey(viewer);
  await registerCreator(viewer, { name: 'Kumo', avatarKey }).expect(409);

  const response = await registerCreator(viewer, { name: 'Sora', avatarKey });

  expect(response.status).toBe(201);
});

it('rejects a second registration', async () => {
  const response = await registerCreator(await createCreator());

  expect(response.body.code).toBe('already_creator');
});

it('gives a name to one of several concurrent registrations', async () => {
  const viewers = await createMany(3, () => createViewer());

  const responses = await raceWrites([creatorProfiles], () =>
    viewers.map((viewer) => registerCreator(viewer)),
  );

  expect(getSortedStatuses(responses)).toEqual([201, 409, 409]);
});

it('registers a user once under concurrent requests', async () => {
  const viewer = await createViewer();

  const responses = await raceWrites([creatorProfiles], () =>
    ['Kumo', 'Sora', 'Hoshi'].map((name) => registerCreator(viewer, { name })),
  );

  expect(getSortedStatuses(responses)).toEqual([201, 409, 409]);
});
