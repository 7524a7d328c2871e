import { expect, it } from 'vitest';
import { subtitles } from '../../../src/db/schema/index.ts';
import { MAX_LANGUAGE_COUNT } from '../../../src/modules/subtitles/subtitle-tracks.ts';
import { createCreator, createCreatorWithEpisode, insertRow } from '../../support/factories.ts';
import { createClient } from '../../support/test-server.ts';

function getTrackPath({ episode }, language = 'en') {
  return `/episodes/${episode.id}/subtitles/${language}`;
}

function putTrack(target, { language = 'en', text = 'Hello' } = {}) {
  return target.creator.client
    .put(getTrackPath(target, language))
    .type('application/octet-stream')
    .send(Buffer.from(`1\n00:00:01,000 --> 00:00:02,000\n${text}\n`));
}

it("serves a public episode's cues without a token", async () => {
  const target = await createCreatorWithEpisode();
  await putTrack(target).expect(200, { language: 'en', cueCount: 1 });

  const { body } = await createClient().get(getTrackPath(target));

  expect(body).toEqual({ language: 'en', cues: [{ startSec: 1, endSec: 2, text: 'Hello' }] });
});

it("serves a private episode's cues to its editors only", async () => {
  const target = await createCreatorWithEpisode({ visibility: 'private' });

  await putTrack(target).expect(200);

  expect((await target.creator.client.get(getTrackPath(target))).status).toBe(200);
  expect((await createClient().get(getTrackPath(target))).status).toBe(404);
});

it('replaces the track of the same language', async () => {
  const target = await createCreatorWithEpisode();
  await putTrack(target).expect(200);

  await putTrack(target, { text: 'Goodbye' });

  const { body } = await createClient().get(getTrackPath(target));
  expect(body.cues).toMatchObject([{ text: 'Goodbye' }]);
});

it('removes the track of one language', async () => {
  const target = await createCreatorWithEpisode();
  await putTrack(target, { language: 'en' }).expect(200);
  await putTrack(target, { language: 'ja' }).expect(200);

  await target.creator.client.delete(getTrackPath(target, 'en'));

  const { body } = await createClient().get(`/episodes/${target.episode.id}`);
  expect(body.subtitleLanguages).toEqual(['ja']);
});

it.each(['put', 'delete'])('refuses %s by another creator', async (method) => {
  const target = await createCreatorWithEpisode();
  const { client } = await createCreator();

  const response = await client[method](getTrackPath(target));

  expect(response.status).toBe(403);
});

it('normalizes the case of the language tag', async () => {
  const { body } = await putTrack(await createCreatorWithEpisode(), { language: 'PT-br' });

  expect(body.language).toBe('pt-BR');
});

it('rejects a language that is not a tag', async () => {
  const { body } = await putTrack(await createCreatorWithEpisode(), { language: 'Japanese' });

  expect(body.fieldErrors).toHaveProperty('language');
});

it('rejects an unknown encoding', async () => {
  const { body } = await putTrack(await createCreatorWithEpisode()).query({ encoding: 'utf-9' });

  expect(body.fieldErrors).toHaveProperty('encoding');
});

it('rejects a file over 1 MB', async () => {
  const response = await putTrack(await createCreatorWithEpisode(), { text: 'a'.repeat(2 ** 20) });

  expect(response.status).toBe(413);
});

it('limits the number of languages', async () => {
  const target = await createCreatorWithEpisode();
  for (let index = 0; index < MAX_LANGUAGE_COUNT; index++) {
    await insertRow(subtitles, { episodeId: target.episode.id, language: `x-${index}`, cues: [] });
  }

  const response = await putTrack(target);

  expect(response.status).toBe(400);
});
