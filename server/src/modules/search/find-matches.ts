import { and, arrayContains, desc, like, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/client.ts';
import { createTextSchema, idSchema } from '../../http/field-schemas.ts';
import { createPage, decodeCursor, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import type { SearchSource } from './search-sources.ts';

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;
const MIN_TYPO_QUERY_LENGTH = 4;
/** "nigth" scores 0.5 against "night", and "nice" scores 0.4. */
const MIN_WORD_SIMILARITY = 0.45;

const positionSchema = z.object({
  rank: z.int().min(0),
  searchText: createTextSchema({ min: 0, max: LIMITS.title.max }),
  id: idSchema,
});
type Match = z.infer<typeof positionSchema>;

/** Normalization expands ligatures, so an untruncated searchText could exceed the cursor limit. */
function getPosition(match: Match): Match {
  return { ...match, searchText: Array.from(match.searchText).slice(0, LIMITS.title.max).join('') };
}

/** Reverses the truncation of getPosition, unless the row was renamed or deleted since. */
function selectFullText({ table, id }: SearchSource, position: Match) {
  return sql`coalesce((
    select search_text from ${table}
    where ${id} = ${position.id} and starts_with(search_text, ${position.searchText})
  ), ${position.searchText})`;
}

/** Mutually exclusive conditions, best first. An exact match sorts first among the prefix matches. */
function createMatchConditions({ table, tags }: SearchSource, text: string) {
  const escapedText = text.replace(/[\\%_]/g, '\\$&');
  const hasPrefix = like(table.searchText, `${escapedText}%`);
  // The trigram index cannot find a substring that has no trigram. The character index can.
  const hasSubstring = TRIGRAM_PATTERN.test(text)
    ? like(table.searchText, `%${escapedText}%`)
    : sql`(strpos(${table.searchText}, ${text}) > 0
        and string_to_array(${table.searchText}, null) @> string_to_array(${text}, null))`;

  const conditions = [hasPrefix, and(hasSubstring, not(hasPrefix))];
  if (tags) conditions.push(and(arrayContains(tags, [text.replace(/^#/, '')]), not(hasSubstring)));
  return conditions;
}

/** Within a rank the order is alphabetical: an index provides it, and no count changes it. */
export async function findMatches(
  db: Database,
  source: SearchSource,
  text: string,
  cursor?: string,
): Promise<Page<Match>> {
  const { table, id, isListed } = source;
  const position = decodeCursor(cursor, positionSchema);
  const sortKey = sql`${table.searchText} collate "C"`;
  const matches: Match[] = [];

  for (const [rank, isMatch] of createMatchConditions(source, text).entries()) {
    if (position && rank < position.rank) continue;
    const isAfterCursor =
      rank === position?.rank
        ? sql`(${sortKey}, ${id}) > (${selectFullText(source, position)}, ${position.id})`
        : undefined;
    const rows = await db
      .select({ id, searchText: table.searchText })
      .from(table)
      .where(and(isMatch, isListed, isAfterCursor))
      .orderBy(sortKey, id)
      .limit(PAGE_SIZE + 1 - matches.length);
    matches.push(...rows.map((row) => ({ ...row, rank })));
    if (matches.length > PAGE_SIZE) break;
  }
  return createPage(matches, PAGE_SIZE, getPosition);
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

  return db.transaction(async (transaction) => {
    await transaction.execute(
      sql`select set_config('pg_trgm.word_similarity_threshold', ${MIN_WORD_SIMILARITY}, true)`,
    );
    return transaction
      .select({ id })
      .from(table)
      .where(and(sql`${text} <% ${table.searchText}`, isListed))
      .orderBy(desc(sql`similarity(${text}, ${table.searchText})`), id)
      .limit(PAGE_SIZE);
  });
}
