import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export const TAG_WEIGHT_DELTAS = {
  completed: 1,
  partial: 0.3,
  skipped: -0.5,
  like: 2,
  favorite: 3,
  follow: 3,
};

/**
 * A statement that adds `delta` to the user's weight of each tag. It both reads and writes the row, so
 * no concurrent update is lost, and `numeric` makes an undo exact. A weight of 0 is not stored.
 */
export function createTagWeightUpdate(userId: string, tags: SQLWrapper, delta: number): SQL {
  return sql`
    insert into preferences (user_id, tag_weights)
    select ${userId}, jsonb_object_agg(tag, ${delta}::numeric)
    from unnest(${tags}::text[]) tag having count(*) > 0
    on conflict (user_id) do update set updated_at = now(), tag_weights = jsonb_strip_nulls(
      preferences.tag_weights || (
        select jsonb_object_agg(
          key, nullif(value::numeric + coalesce((preferences.tag_weights -> key)::numeric, 0), 0))
        from jsonb_each(excluded.tag_weights)))`;
}
