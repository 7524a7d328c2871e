import { and, arrayContains, desc, eq, gt, like, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { idSchema } from '../../http/field-schemas.ts';
import { createPage, decodeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import type { SearchSource } from './search-sources.ts';

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;
const MIN_TYPO_QUERY_LENGTH = 4;
/**
 * Planned for one page, a query scans the table in id order when PostgreSQL estimates that 0.5% of
 * the rows match, and reads all of them if none does. Planned for more rows, only a common text does.
 */
const PLANNED_MATCH_COUNT = 300;

const positionSchema = z.strictObject({ rank: z.int32(), id: idSchema });

type Match = { rank: number; id: string; followerCount: number; searchText: string };

/** Mutually exclusive conditions, in rank order: exact, prefix, substring and tag. */
function createMatchConditions({ table, tags }: SearchSource, text: string) {
  const escapedText = text.replace(/[\\%_]/g, '\\$&');
  const isExact = eq(sql`${table.searchText} collate "C"`, text);
  const hasPrefix = like(table.searchText, `${escapedText}%`);
  const hasSubstring = like(table.searchText, `%${escapedText}%`);
  // The trigram index cannot find a substring that has no trigram. The character index can.
  const hasCharacters = TRIGRAM_PATTERN.test(text)
    ? undefined
    : sql`string_to_array(${table.searchText}, null) @> string_to_array(${text}, null)`;

  const conditions = [
    isExact,
    and(hasPrefix, not(isExact)),
    and(hasSubstring, hasCharacters, not(hasPrefix)),
  ];
  if (tags) conditions.push(and(arrayContains(tags, [text.replace(/^#/, '')]), not(hasSubstring)));
  return conditions;
}

function compareMatches(first: Match, second: Match): number {
  return (
    first.rank - second.rank ||
    second.followerCount - first.followerCount ||
    first.searchText.localeCompare(second.searchText)
  );
}

/**
 * Pages are cut by rank and id, which no count changes, and only then sorted by popularity. Cutting
 * them by name would make a Japanese query scan every Latin name first.
 */
export async function findMatches(
  db: Database,
  source: SearchSource,
  text: string,
  cursor?: string,
): Promise<Page<Match>> {
  const { table, id, isListed } = source;
  const position = decodeCursor(cursor, positionSchema);
  const rankQueries = createMatchConditions(source, text).map((isMatch, rank) => {
    const isAfterCursor =
      position && (rank === position.rank ? gt(id, position.id) : sql`${rank > position.rank}`);
    return sql`(
      with matches as materialized (
        select ${rank}::int as rank, ${id} as id, follower_count as "followerCount", search_text as "searchText"
        from ${table} where ${and(isMatch, isListed, isAfterCursor)}
        order by ${id} limit ${PLANNED_MATCH_COUNT})
      select * from matches limit ${PAGE_SIZE + 1})`;
  });
  const { rows } = await db.execute<Match>(
    sql`${sql.join(rankQueries, sql` union all `)} order by rank, id limit ${PAGE_SIZE + 1}`,
  );

  const page = createPage(rows, PAGE_SIZE, (match) => ({ rank: match.rank, id: match.id }));
  return { ...page, items: page.items.toSorted(compareMatches) };
}

/** One page of the names that are most similar to a misspelled `text`. */
export async function findTypoMatches(
  db: Database,
  { table, id, isListed }: SearchSource,
  text: string,
): Promise<{ id: string }[]> {
  if (Array.from(text).length < MIN_TYPO_QUERY_LENGTH || !TRIGRAM_PATTERN.test(text)) return [];
  // Trigrams omit punctuation, so these two would act like wildcards.
  if (/[%_]/.test(text)) return [];

  return db
    .select({ id })
    .from(table)
    .where(and(sql`${text} <% ${table.searchText}`, isListed))
    .orderBy(desc(sql`similarity(${text}, ${table.searchText})`), id)
    .limit(PAGE_SIZE);
}
