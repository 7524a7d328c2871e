import { beforeEach, describe, expect, it } from 'vitest';
import { follows } from '../../../src/db/schema/index.ts';
import { DAY_MS, getPastDate } from '../../../src/time.ts';
import {
  addMember,
  createCreator,
  createCreatorWithEpisode,
  createEpisode,
  createProduction,
  createSeries,
  createViewer,
  insertRow,
} from '../../support/factories.ts';
import {
  repeatInSequence,
  getTarget,
  postTarget,
  postWatchEvent,
  updateEpisodeRow,
} from '../../support/viewer-actions.ts';

let creator;
let series;
let episode;

const getPastDay = (ageDays) => getPastDate(ageDays * DAY_MS);
const formatDate = (date) => date.toISOString().slice(0, 10);

beforeEach(async () => {
  ({ creator, series, episode } = await createCreatorWithEpisode({ publishedAt: getPastDay(40) }));
});

function getSeriesAnalytics(user, { id }, query = {}) {
  return user.client.get(`/studio/series/${id}/analytics`).query(query);
}

describe('a known history', () => {
  let secondEpisode;

  // Episode 1 has 5 views by 4 viewers in the period, 3 of them completed. Episode 2 has 3 views,
  // 1 completed. Aoi and Ben continued to episode 2, Chie saw it first, and Dai skipped it.
  beforeEach(async () => {
    secondEpisode = await createEpisode(series, { publishedAt: getPastDay(5) });
    const [aoi, ben, chie, dai] = await repeatInSequence(4, () => createViewer());
    const events = [
      [dai, episode, 60, 28],
      [aoi, episode, 60, 27],
      [aoi, episode, 60, 2],
      [ben, episode, 54, 2],
      [chie, secondEpisode, 10, 2],
      [chie, episode, 10, 1],
      [dai, episode, 3, 1],
      [dai, secondEpisode, 2, 0],
      [aoi, secondEpisode, 60, 0],
      [ben, secondEpisode, 30, 0],
    ];
    for (const [viewer, watched, watchedSec, ageDays] of events) {
      await postWatchEvent(viewer, watched, watchedSec, { at: getPastDay(ageDays) });
    }
    await postWatchEvent(aoi, (await createCreatorWithEpisode()).episode, 60);
    await postTarget(aoi, '/likes', episode);
    await postTarget(aoi, '/follows', series);
    await postTarget(aoi, '/follows', creator);
    await postTarget(ben, '/follows', creator);
    await insertRow(follows, { userId: dai.id, ...getTarget(series), createdAt: getPastDay(28) });
  });

  it('gives the totals of the studio', async () => {
    const { body } = await creator.client.get('/studio/analytics');

    expect(body).toMatchObject({ viewCount: 8, completionRate: 4 / 8, newFollowerCount: 2 });
  });

  it('gives the totals of the series', async () => {
    const { body } = await getSeriesAnalytics(creator, series);

    expect(body).toMatchObject({ viewCount: 8, completionRate: 4 / 8, newFollowerCount: 1 });
  });

  it('gives the views of 28 days, ending today', async () => {
    const { body } = await creator.client.get('/studio/analytics');

    expect(body.days.map((day) => day.viewCount)).toEqual([1, ...Array(24).fill(0), 3, 2, 2]);
  });

  it('marks the day of a release', async () => {
    const { body } = await creator.client.get('/studio/analytics');

    expect(body.days.filter((day) => day.hasRelease)).toMatchObject([
      { date: formatDate(secondEpisode.publishedAt) },
    ]);
  });

  it('gives the figures of each episode', async () => {
    const { body } = await getSeriesAnalytics(creator, series);

    expect(body.episodes).toMatchObject([
      { number: 1, viewCount: 5, completionRate: 3 / 5, likeCount: 1, continuationRate: 2 / 4 },
      { number: 2, viewCount: 3, completionRate: 1 / 3, likeCount: 0, continuationRate: null },
    ]);
  });

  it('excludes an episode that is not public', async () => {
    await updateEpisodeRow(secondEpisode, { visibility: 'private' });

    const { body } = await getSeriesAnalytics(creator, series);

    expect(body).toMatchObject({ viewCount: 5, episodes: [{ number: 1, continuationRate: null }] });
  });
});

it('has null rates without views', async () => {
  await createEpisode(series);

  const { body } = await getSeriesAnalytics(creator, series);

  expect(body).toMatchObject({ viewCount: 0, completionRate: null });
  expect(body.episodes[0]).toMatchObject({
    viewCount: 0,
    completionRate: null,
    continuationRate: null,
  });
});

describe('timeZone', () => {
  it.each([
    ['UTC', 3],
    ['Asia/Tokyo', 2],
    ['Etc/GMT-9', 2],
    ['America/Port-au-Prince', 3],
  ])(
    '%s puts a view at 16:00 UTC 3 days ago on the date of %i days ago',
    async (timeZone, expectedAgeDays) => {
      await postWatchEvent(creator, episode, 10, { at: `${formatDate(getPastDay(3))}T16:00:00Z` });

      const { body } = await getSeriesAnalytics(creator, series, { timeZone });

      expect(body.days.find((day) => day.viewCount === 1).date).toBe(
        formatDate(getPastDay(expectedAgeDays)),
      );
    },
  );

  it.each(['Mars/Olympus', 'UTC+9', '', 'Asia', '/', '-', "UTC'; --"])(
    '"%s" is rejected with 400',
    async (timeZone) => {
      const response = await getSeriesAnalytics(creator, series, { timeZone });

      expect(response.status).toBe(400);
      expect(response.body.fieldErrors).toHaveProperty('timeZone');
    },
  );
});

describe('access', () => {
  it('answers 403 to a creator who is not an editor', async () => {
    expect((await getSeriesAnalytics(await createCreator(), series)).status).toBe(403);
  });

  it("answers 404 for another creator's draft", async () => {
    const draft = await createSeries(creator);

    expect((await getSeriesAnalytics(await createCreator(), draft)).status).toBe(404);
  });

  it.each([
    ['active', 1],
    ['invited', 0],
  ])("shows an %s member %i of a production's 1 view", async (status, expectedCount) => {
    const production = await createProduction(await createCreator());
    await addMember(production, creator, { status });
    await postWatchEvent(
      await createViewer(),
      await createEpisode(await createSeries(production)),
      10,
    );

    const { body } = await creator.client.get('/studio/analytics');

    expect(body.viewCount).toBe(expectedCount);
  });
});
