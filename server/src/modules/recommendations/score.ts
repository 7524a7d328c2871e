import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { series, type TagWeights } from '../../db/schema/index.ts';
import { LIMITS } from '../../limits.ts';
import { DAY_MS } from '../../time.ts';

const LIKE_COEFFICIENT = 0.5;
const FRESHNESS_BONUS = 1;
const FRESHNESS_WINDOW_MS = 7 * DAY_MS;
/** Weights are summed as whole hundredths, so that no rounding error breaks a tie. */
const WEIGHT_SCALE = 100;

/** The values of the placeholders in this file. */
export function createScoreParameters(tagWeights: TagWeights, now: Date) {
  const entries = Object.entries(tagWeights).map(([tag, weight]) => [
    tag,
    // PostgreSQL converts a JSON string to an integer faster than a JSON number.
    String(Math.round(weight * WEIGHT_SCALE)),
  ]);
  return {
    scaledWeights: JSON.stringify(Object.fromEntries(entries)),
    freshAfter: new Date(now.getTime() - FRESHNESS_WINDOW_MS),
  };
}

export const viewerSubquery = sql`(select ${sql.placeholder('scaledWeights')}::jsonb as weights) viewer`;

// One term for each array position avoids a subquery over unnest(tags) for each series.
const tagWeightTerms = Array.from(
  { length: LIMITS.tagCount.max },
  (_, index) => sql`coalesce((viewer.weights ->> ${series.tags}[${index + 1}])::int, 0)`,
);

/** The scaled sum, for a query that joins `series` and viewerSubquery. */
export const tagWeightSum = sql<number>`(${sql.join(tagWeightTerms, sql` + `)})`;

/** The sum of tag weights + 1 if under 7 days old + 0.5 * ln(1 + likeCount). */
export function createScoreExpression(
  scaledWeightSum: SQL,
  likeCount: SQLWrapper,
  publishedAt: SQLWrapper,
): SQL<number> {
  const isFresh = sql`${publishedAt} > ${sql.placeholder('freshAfter')}`;
  const scaledBonus = sql`case when ${isFresh} then ${FRESHNESS_BONUS * WEIGHT_SCALE} else 0 end`;
  return sql`(${scaledWeightSum} + ${scaledBonus})::float8 / ${WEIGHT_SCALE}
    + ${LIKE_COEFFICIENT} * ln(1 + ${likeCount})`;
}
