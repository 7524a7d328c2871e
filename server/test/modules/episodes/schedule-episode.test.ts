import { describe, expect, it, onTestFinished } from 'vitest';
import { episodes } from '../../../src/db/schema/index.ts';
import { createJobQueue } from '../../../src/adapters/job-queue.ts';
import { publishDueEpisodesJob } from '../../../src/modules/episodes/jobs.ts';
import { DAY_MS, getPastDate, SECOND_MS } from '../../../src/time.ts';
import { getBody } from '../../support/catalog-queries.ts';
import { createCreatorWithEpisode } from '../../support/factories.ts';
import { raceWrites } from '../../support/race-writes.ts';
import { dependencies } from '../../support/test-server.ts';
import { listNotifiedEpisodeIds } from './notification-jobs.ts';

const FUTURE_TIME = '2100-01-01T00:00:00.000Z';

const scheduleEpisode = (creator, episode, scheduledAt) =>
  creator.client.put(`/episodes/${episode.id}/schedule`).send({ scheduledAt });
const getEpisode = (creator, episode) => getBody(creator.client, `/episodes/${episode.id}`);
const createReadyEpisode = (values = {}) =>
  createCreatorWithEpisode({ status: 'ready', ...values });
const createOverdueEpisode = () => createReadyEpisode({ scheduledAt: getPastDate(DAY_MS) });
const publishDueEpisodes = () => publishDueEpisodesJob.run(dependencies, {});

describe('scheduling', () => {
  it("accepts a time with the creator's UTC offset", async () => {
    const { creator, episode } = await createReadyEpisode();

    const response = await scheduleEpisode(creator, episode, '2100-01-01T09:00:00+09:00');

    expect(response.body).toMatchObject({ status: 'ready', scheduledAt: FUTURE_TIME });
  });

  it('accepts the last time of the year 9999', async () => {
    const { creator, episode } = await createReadyEpisode();

    const response = await scheduleEpisode(creator, episode, '9999-12-31T23:59:59Z');

    expect(response.status).toBe(200);
  });

  it.each([
    ['2020-01-01T00:00:00Z', 'schedule_in_past'],
    ['2100-01-01T00:00:00', 'validation_failed'],
    ['9999-12-31T23:59:59-09:00', 'validation_failed'],
  ])('rejects %s with %s', async (scheduledAt, expectedCode) => {
    const { creator, episode } = await createReadyEpisode();

    const response = await scheduleEpisode(creator, episode, scheduledAt);

    expect(response.body.code).toBe(expectedCode);
  });

  it.each(['uploading', 'processing', 'failed', 'published'])(
    'is refused for the status %s',
    async (status) => {
      const { creator, episode } = await createCreatorWithEpisode({ status });

      const response = await scheduleEpisode(creator, episode, FUTURE_TIME);

      expect(response.body.code).toBe('episode_status_conflict');
    },
  );

  it('ends when the episode is published early', async () => {
    const { creator, episode } = await createReadyEpisode({ scheduledAt: new Date(FUTURE_TIME) });

    const response = await creator.client.post(`/episodes/${episode.id}/publish`);

    expect(response.body).toMatchObject({ status: 'published', scheduledAt: null });
  });
});

describe('a scheduled release', () => {
  it('is made by a running worker, not before its time', async () => {
    const jobQueue = createJobQueue(dependencies.db, dependencies.logger);
    // Without the cron schedule, only the delayed job can release the episode.
    await jobQueue.startWorkers(dependencies, [{ ...publishDueEpisodesJob, schedule: undefined }]);
    onTestFinished(() => jobQueue.stop());
    const { creator, episode } = await createReadyEpisode();
    const scheduledAt = new Date(Date.now() + 3 * SECOND_MS);

    await scheduleEpisode(creator, episode, scheduledAt).expect(200);

    await expect.poll(listNotifiedEpisodeIds, { timeout: 30 * SECOND_MS }).toEqual([episode.id]);
    const { publishedAt } = await getEpisode(creator, episode);
    expect(Date.parse(publishedAt)).toBeGreaterThanOrEqual(scheduledAt.getTime());
  });

  it('is dated at its release after downtime', async () => {
    const { creator, episode } = await createOverdueEpisode();
    const restartTimeMs = Date.now();

    await publishDueEpisodes();

    const { publishedAt } = await getEpisode(creator, episode);
    expect(Date.parse(publishedAt)).toBeGreaterThanOrEqual(restartTimeMs);
  });

  it('happens once when two workers and Publish run concurrently', async () => {
    const { creator, episode } = await createOverdueEpisode();

    await raceWrites([episodes], () => [
      publishDueEpisodes(),
      publishDueEpisodes(),
      creator.client.post(`/episodes/${episode.id}/publish`).expect(200),
    ]);

    expect(await listNotifiedEpisodeIds()).toEqual([episode.id]);
  });

  it('does not happen after it is canceled', async () => {
    const { creator, episode } = await createOverdueEpisode();
    await creator.client.delete(`/episodes/${episode.id}/schedule`);

    await publishDueEpisodes();

    expect(await getEpisode(creator, episode)).toMatchObject({
      status: 'ready',
      scheduledAt: null,
    });
  });

  it('does not happen at the earlier time after it is postponed', async () => {
    const { creator, episode } = await createOverdueEpisode();
    await scheduleEpisode(creator, episode, FUTURE_TIME);

    await publishDueEpisodes();

    expect(await getEpisode(creator, episode)).toMatchObject({
      status: 'ready',
      scheduledAt: FUTURE_TIME,
    });
  });
});
