import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';

export const TAG_WEIGHT_DELTAS = {
  completed: 1,
  partial: 0.3,
  skipped: -0.5,
  like: 2,
  favorite: 3,
  follow: 3,
};

/**
 * Adds `delta` to the user's weight of each tag. One statement reads and writes the row, so no
 * concurrent update is lost, and `numeric` makes an undo exact. A weight of 0 is not stored.
 */
export async function addTagWeights(
  transaction: Transaction,
  userId: string,
  tags: string[],
  delta: number,
): Promise<void> {
  if (tags.length === 0) return;
  const deltas = JSON.stringify(Object.fromEntries(tags.map((tag) => [tag, delta])));
  await transaction.execute(sql`
    insert into preferences (user_id, tag_weights) values (${userId}, ${deltas})
    on conflict (user_id) do update set updated_at = now(), tag_weights = jsonb_strip_nulls(
      preferences.tag_weights || (
        select jsonb_object_agg(
          key, nullif(value::numeric + coalesce((preferences.tag_weights -> key)::numeric, 0), 0))
        from jsonb_each(excluded.tag_weights)))`);
}
