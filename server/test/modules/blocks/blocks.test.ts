import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { PAGE_SIZE } from '../../../src/http/pagination.ts';
import { createCreator, createProduction, createViewer } from '../../support/factories.ts';
import { createTarget, sendBlock, sendUnblock } from './block-requests.ts';

async function listBlockedNames(viewer) {
  const response = await viewer.client.get('/blocks');
  return response.body.items.map(({ name }) => name);
}

it('lists blocked creators and productions, newest first', async () => {
  const viewer = await createViewer();
  const creator = await createCreator();
  const production = await createProduction(creator);

  await sendBlock(viewer, creator);
  await sendBlock(viewer, production);

  expect(await listBlockedNames(viewer)).toEqual([production.name, creator.name]);
});

it('continues the list at its cursor', async () => {
  const viewer = await createViewer();
  const oldestCreator = await createCreator();
  await sendBlock(viewer, oldestCreator);
  for (let index = 0; index < PAGE_SIZE; index++) await sendBlock(viewer, await createCreator());
  const { nextCursor } = (await viewer.client.get('/blocks')).body;

  const response = await viewer.client.get('/blocks').query({ cursor: nextCursor });

  expect(response.body).toMatchObject({ items: [{ id: oldestCreator.id }], nextCursor: null });
});

it("does not list another user's blocks", async () => {
  await sendBlock(await createViewer(), await createCreator());

  expect(await listBlockedNames(await createViewer())).toEqual([]);
});

it('ignores a repeated block', async () => {
  const viewer = await createViewer();
  const creator = await createCreator();
  await sendBlock(viewer, creator);

  await sendBlock(viewer, creator).expect(204);

  expect(await listBlockedNames(viewer)).toEqual([creator.name]);
});

it('unblocks a profile', async () => {
  const viewer = await createViewer();
  const creator = await createCreator();
  await sendBlock(viewer, creator);

  await sendUnblock(viewer, creator).expect(204);

  expect(await listBlockedNames(viewer)).toEqual([]);
});

it('ends the follow of the blocked profile and lowers its count', async () => {
  const viewer = await createViewer();
  const creator = await createCreator();
  await viewer.client.post('/follows').send(createTarget(creator)).expect(200);

  await sendBlock(viewer, creator);

  const response = await viewer.client.get('/blocks');
  expect(response.body.items).toMatchObject([{ isFollowed: false, followerCount: 0 }]);
});

it("rejects a block of the caller's own profile", async () => {
  const creator = await createCreator();

  expect((await sendBlock(creator, creator)).status).toBe(400);
});

it('answers 404 for an unknown profile', async () => {
  const response = await sendBlock(await createViewer(), { type: 'creator', id: randomUUID() });

  expect(response.status).toBe(404);
});

it('answers 404 when targetType does not match the profile', async () => {
  const creator = await createCreator();

  const response = await sendBlock(await createViewer(), { type: 'production', id: creator.id });

  expect(response.status).toBe(404);
});
