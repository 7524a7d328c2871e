import { notifyFollowersJob } from '../../../src/modules/notifications/jobs.ts';
import { dependencies } from '../../support/test-server.ts';

/** The episode id of each follower notification job that was enqueued. */
export async function listNotifiedEpisodeIds() {
  const { rows } = await dependencies.db.$client.query(
    'select data from pgboss.job where name = $1',
    [notifyFollowersJob.name],
  );
  return rows.map(({ data }) => data.episodeId);
}
