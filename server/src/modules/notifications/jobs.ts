import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, type Job } from '../../adapters/job.ts';
import { blocks, follows, series } from '../../db/schema/index.ts';
import { idSchema } from '../../http/field-schemas.ts';
import { hasReaction } from '../reactions/has-reaction.ts';

/** The unique key on (refId, userId) gives a follower of both series and owner one notification. */
export const notifyFollowersJob = defineJob(
  { name: 'notify-followers', payloadSchema: z.object({ episodeId: idSchema }) },
  async ({ db }, { episodeId }) => {
    await db.execute(sql`
      insert into notifications (user_id, kind, ref_id, created_at)
      select follows.user_id, 'new_episode', episodes.id, episodes.published_at
      from episodes
      join series on series.id = episodes.series_id
      join follows on follows.target_id in (series.id, series.owner_id)
      where episodes.id = ${episodeId} and episodes.published_at is not null
        and not ${hasReaction(blocks, follows.userId, series.ownerId)}
      order by follows.user_id
      on conflict do nothing`);
  },
);

export const jobs: Job[] = [notifyFollowersJob];
