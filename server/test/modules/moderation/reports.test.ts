import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { episodes, reports } from '../../../src/db/schema/index.ts';
import { createCreatorWithEpisode, createViewer } from '../../support/factories.ts';
import { reportAsNewViewers, sendReport } from '../../support/moderation.ts';
import { createClient, dependencies } from '../../support/test-server.ts';

const selectReports = () => dependencies.db.select().from(reports);
const countHiddenEpisodes = () =>
  dependencies.db.$count(episodes, eq(episodes.moderationState, 'hidden'));

it('stores the reason and the trimmed note', async () => {
  const { episode } = await createCreatorWithEpisode();
  const { client } = await createViewer();

  await sendReport(client, episode, { reason: 'copyright', note: ' My artwork ' }).expect(204);

  expect(await selectReports()).toMatchObject([{ reason: 'copyright', note: 'My artwork' }]);
});

it('identifies a signed-out reporter by an HMAC', async () => {
  const { episode } = await createCreatorWithEpisode();

  await sendReport(createClient(), episode).expect(204);

  const [report] = await selectReports();
  expect(report.reporterKey).toMatch(/^[0-9a-f]{64}$/);
});

it('does not hide an episode with two reporters', async () => {
  const { episode } = await createCreatorWithEpisode();

  await reportAsNewViewers(episode, 2);

  expect(await countHiddenEpisodes()).toBe(0);
});

it('hides an episode with three concurrent reporters', { repeats: 4 }, async () => {
  const { episode } = await createCreatorWithEpisode();

  await reportAsNewViewers(episode, 3);

  expect(await countHiddenEpisodes()).toBe(1);
});

it('counts a signed-out reporter toward the three', async () => {
  const { episode } = await createCreatorWithEpisode();
  await reportAsNewViewers(episode, 2);

  await sendReport(createClient(), episode);

  expect(await countHiddenEpisodes()).toBe(1);
});

it('hides nothing when one user reports three times', async () => {
  const { episode } = await createCreatorWithEpisode();
  const { client } = await createViewer();

  for (const reason of ['spam', 'hate', 'other']) {
    await sendReport(client, episode, { reason }).expect(204);
  }

  expect(await countHiddenEpisodes()).toBe(0);
});

it('hides nothing when one IP address reports three times', async () => {
  const { episode } = await createCreatorWithEpisode();

  for (const reason of ['spam', 'hate', 'other']) {
    await sendReport(createClient(), episode, { reason }).expect(204);
  }

  expect(await countHiddenEpisodes()).toBe(0);
});

it('answers 404 for an episode that is not public', async () => {
  const { episode } = await createCreatorWithEpisode({ visibility: 'private' });

  const response = await sendReport(createClient(), episode);

  expect(response.status).toBe(404);
});

it('rejects a note of 501 characters', async () => {
  const { episode } = await createCreatorWithEpisode();

  const response = await sendReport(createClient(), episode, { note: 'a'.repeat(501) });

  expect(response.body.fieldErrors).toHaveProperty('note');
});

it('keeps the titles and the owner after the episode is deleted', async () => {
  const { creator, series, episode } = await createCreatorWithEpisode();
  await sendReport(createClient(), episode);

  await dependencies.db.delete(episodes);

  expect(await selectReports()).toMatchObject([
    { episodeTitle: episode.title, seriesTitle: series.title, ownerName: creator.name },
  ]);
});
