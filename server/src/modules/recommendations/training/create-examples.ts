import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { computeFeatures } from '../features.ts';
import type { Interaction } from './read-interactions.ts';
import type { Example } from './logistic-regression.ts';
import { findNeighbors, type SeriesNode, type ViewerNode, type WatchGraph } from './watch-graph.ts';

const TARGET_SAMPLE_SIZE = 200_000;

/** Omits viewers and series that are not in `graph`, because they have no features. */
function groupPositiveViewers(graph: WatchGraph, interactions: Interaction[]) {
  const viewersBySeries = new Map<SeriesNode, Set<ViewerNode>>();
  for (const { userId, seriesId, isPositive } of interactions) {
    const viewer = graph.viewers.get(userId);
    const series = graph.series.get(seriesId);
    if (!isPositive || !viewer || !series) continue;
    viewersBySeries.set(series, (viewersBySeries.get(series) ?? new Set<ViewerNode>()).add(viewer));
  }
  return viewersBySeries;
}

/**
 * Pairs of a viewer and a series, with features from `graph` and labels from `laterInteractions`:
 * every positive pair, and an evenly spaced sample of all pairs as the negatives.
 */
export async function createExamples(
  graph: WatchGraph,
  laterInteractions: Interaction[],
): Promise<Example[]> {
  const positiveViewersBySeries = groupPositiveViewers(graph, laterInteractions);
  const activeViewers = [
    ...new Set([...positiveViewersBySeries.values()].flatMap((viewers) => [...viewers])),
  ];
  const viewersPerSeries = Math.ceil(TARGET_SAMPLE_SIZE / graph.series.size);
  const examples: Example[] = [];
  let sampleIndex = 0;

  for (const series of graph.series.values()) {
    const positiveViewers = positiveViewersBySeries.get(series) ?? new Set();
    const sampledViewers = sliceCircularly(activeViewers, sampleIndex, viewersPerSeries);
    sampleIndex += viewersPerSeries;
    const neighbors = findNeighbors(series);

    for (const viewer of new Set([...positiveViewers, ...sampledViewers])) {
      const features = computeFeatures({
        tagWeights: viewer.tagWeights,
        positiveSeriesCount: viewer.positiveSeries.size,
        tags: series.tags,
        trendingCount: series.trendingCount,
        similarities: neighbors
          .filter((neighbor) => viewer.positiveSeries.has(neighbor.series))
          .map(({ similarity }) => similarity),
      });
      examples.push({ features, isPositive: positiveViewers.has(viewer) });
    }
    await yieldToEventLoop();
  }
  return examples;
}

function sliceCircularly<Item>(items: Item[], startIndex: number, count: number): Item[] {
  const offset = startIndex % items.length;
  const tail = items.slice(offset, offset + count);
  return [...tail, ...items.slice(0, count - tail.length)];
}
