import type { Dependencies } from '../../../src/dependencies.ts';
import { reportEpisode } from '../../../src/modules/moderation/report-episode.ts';
import {
  listNotifications,
  markNotificationsRead,
} from '../../../src/modules/notifications/inbox.ts';
import { addReaction } from '../../../src/modules/reactions/change-reaction.ts';
import { recordWatchEvent } from '../../../src/modules/watch-events/record-watch-event.ts';
import { DAY_MS, getPastDate } from '../../../src/time.ts';
import { simulateWatch } from '../audience/simulate-watch.ts';
import {
  demoViewers,
  getAudienceEmail,
  testViewers,
  type DemoViewer,
} from '../audience/viewers.ts';
import { getUserId } from './seed-accounts.ts';
import type { SeededEpisode } from './seed-episode-media.ts';

const UNREAD_NOTIFICATION_COUNT = 3;

/** Viewers react to the series and its owner after episode 1. */
function listPossibleReactions({ id, number, series }: SeededEpisode) {
  const episodeLike = {
    kind: 'like',
    targetType: 'episode',
    targetId: id,
    minEnthusiasm: 0.25,
  } as const;
  if (number > 1) return [episodeLike];

  const seriesTarget = { targetType: 'series', targetId: series.id } as const;
  const ownerTarget = { targetType: series.owner.type, targetId: series.owner.id };
  return [
    episodeLike,
    { kind: 'follow', ...ownerTarget, minEnthusiasm: 0.45 },
    { kind: 'favorite', ...seriesTarget, minEnthusiasm: 0.5 },
    { kind: 'like', ...ownerTarget, minEnthusiasm: 0.6 },
    { kind: 'follow', ...seriesTarget, minEnthusiasm: 0.7 },
    { kind: 'favorite', ...ownerTarget, minEnthusiasm: 0.85 },
  ] as const;
}

async function seedWatch(
  { db }: Dependencies,
  viewer: DemoViewer,
  episode: SeededEpisode,
): Promise<void> {
  const watch = simulateWatch(viewer, episode.series, episode);
  if (!watch) return;

  const userId = await getUserId(db, viewer.email);
  const at = getPastDate(-watch.day * DAY_MS);
  await recordWatchEvent(db, userId, {
    // Event ids are unique per user, so this one makes a resumed seed skip the event.
    id: episode.id,
    episodeId: episode.id,
    watchedSec: watch.watchedFraction * episode.series.durationSec,
    at,
  });
  for (const { minEnthusiasm, ...reaction } of listPossibleReactions(episode)) {
    if (watch.enthusiasm < minEnthusiasm) continue;
    await db.transaction((transaction) => addReaction(transaction, { ...reaction, userId }, at));
  }
}

/** Writes the watch events, reactions and reports of a public episode. Idempotent. */
export async function seedActivity(
  dependencies: Dependencies,
  episode: SeededEpisode,
): Promise<void> {
  for (const viewer of demoViewers) await seedWatch(dependencies, viewer, episode);

  for (const [index, report] of (episode.reports ?? []).entries()) {
    const reporterId = await getUserId(dependencies.db, getAudienceEmail(index));
    await reportEpisode(dependencies, reporterId, { ...report, episodeId: episode.id });
  }
}

export async function markOlderNotificationsRead(dependencies: Dependencies): Promise<void> {
  for (const { email } of testViewers) {
    const userId = await getUserId(dependencies.db, email);
    const { items } = await listNotifications(dependencies, userId);
    const olderIds = items.slice(UNREAD_NOTIFICATION_COUNT).map(({ id }) => id);
    await markNotificationsRead(dependencies.db, userId, olderIds);
  }
}
