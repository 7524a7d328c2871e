import { beforeEach, describe, expect, it } from 'vitest';
import { notifications } from '../../../src/db/schema/index.ts';
import { getPastDate, HOUR_MS } from '../../../src/time.ts';
import { getAllIds } from '../../support/catalog-queries.ts';
import {
  createCreator,
  createCreatorWithEpisode,
  createProduction,
  insertRow,
} from '../../support/factories.ts';
import { repeatInSequence, postTarget, updateEpisodeRow } from '../../support/viewer-actions.ts';

let recipient;

beforeEach(async () => {
  recipient = await createCreator();
});

async function createEpisodeNotification(values = {}) {
  const { creator, episode } = await createCreatorWithEpisode();
  const { id } = await insertRow(notifications, {
    userId: recipient.id,
    kind: 'new_episode',
    refId: episode.id,
    ...values,
  });
  return { id, creator, episode };
}

async function inviteRecipient() {
  const owner = await createCreator();
  const production = await createProduction(owner);
  await owner.client
    .post(`/productions/${production.id}/invites`)
    .send({ creatorId: recipient.id })
    .expect(204);
  return { owner, production };
}

async function getInbox() {
  const list = await recipient.client.get('/notifications');
  const unread = await recipient.client.get('/notifications/unread-count');
  return { items: list.body.items, unreadCount: unread.body.count };
}

it('pages through notifications, newest first', async () => {
  const expected = await repeatInSequence(23, (index) =>
    createEpisodeNotification({ createdAt: getPastDate(index * HOUR_MS) }),
  );

  expect(await getAllIds(recipient.client, '/notifications')).toEqual(expected.map(({ id }) => id));
});

it('lists an invite with its production', async () => {
  const { production } = await inviteRecipient();

  expect(await getInbox()).toMatchObject({
    items: [{ kind: 'invite', production: { id: production.id, name: production.name } }],
    unreadCount: 1,
  });
});

describe('neither lists nor counts', () => {
  it.each([{ visibility: 'private' }, { moderationState: 'hidden' }])(
    'an episode with %o',
    async (values) => {
      const { episode } = await createEpisodeNotification();

      await updateEpisodeRow(episode, values);

      expect(await getInbox()).toEqual({ items: [], unreadCount: 0 });
    },
  );

  it('an episode whose owner was blocked later', async () => {
    const { creator } = await createEpisodeNotification();

    await postTarget(recipient, '/blocks', creator);

    expect(await getInbox()).toEqual({ items: [], unreadCount: 0 });
  });

  it.each(['production', 'owner'])('an invite whose %s was blocked later', async (profileName) => {
    const profiles = await inviteRecipient();

    await postTarget(recipient, '/blocks', profiles[profileName]);

    expect(await getInbox()).toEqual({ items: [], unreadCount: 0 });
  });
});

describe('marking as read', () => {
  it('changes only the given ids', async () => {
    await createEpisodeNotification();
    const { id } = await createEpisodeNotification();

    await recipient.client.post('/notifications/read').send({ ids: [id] });

    expect(await getInbox()).toMatchObject({
      items: [{ id, read: true }, { read: false }],
      unreadCount: 1,
    });
  });

  it.each([
    [undefined, 0],
    [{}, 0],
    [{ ids: [] }, 2],
  ])('with the body %j leaves %i of 2 unread', async (body, expectedCount) => {
    await repeatInSequence(2, () => createEpisodeNotification());

    await recipient.client.post('/notifications/read').send(body).expect(204);

    expect((await getInbox()).unreadCount).toBe(expectedCount);
  });

  it("ignores the id of another user's notification", async () => {
    const { id, creator } = await createEpisodeNotification();

    await creator.client.post('/notifications/read').send({ ids: [id] });

    expect((await getInbox()).unreadCount).toBe(1);
  });
});
