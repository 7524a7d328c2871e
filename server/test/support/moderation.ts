import { createViewer } from './factories.ts';

export const createModerator = () => createViewer({ isModerator: true });

export function sendReport(client, episode, values = {}) {
  return client.post('/reports').send({ episodeId: episode.id, reason: 'spam', ...values });
}

export function sendDecision(moderator, episode, action) {
  return moderator.client.post('/moderation/decisions').send({ episodeId: episode.id, action });
}

/** Reports the episode concurrently as `reporterCount` new viewers, and returns them. */
export async function reportAsNewViewers(episode, reporterCount) {
  const viewers = await Promise.all(Array.from({ length: reporterCount }, () => createViewer()));
  await Promise.all(viewers.map(({ client }) => sendReport(client, episode).expect(204)));
  return viewers;
}

export const hideEpisode = (episode) => reportAsNewViewers(episode, 3);
