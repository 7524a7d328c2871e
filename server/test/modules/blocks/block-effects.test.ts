import { describe, expect, it } from 'vitest';
import {
  addMember,
  createCreator,
  createCreatorWithEpisode,
  createProduction,
  createViewer,
} from '../../support/factories.ts';
import { addViewerActivity } from '../../support/viewer-activity.ts';
import { sendBlock, sendUnblock } from './block-requests.ts';

it.each([
  '/feed?tab=foryou',
  '/feed?tab=following',
  '/search?type=series&q=series',
  '/search?type=creators&q=creator',
  '/discovery',
  '/notifications',
])('removes a blocked creator from %s', async (path) => {
  const { creator, episode } = await createCreatorWithEpisode();
  const viewer = await createViewer();
  await addViewerActivity(viewer, episode);
  await viewer.client.get(path).expect(new RegExp(creator.id));

  await sendBlock(viewer, creator);

  const response = await viewer.client.get(path).expect(200);
  expect(response.text).not.toContain(creator.id);
});

describe.each(['production', 'owner'])('blocking the %s', (targetName) => {
  async function createProfiles() {
    const owner = await createCreator();
    return { owner, production: await createProduction(owner), creator: await createCreator() };
  }

  function sendInvite({ owner, production, creator }) {
    const path = `/productions/${production.id}/invites`;
    return owner.client.post(path).send({ creatorId: creator.id }).expect(204);
  }

  const listItems = async ({ creator }, path) => (await creator.client.get(path)).body.items;

  it('deletes a pending invite and its notification', async () => {
    const profiles = await createProfiles();
    await sendInvite(profiles);

    await sendBlock(profiles.creator, profiles[targetName]);
    await sendUnblock(profiles.creator, profiles[targetName]);

    expect(await listItems(profiles, '/me/productions')).toEqual([]);
    expect(await listItems(profiles, '/notifications')).toEqual([]);
  });

  it('discards a later invite', async () => {
    const profiles = await createProfiles();
    await sendBlock(profiles.creator, profiles[targetName]);

    await sendInvite(profiles);

    expect(await listItems(profiles, '/me/productions')).toEqual([]);
  });

  it("keeps another production's invite", async () => {
    const profiles = await createProfiles();
    await sendInvite({ ...(await createProfiles()), creator: profiles.creator });

    await sendBlock(profiles.creator, profiles[targetName]);

    expect(await listItems(profiles, '/me/productions')).toMatchObject([{ status: 'invited' }]);
  });

  it('keeps an active membership', async () => {
    const profiles = await createProfiles();
    await addMember(profiles.production, profiles.creator);

    await sendBlock(profiles.creator, profiles[targetName]);

    expect(await listItems(profiles, '/me/productions')).toMatchObject([{ status: 'active' }]);
  });
});
