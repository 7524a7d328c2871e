import { notifyFollowersJob } from '../../src/modules/notifications/jobs.ts';
import { dependencies } from './test-server.ts';

/** Puts the episode and its series in the viewer's Following feed, library and notifications. */
export async function addViewerActivity({ client }, { id: episodeId, seriesId }) {
  await client.post('/follows').send({ targetType: 'series', targetId: seriesId }).expect(200);
  await client.post('/favorites').send({ targetType: 'series', targetId: seriesId }).expect(200);
  await client.post('/likes').send({ targetType: 'episode', targetId: episodeId }).expect(200);
  await client.post('/watch-events').send({ episodeId, watchedSec: 10 }).expect(204);
  await notifyFollowersJob.run(dependencies, { episodeId });
}
