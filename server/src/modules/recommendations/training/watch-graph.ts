import { DAY_MS } from '../../../time.ts';
import { MAX_POSITIVES_PER_VIEWER } from '../interactions.ts';
import { TAG_WEIGHT_DELTAS } from '../tag-weights.ts';
import type { Interaction } from './read-interactions.ts';

const TRENDING_WINDOW_MS = 7 * DAY_MS;
const NEIGHBOR_COUNT = 100;
/** Lowers the similarity of series with few viewers, whose overlap can be chance. */
const SIMILARITY_SHRINKAGE = 20;

export interface ViewerNode {
  tagWeights: Map<string, number>;
  positiveCount: number;
  positiveSeries: Set<SeriesNode>;
}

export interface SeriesNode {
  id: string;
  tags: string[];
  /** The number of viewers with a positive interaction in the last 7 days. */
  trendingCount: number;
  positiveViewers: ViewerNode[];
}

/** Viewers and series by id, linked where the viewer completed or liked an episode of the series. */
export interface WatchGraph {
  viewers: Map<string, ViewerNode>;
  series: Map<string, SeriesNode>;
  tagsBySeriesId: Map<string, string[]>;
}

export function createWatchGraph(tagsBySeriesId: Map<string, string[]>): WatchGraph {
  return { viewers: new Map(), series: new Map(), tagsBySeriesId };
}

/** Interactions must be added newest first. The trending window ends at `endTimeMs`. */
export function addInteraction(
  graph: WatchGraph,
  interaction: Interaction,
  endTimeMs: number,
): void {
  const { userId, seriesId, outcome, isPositive, timeMs } = interaction;
  const viewer = graph.viewers.get(userId) ?? createViewerNode();
  const series =
    graph.series.get(seriesId) ?? createSeriesNode(seriesId, graph.tagsBySeriesId.get(seriesId));
  graph.viewers.set(userId, viewer);
  graph.series.set(seriesId, series);

  for (const tag of series.tags) {
    viewer.tagWeights.set(tag, (viewer.tagWeights.get(tag) ?? 0) + TAG_WEIGHT_DELTAS[outcome]);
  }

  if (!isPositive || viewer.positiveCount === MAX_POSITIVES_PER_VIEWER) return;
  viewer.positiveCount++;
  if (viewer.positiveSeries.has(series)) return;
  viewer.positiveSeries.add(series);
  series.positiveViewers.push(viewer);
  if (timeMs > endTimeMs - TRENDING_WINDOW_MS) series.trendingCount++;
}

function createViewerNode(): ViewerNode {
  return { tagWeights: new Map(), positiveCount: 0, positiveSeries: new Set() };
}

function createSeriesNode(id: string, tags: string[] = []): SeriesNode {
  return { id, tags, trendingCount: 0, positiveViewers: [] };
}

/** The series with the highest co-watch similarity to `source`, in descending order. */
export function findNeighbors(source: SeriesNode): { series: SeriesNode; similarity: number }[] {
  const sharedViewerCounts = new Map<SeriesNode, number>();
  for (const viewer of source.positiveViewers) {
    for (const series of viewer.positiveSeries) {
      sharedViewerCounts.set(series, (sharedViewerCounts.get(series) ?? 0) + 1);
    }
  }
  sharedViewerCounts.delete(source);

  return Array.from(sharedViewerCounts, ([series, sharedViewerCount]) => {
    const meanViewerCount = Math.sqrt(
      source.positiveViewers.length * series.positiveViewers.length,
    );
    return { series, similarity: sharedViewerCount / (meanViewerCount + SIMILARITY_SHRINKAGE) };
  })
    .sort((left, right) => right.similarity - left.similarity)
    .slice(0, NEIGHBOR_COUNT);
}
