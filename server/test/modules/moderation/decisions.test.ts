import { expect, it } from 'vitest';
import { moderationDecisions } from '../../../src/db/schema/index.ts';
import { createCreatorWithEpisode } from '../../support/factories.ts';
import {
  createModerator,
  hideEpisode,
  reportAsNewViewers,
  sendDecision,
  sendReport,
} from '../../support/moderation.ts';
import { createClient, dependencies } from '../../support/test-server.ts';

async function createModerationCase() {
  const { creator, series, episode } = await createCreatorWithEpisode();
  const reporters = await hideEpisode(episode);
  return { creator, series, episode, reporters, moderator: await createModerator() };
}

const getEpisode = (client, episode) => client.get(`/episodes/${episode.id}`);

it('stores a decision with its moderator and time', async () => {
  const { episode, moderator } = await createModerationCase();

  await sendDecision(moderator, episode, 'remove').expect(204);

  expect(await dependencies.db.select().from(moderationDecisions)).toMatchObject([
    {
      episodeId: episode.id,
      moderatorId: moderator.id,
      action: 'remove',
      createdAt: expect.any(Date),
    },
  ]);
});

it('makes a restored episode public and counts it again', async () => {
  const { episode, moderator } = await createModerationCase();

  await sendDecision(moderator, episode, 'restore');

  const response = await getEpisode(createClient(), episode);
  expect(response.body).toMatchObject({ id: episode.id, series: { episodeCount: 1 } });
});

it('keeps a restored episode private if its creator made it private', async () => {
  const { creator, episode, moderator } = await createModerationCase();
  await creator.client.patch(`/episodes/${episode.id}`).send({ visibility: 'private' });

  await sendDecision(moderator, episode, 'restore').expect(204);

  expect((await getEpisode(createClient(), episode)).status).toBe(404);
});

it('removes an episode that has only one report', async () => {
  const { episode } = await createCreatorWithEpisode();
  await reportAsNewViewers(episode, 1);

  await sendDecision(await createModerator(), episode, 'remove');

  expect((await getEpisode(createClient(), episode)).status).toBe(404);
});

it('shows a removal to the editors in Studio', async () => {
  const { creator, series, episode, moderator } = await createModerationCase();

  await sendDecision(moderator, episode, 'remove');

  const response = await creator.client.get(`/studio/series/${series.id}/episodes`);
  expect(response.body.items).toMatchObject([{ moderationState: 'removed' }]);
});

it('does not count earlier reporters after a restore', async () => {
  const { episode, reporters, moderator } = await createModerationCase();
  await sendDecision(moderator, episode, 'restore');

  for (const { client } of reporters) await sendReport(client, episode).expect(204);
  await reportAsNewViewers(episode, 2);

  expect((await getEpisode(createClient(), episode)).status).toBe(200);
});

it('hides a restored episode again with three new reporters', async () => {
  const { episode, moderator } = await createModerationCase();
  await sendDecision(moderator, episode, 'restore');

  await reportAsNewViewers(episode, 3);

  expect((await getEpisode(createClient(), episode)).status).toBe(404);
});

it('accepts only one of two concurrent decisions', async () => {
  const { episode, moderator } = await createModerationCase();

  const responses = await Promise.all(
    ['restore', 'remove'].map((action) => sendDecision(moderator, episode, action)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 404]);
  expect(await dependencies.db.$count(moderationDecisions)).toBe(1);
});
