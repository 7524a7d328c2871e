import { beforeEach, expect, it } from 'vitest';
import { watchHistory } from '../../../src/db/schema/index.ts';
import { getPastDate, HOUR_MS } from '../../../src/time.ts';
import { getBody } from '../../support/catalog-queries.ts';
import {
  createCreator,
  createEpisode,
  createSeries,
  createViewer,
  insertRow,
} from '../../support/factories.ts';
import { createClient } from '../../support/test-server.ts';

let viewer;
let series;
let firstEpisode;
let privateEpisode;
let lastEpisode;

beforeEach(async () => {
  viewer = await createViewer();
  series = await createSeries(await createCreator(), { synopsis: 'A sleeper train.' });
  firstEpisode = await createEpisode(series);
  privateEpisode = await createEpisode(series, { visibility: 'private' });
  lastEpisode = await createEpisode(series);
});

function insertHistory(episode, values) {
  return insertRow(watchHistory, {
    userId: viewer.id,
    episodeId: episode.id,
    seriesId: series.id,
    positionSec: 10,
    ...values,
  });
}

async function getResumeEpisode() {
  return (await getBody(viewer.client, `/series/${series.id}`)).resumeEpisode;
}

it('shows a public series read-only to a signed-out viewer', async () => {
  expect(await getBody(createClient(), `/series/${series.id}`)).toMatchObject({
    synopsis: 'A sleeper train.',
    canEdit: false,
    isOwner: false,
  });
});

it('starts a new viewer at the first episode', async () => {
  expect(await getResumeEpisode()).toEqual({ id: firstEpisode.id, number: 1, isStarted: false });
});

it('resumes the last watched episode when it is unfinished', async () => {
  await insertHistory(lastEpisode, { isCompleted: false, watchedAt: getPastDate(HOUR_MS) });
  await insertHistory(firstEpisode, { isCompleted: false });

  expect(await getResumeEpisode()).toMatchObject({ id: firstEpisode.id, isStarted: true });
});

it('continues with the next public episode after a completed one', async () => {
  await insertHistory(firstEpisode, { isCompleted: true });

  expect(await getResumeEpisode()).toMatchObject({ id: lastEpisode.id, isStarted: true });
});

it('skips an unfinished episode that has become private', async () => {
  await insertHistory(privateEpisode, { isCompleted: false });

  expect(await getResumeEpisode()).toMatchObject({ id: lastEpisode.id, isStarted: true });
});

it('returns to the first episode after the last one is completed', async () => {
  await insertHistory(lastEpisode, { isCompleted: true });

  expect(await getResumeEpisode()).toMatchObject({ id: firstEpisode.id, isStarted: false });
});
