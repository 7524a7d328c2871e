import { beforeEach, expect, it } from 'vitest';
import { episodes } from '../../../src/db/schema/index.ts';
import { createCreator, createEpisode, createSeries } from '../../support/factories.ts';
import { raceWrites } from '../../support/race-writes.ts';

let creator;
let series;

beforeEach(async () => {
  creator = await createCreator();
  series = await createSeries(creator);
});

const postEpisode = (values = {}) =>
  creator.client.post(`/series/${series.id}/episodes`).send(values);
const patchEpisode = (episode, changes) =>
  creator.client.patch(`/episodes/${episode.id}`).send(changes);

it('creates an uploading episode with default values', async () => {
  const response = await postEpisode();

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    number: 1,
    title: 'Episode 1',
    visibility: 'public',
    status: 'uploading',
  });
});

it('stores the given number, title and visibility', async () => {
  const values = { number: 12, title: 'Last Stop', visibility: 'private' };

  expect((await postEpisode(values)).body).toMatchObject(values);
});

it('defaults the number to the highest plus 1', async () => {
  await createEpisode(series, { number: 7 });

  expect((await postEpisode()).body.number).toBe(8);
});

it('gives concurrent creations distinct numbers', async () => {
  const responses = await raceWrites([episodes], () => [postEpisode(), postEpisode()]);

  expect(responses.map(({ body }) => body.number).sort()).toEqual([1, 2]);
});

it('rejects a duplicate number', async () => {
  await createEpisode(series, { number: 1 });

  expect((await postEpisode({ number: 1 })).body.code).toBe('episode_number_taken');
});

it('has no default number after 9999', async () => {
  await createEpisode(series, { number: 9999 });

  expect((await postEpisode()).body.code).toBe('episode_number_taken');
});

it.each([
  { number: 0 },
  { number: 10000 },
  { number: 1.5 },
  { title: ' ' },
  { title: 'a'.repeat(61) },
  { visibility: 'unlisted' },
])('rejects %j', async (values) => {
  const response = await postEpisode(values);

  expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(values));
});

it('changes only the fields that are sent', async () => {
  const episode = await createEpisode(series, { title: 'Last Stop', visibility: 'private' });

  const response = await patchEpisode(episode, { number: 5 });

  expect(response.body).toMatchObject({ number: 5, title: 'Last Stop', visibility: 'private' });
});

it('accepts an edit with no fields', async () => {
  expect((await patchEpisode(await createEpisode(series), {})).status).toBe(200);
});

it('rejects renumbering to a number in use', async () => {
  await createEpisode(series, { number: 1 });
  const episode = await createEpisode(series, { number: 2 });

  const response = await patchEpisode(episode, { number: 1 });

  expect(response.body.code).toBe('episode_number_taken');
});

it("updates the series' fallback cover after renumbering", async () => {
  const firstEpisode = await createEpisode(series);
  const secondEpisode = await createEpisode(series);

  const response = await patchEpisode(firstEpisode, { number: 3 });

  expect(response.body.series.cover.url).toContain(secondEpisode.poster.key);
});
