import { eq } from 'drizzle-orm';
import { episodes, preferences } from '../../src/db/schema/index.ts';
import { refreshSeriesTotals } from '../../src/modules/series/refresh-series-totals.ts';
import { dependencies } from './test-server.ts';

/** `row` is an episode, series, creator or production from a factory. */
export function getTarget(row) {
  return { targetType: row.type ?? (row.seriesId ? 'episode' : 'series'), targetId: row.id };
}

/** `path` is /likes, /favorites, /follows or /blocks. */
export function postTarget(viewer, path, row) {
  return viewer.client.post(path).send(getTarget(row));
}

export function deleteTarget(viewer, path, row) {
  return viewer.client.delete(path).query(getTarget(row));
}

export function postWatchEvent(viewer, episode, watchedSec, values = {}) {
  return viewer.client.post('/watch-events').send({ episodeId: episode.id, watchedSec, ...values });
}

export async function getTagWeights(viewer) {
  const [row] = await dependencies.db
    .select()
    .from(preferences)
    .where(eq(preferences.userId, viewer.id));
  return row?.tagWeights ?? {};
}

export async function reloadRow(table, { id }) {
  const [row] = await dependencies.db
    .select()
    .from(table)
    .where(eq(table.id ?? table.userId, id));
  return row;
}

export async function updateEpisodeRow(episode, values) {
  await dependencies.db.update(episodes).set(values).where(eq(episodes.id, episode.id));
  await refreshSeriesTotals(dependencies.db, episode.seriesId);
}

/** Awaits `runStep(index)` `count` times, and returns the results. */
export async function repeatInSequence(count, runStep) {
  const results = new Array(count);
  for (let index = 0; index < count; index++) results[index] = await runStep(index);
  return results;
}
