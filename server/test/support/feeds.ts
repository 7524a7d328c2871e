import { randomUUID } from 'node:crypto';
import { blocks, follows, preferences, watchEvents } from '../../src/db/schema/index.ts';
import { DAY_MS, getPastDate } from '../../src/time.ts';
import { insertReaction } from './catalog-factories.ts';
import { getIds } from './catalog-queries.ts';
import {
  createCreator,
  createEpisode,
  createSeries,
  createViewer,
  insertRow,
} from './factories.ts';

export const getDateDaysAgo = (dayCount) => getPastDate(dayCount * DAY_MS);

export async function createViewerWithWeights(tagWeights = { action: 1 }) {
  const viewer = await createViewer();
  await insertRow(preferences, { userId: viewer.id, tagWeights });
  return viewer;
}

/** `target` is a creator, a production or a series. */
export function insertFollow(viewer, target) {
  return insertReaction(follows, viewer, target.type ?? 'series', target);
}

export function insertBlock(viewer, target) {
  return insertReaction(blocks, viewer, target.type, target);
}

/** A completed watch by default. */
export function insertWatchEvent(viewer, episode, values = {}) {
  return insertRow(watchEvents, {
    id: randomUUID(),
    userId: viewer.id,
    episodeId: episode.id,
    watchedSec: 60,
    viewed: true,
    completed: true,
    ...values,
  });
}

/** Returns the episodes from the most liked and newest to the least liked and oldest. */
export async function createCatalog({ seriesCount, episodesPerSeries = 1 }) {
  const creator = await createCreator();
  const episodes = [];
  for (let seriesIndex = 0; seriesIndex < seriesCount; seriesIndex++) {
    const series = await createSeries(creator);
    for (let episodeIndex = 0; episodeIndex < episodesPerSeries; episodeIndex++) {
      const likeCount = seriesCount * episodesPerSeries - episodes.length;
      const publishedAt = getDateDaysAgo(episodes.length);
      episodes.push(
        await createEpisode(series, { likeCount, recentLikeCount: likeCount, publishedAt }),
      );
    }
  }
  return { creator, episodes };
}

export async function getFeedPage(client, query = {}) {
  const response = await client.get('/feed').query(query).expect(200);
  return response.body;
}

export async function getFeedIds(client, query = {}) {
  return getIds((await getFeedPage(client, query)).items);
}

/** Pages to the end of the feed, and calls `handlePage` with the items of each page. */
export async function getAllFeedPages(client, query = {}, handlePage = async () => {}) {
  const { items, nextCursor } = await getFeedPage(client, query);
  await handlePage(items);
  if (!nextCursor) return [items];
  return [items, ...(await getAllFeedPages(client, { ...query, cursor: nextCursor }, handlePage))];
}
