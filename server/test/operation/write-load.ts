import { likes, watchEvents } from '../../src/db/schema/index.ts';
import { TAG_WEIGHT_DELTAS } from '../../src/modules/recommendations/tag-weights.ts';
import { createCreator, createEpisode, createSeries, createViewer } from '../support/factories.ts';
import { createClient, dependencies } from '../support/test-server.ts';
import { postTarget, postWatchEvent } from '../support/viewer-actions.ts';

const VIEWER_COUNT = 8;
const EPISODE_COUNT = 12;
/** About a third of the load. */
const WRITE_COUNT_BEFORE_FAULT = 64;

async function createEpisodes(series, status) {
  const episodes = [];
  while (episodes.length < EPISODE_COUNT) episodes.push(await createEpisode(series, { status }));
  return episodes;
}

/**
 * Followers like and watch the episodes of a series while its creator publishes more, through `apis`
 * in rotation. `injectFault` runs partway. Returns the keys of the acknowledged writes.
 */
export async function runWriteLoad(apis, injectFault) {
  const creator = await createCreator();
  const series = await createSeries(creator, { tags: ['fantasy'] });
  const publicEpisodes = await createEpisodes(series, 'published');
  const readyEpisodes = await createEpisodes(series, 'ready');
  const viewers = await Promise.all(Array.from({ length: VIEWER_COUNT }, () => createViewer()));
  for (const viewer of viewers) await postTarget(viewer, '/follows', series).expect(200);

  const acknowledgedKeys = [];
  let requestCount = 0;
  const selectClient = ({ token }) => createClient(token, apis[requestCount++ % apis.length].url);

  async function recordWrite(key, request) {
    const response = await request.catch(() => undefined);
    if (!response?.ok) return;
    acknowledgedKeys.push(key);
    if (acknowledgedKeys.length === WRITE_COUNT_BEFORE_FAULT) await injectFault();
  }

  async function likeAndWatchEpisodes(viewer) {
    for (const episode of publicEpisodes) {
      const sender = { client: selectClient(viewer) };
      await recordWrite(`like ${viewer.id} ${episode.id}`, postTarget(sender, '/likes', episode));
      await recordWrite(`watch ${viewer.id} ${episode.id}`, postWatchEvent(sender, episode, 60));
    }
  }

  async function publishEpisodes() {
    for (const { id } of readyEpisodes) {
      await recordWrite(`publish ${id}`, selectClient(creator).post(`/episodes/${id}/publish`));
    }
  }

  await Promise.all([...viewers.map(likeAndWatchEpisodes), publishEpisodes()]);
  if (acknowledgedKeys.length <= WRITE_COUNT_BEFORE_FAULT) {
    throw new Error(`No write succeeded after the fault, and ${acknowledgedKeys.length} before it`);
  }
  return acknowledgedKeys;
}

async function selectRows(query) {
  const { rows } = await dependencies.db.execute(query);
  return rows;
}

export async function findLostWrites(acknowledgedKeys) {
  const likeRows = await dependencies.db.select().from(likes);
  const eventRows = await dependencies.db.select().from(watchEvents);
  const episodeRows = await selectRows('select id from episodes where is_public');
  const storedKeys = [
    ...likeRows.map(({ userId, targetId }) => `like ${userId} ${targetId}`),
    ...eventRows.map(({ userId, episodeId }) => `watch ${userId} ${episodeId}`),
    ...episodeRows.map(({ id }) => `publish ${id}`),
  ];
  return acknowledgedKeys.filter((key) => !storedKeys.includes(key));
}

/** The rows whose counts or tag weights differ from the rows that they summarize. */
export function findWrongCounts() {
  return selectRows(`
    select 'episodes' as table_name, id from episodes
    where like_count <> (select count(*) from likes where target_id = episodes.id)
    union all
    select 'series', id from series
    where like_count <> (select count(*) from likes)
      or episode_count <> (select count(*) from episodes where is_public)
    union all
    select 'preferences', user_id from preferences
    where (tag_weights -> 'fantasy')::numeric <> ${TAG_WEIGHT_DELTAS.follow}
      + ${TAG_WEIGHT_DELTAS.like} * (select count(*) from likes where user_id = preferences.user_id)
      + ${TAG_WEIGHT_DELTAS.completed} * (
        select count(*) from watch_events where user_id = preferences.user_id)`);
}

export function findMissingNotifications() {
  return selectRows(`
    select user_id, episodes.id from follows, episodes where is_public and number > ${EPISODE_COUNT}
    except select user_id, ref_id from notifications`);
}
