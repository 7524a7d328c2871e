import { z } from 'zod';

export const FEED_PAGE_SIZE = 10;

/** Longer than in other lists, because a signed-out cursor holds the ids of a page. */
const MAX_FEED_CURSOR_LENGTH = 1000;

export const feedQuerySchema = z.object({
  tab: z.enum(['foryou', 'following']).default('foryou'),
  cursor: z.string().max(MAX_FEED_CURSOR_LENGTH).optional(),
});
