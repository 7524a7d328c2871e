import { describe, expect, it } from 'vitest';
import { simulateWatch } from '../../dev/demo/audience/simulate-watch.ts';
import { demoViewers } from '../../dev/demo/audience/viewers.ts';
import { catalog } from '../../dev/demo/catalog/index.ts';
import { readLayers } from '../../dev/demo/render/scene.ts';

describe.each(catalog)('demo series $key', (series) => {
  it('has a layered scene for every episode', async () => {
    const sceneNames = series.episodes.map((_, index) => `${series.key}-${index + 1}`);

    const scenes = await Promise.all(sceneNames.map(readLayers));

    expect(Math.min(...scenes.map((layers) => layers.length))).toBeGreaterThanOrEqual(4);
  });

  it("is watched only between an episode's release and the seed", () => {
    const invalidWatches = series.episodes.flatMap(({ releaseDay = 0 }, index) =>
      demoViewers
        .map((viewer) => simulateWatch(viewer, series, { number: index + 1, releaseDay }))
        .filter((watch) => watch && (watch.day < releaseDay || watch.day >= 0)),
    );

    expect(invalidWatches).toEqual([]);
  });
});
