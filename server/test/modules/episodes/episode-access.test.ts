import { describe, expect, it } from 'vitest';
import { createProductionWithMember } from '../../support/catalog-factories.ts';
import {
  createCreator,
  createCreatorWithEpisode,
  createEpisode,
  createSeries,
} from '../../support/factories.ts';
import { createClient } from '../../support/test-server.ts';

const EDIT_REQUESTS = {
  adding: (client, { seriesId }) => client.post(`/series/${seriesId}/episodes`).send({}),
  editing: (client, { id }) => client.patch(`/episodes/${id}`).send({ title: 'Changed' }),
  publishing: (client, { id }) => client.post(`/episodes/${id}/publish`),
  scheduling: (client, { id }) =>
    client.put(`/episodes/${id}/schedule`).send({ scheduledAt: '2100-01-01T00:00:00Z' }),
  unscheduling: (client, { id }) => client.delete(`/episodes/${id}/schedule`),
  deleting: (client, { id }) => client.delete(`/episodes/${id}`),
};

describe.each(Object.entries(EDIT_REQUESTS))('%s an episode', (_, sendRequest) => {
  it('is allowed for an active member', async () => {
    const { member, production } = await createProductionWithMember();
    const episode = await createEpisode(await createSeries(production), { status: 'ready' });

    expect((await sendRequest(member.client, episode)).ok).toBe(true);
  });

  it('in a draft answers 404 to a removed member', async () => {
    const { owner, member, production } = await createProductionWithMember();
    const episode = await createEpisode(await createSeries(production), { status: 'ready' });
    await owner.client.delete(`/productions/${production.id}/members/${member.id}`);

    expect((await sendRequest(member.client, episode)).status).toBe(404);
  });

  it('in a public series answers 403 to another creator', async () => {
    const { episode } = await createCreatorWithEpisode();
    const { client } = await createCreator();

    expect((await sendRequest(client, episode)).status).toBe(403);
  });
});

describe.each([
  { status: 'uploading' },
  { status: 'ready' },
  { visibility: 'private' },
  { moderationState: 'hidden' },
])('an episode with %j', (values) => {
  it('is visible to its creator', async () => {
    const { creator, episode } = await createCreatorWithEpisode(values);

    expect((await creator.client.get(`/episodes/${episode.id}`)).body).toMatchObject(values);
  });

  it('is a 404 for another creator', async () => {
    const { episode } = await createCreatorWithEpisode(values);
    const { client } = await createCreator();

    expect((await client.get(`/episodes/${episode.id}`)).status).toBe(404);
  });
});

it('shows a public episode with its series to a signed-out viewer', async () => {
  const { series, episode } = await createCreatorWithEpisode();

  const response = await createClient().get(`/episodes/${episode.id}`);

  expect(response.body).toMatchObject({ id: episode.id, series: { id: series.id } });
});
