import { asc, desc, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { HttpError } from './errors.ts';
import { idSchema } from './field-schemas.ts';

export const PAGE_SIZE = 20;
const MAX_CURSOR_LENGTH = 500;
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

export const pageQuerySchema = z.object({ cursor: z.string().max(MAX_CURSOR_LENGTH).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Returns undefined for a missing or empty cursor, which both select the first page. */
export function decodeCursor<Position>(
  cursor: string | undefined,
  positionSchema: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new HttpError('invalid_cursor', 'cursor must be a nextCursor of this list');
  }
}

/** `rows` is the result of a query with the limit `pageSize + 1`. */
export function createPage<Row>(
  rows: Row[],
  pageSize: number,
  getPosition: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > pageSize && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getPosition(lastItem)) : null };
}

const timePositionSchema = z.tuple([z.int().min(0).max(MAX_TIMESTAMP_MS), idSchema]);

/** The parts of a keyset-paginated query in time order. The query selects `time` and `id`. */
export function createTimeKeyset(
  { time, id }: { time: SQLWrapper; id: SQLWrapper },
  cursor: string | undefined,
  { pageSize = PAGE_SIZE, isOldestFirst = false } = {},
) {
  const position = decodeCursor(cursor, timePositionSchema);
  const operator = isOldestFirst ? sql`>` : sql`<`;
  return {
    condition:
      position && sql`(${time}, ${id}) ${operator} (${new Date(position[0])}, ${position[1]})`,
    order: [time, id].map(isOldestFirst ? asc : desc),
    limit: pageSize + 1,
    createPage: <Row extends { time: Date | null; id: string }>(rows: Row[]) =>
      createPage(rows, pageSize, (row) => [row.time?.getTime(), row.id]),
  };
}
