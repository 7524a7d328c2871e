import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.ts';
import { rerankerModels, series, seriesStatistics } from '../../db/schema/index.ts';
import type { FeatureVector } from './features.ts';
import { createExamples } from './training/create-examples.ts';
import { fitLogisticRegression } from './training/logistic-regression.ts';
import {
  countInteractions,
  readInteractions,
  type Interaction,
} from './training/read-interactions.ts';
import {
  addInteraction,
  createWatchGraph,
  findNeighbors,
  type SeriesNode,
} from './training/watch-graph.ts';

/** The newest interactions, this fraction of all, give the labels. The rest give the features. */
const LABEL_FRACTION = 1 / 8;
const MIN_POSITIVE_EXAMPLE_COUNT = 5;
const INSERT_BATCH_SIZE = 200;

/** Returns null when there are too few positive labels. */
async function fitCoefficients(
  db: Database,
  tagsBySeriesId: Map<string, string[]>,
): Promise<FeatureVector | null> {
  const labelCount = Math.floor((await countInteractions(db)) * LABEL_FRACTION);
  const laterInteractions: Interaction[] = [];
  const earlierGraph = createWatchGraph(tagsBySeriesId);
  let cutoffMs: number | undefined;
  await readInteractions(db, (interaction) => {
    if (laterInteractions.length < labelCount) {
      laterInteractions.push(interaction);
    } else {
      cutoffMs ??= interaction.timeMs;
      addInteraction(earlierGraph, interaction, cutoffMs);
    }
  });

  const examples = await createExamples(earlierGraph, laterInteractions);
  const positiveCount = examples.filter(({ isPositive }) => isPositive).length;
  return positiveCount < MIN_POSITIVE_EXAMPLE_COUNT ? null : fitLogisticRegression(examples);
}

async function replaceStatistics(transaction: Transaction, nodes: SeriesNode[]): Promise<void> {
  await transaction.delete(seriesStatistics);
  for (let index = 0; index < nodes.length; index += INSERT_BATCH_SIZE) {
    const rows = nodes.slice(index, index + INSERT_BATCH_SIZE).map((node) => {
      const neighbors = findNeighbors(node);
      return {
        seriesId: node.id,
        trendingCount: node.trendingCount,
        neighborIds: neighbors.map((neighbor) => neighbor.series.id),
        similarities: neighbors.map((neighbor) => neighbor.similarity),
      };
    });
    await transaction.insert(seriesStatistics).values(rows);
  }
}

/** Stores the series statistics and, given enough data, a new model. Returns its coefficients. */
export async function trainReranker(db: Database, now = new Date()): Promise<FeatureVector | null> {
  const seriesRows = await db.select({ id: series.id, tags: series.tags }).from(series);
  const tagsBySeriesId = new Map(seriesRows.map(({ id, tags }) => [id, tags]));

  const coefficients = await fitCoefficients(db, tagsBySeriesId);
  const graph = createWatchGraph(tagsBySeriesId);
  await readInteractions(db, (interaction) => addInteraction(graph, interaction, now.getTime()));

  await db.transaction(async (transaction) => {
    // This lock mode waits for a concurrent run, and lets feed requests read the previous rows.
    await transaction.execute(sql`lock table ${seriesStatistics} in exclusive mode`);
    await replaceStatistics(transaction, [...graph.series.values()]);
    if (!coefficients) return;
    await transaction.delete(rerankerModels);
    await transaction.insert(rerankerModels).values({ coefficients });
  });
  return coefficients;
}
