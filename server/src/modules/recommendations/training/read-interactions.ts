import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/client.ts';
import { interactionsSubquery } from '../interactions.ts';

/** Bounds the memory and the duration of training. */
const MAX_INTERACTION_COUNT = 1_000_000;
const FETCH_SIZE = 2000;

export type Interaction = {
  userId: string;
  seriesId: string;
  outcome: 'completed' | 'partial' | 'skipped' | 'like';
  /** True for a completion or a like. */
  isPositive: boolean;
  timeMs: number;
};

/** The number of interactions that readInteractions reads. */
export async function countInteractions(db: Database): Promise<number> {
  return db.$count(
    sql`(select from ${interactionsSubquery} limit ${MAX_INTERACTION_COUNT}) latest`,
  );
}

/** Reads the latest interactions, newest first. A cursor keeps only one batch of them in memory. */
export function readInteractions(
  db: Database,
  handleInteraction: (interaction: Interaction) => void,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`
      declare latest cursor for
      select user_id as "userId", series_id as "seriesId", outcome, is_positive as "isPositive",
        date_part('epoch', at) * 1000 as "timeMs"
      from ${interactionsSubquery} join episodes on episodes.id = episode_id
      order by at desc, user_id, episode_id limit ${MAX_INTERACTION_COUNT}`);
    for (;;) {
      const { rows } = await transaction.execute<Interaction>(`fetch ${FETCH_SIZE} from latest`);
      if (rows.length === 0) return;
      rows.forEach(handleInteraction);
    }
  });
}
