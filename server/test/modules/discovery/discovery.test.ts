import { describe, expect, it } from 'vitest';
import { getPastDate, HOUR_MS } from '../../../src/time.ts';
import { getAllIds, getIds } from '../../support/catalog-queries.ts';
import { createCreatorWithEpisode, createEpisode, createViewer } from '../../support/factories.ts';
import { createClient } from '../../support/test-server.ts';
import {
  repeatInSequence,
  postTarget,
  postWatchEvent,
  updateEpisodeRow,
} from '../../support/viewer-actions.ts';

const EMPTY_DISCOVERY = { tags: [], trending: [], newReleases: [], continueWatching: null };

async function getDiscovery(client = createClient()) {
  return (await client.get('/discovery').expect(200)).body;
}

async function publishSeries({ recentLikeCount = 0, ageHours = 0, tags = [] } = {}) {
  const episodeValues = {
    likeCount: 100,
    recentLikeCount,
    publishedAt: getPastDate(ageHours * HOUR_MS),
  };
  return (await createCreatorWithEpisode(episodeValues, { tags })).series;
}

it('orders trending series by the sum of recent likes, and omits those with none', async () => {
  const second = await publishSeries({ recentLikeCount: 3 });
  const first = await publishSeries({ recentLikeCount: 2 });
  await createEpisode(first, { likeCount: 2, recentLikeCount: 2 });
  await publishSeries({ recentLikeCount: 0 });

  const { trending } = await getDiscovery();

  expect(getIds(trending)).toEqual([first.id, second.id]);
});

it('orders new releases by their latest episode', async () => {
  const first = await publishSeries({ ageHours: 9 });
  const second = await publishSeries({ ageHours: 2 });
  await createEpisode(first);

  const { newReleases } = await getDiscovery();

  expect(getIds(newReleases)).toEqual([first.id, second.id]);
});

it('orders tags by frequency', async () => {
  await publishSeries({ tags: ['mecha'] });
  await publishSeries({ tags: ['comedy', 'mecha'], recentLikeCount: 1 });

  expect((await getDiscovery()).tags).toEqual(['mecha', 'comedy']);
});

it.each(['/discovery/series?list=trending', '/discovery/series?list=new', '/discovery/tags/mecha'])(
  'pages through %s',
  async (path) => {
    const expectedSeries = await repeatInSequence(23, (index) =>
      publishSeries({ recentLikeCount: 50 - index, ageHours: index, tags: ['mecha'] }),
    );

    expect(await getAllIds(createClient(), path)).toEqual(getIds(expectedSeries));
  },
);

it('lists only the series of a tag, in any letter width or case', async () => {
  const series = await publishSeries({ tags: ['sci/fi'] });
  await publishSeries({ tags: ['comedy'] });

  const ids = await getAllIds(createClient(), `/discovery/tags/${encodeURIComponent('ＳＣＩ/Fi')}`);

  expect(ids).toEqual([series.id]);
});

describe('visibility', () => {
  async function createWatchedTrendingSeries() {
    const viewer = await createViewer();
    const { creator, episode } = await createCreatorWithEpisode({}, { tags: ['mecha'] });
    await postTarget(viewer, '/likes', episode);
    await postWatchEvent(viewer, episode, 10);
    return { viewer, creator, episode };
  }

  it.each([{ visibility: 'private' }, { moderationState: 'hidden' }])(
    'omits work with %o',
    async (values) => {
      const { viewer, episode } = await createWatchedTrendingSeries();

      await updateEpisodeRow(episode, values);

      expect(await getDiscovery(viewer.client)).toEqual(EMPTY_DISCOVERY);
    },
  );

  it('omits the work of a blocked owner', async () => {
    const { viewer, creator } = await createWatchedTrendingSeries();

    await postTarget(viewer, '/blocks', creator);

    expect(await getDiscovery(viewer.client)).toEqual(EMPTY_DISCOVERY);
  });
});

describe('continueWatching', () => {
  it('is the unfinished episode, with its position', async () => {
    const viewer = await createViewer();
    const { episode } = await createCreatorWithEpisode();
    await postWatchEvent(viewer, episode, 20);

    const { continueWatching } = await getDiscovery(viewer.client);

    expect(continueWatching).toMatchObject({ id: episode.id, progress: { positionSec: 20 } });
  });

  it('is the next public episode after a completed one', async () => {
    const viewer = await createViewer();
    const { series, episode } = await createCreatorWithEpisode();
    await createEpisode(series, { visibility: 'private' });
    const thirdEpisode = await createEpisode(series);
    await postWatchEvent(viewer, episode, 60);

    const { continueWatching } = await getDiscovery(viewer.client);

    expect(continueWatching.id).toBe(thirdEpisode.id);
  });

  it('skips a series whose last episode was completed', async () => {
    const viewer = await createViewer();
    const unfinished = await createCreatorWithEpisode();
    const finished = await createCreatorWithEpisode();
    await postWatchEvent(viewer, unfinished.episode, 20);
    await postWatchEvent(viewer, finished.episode, 20);
    await postWatchEvent(viewer, await createEpisode(finished.series), 60);

    const { continueWatching } = await getDiscovery(viewer.client);

    expect(continueWatching.id).toBe(unfinished.episode.id);
  });
});
