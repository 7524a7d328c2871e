import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import * as tables from '../../../src/db/schema/index.ts';
import { createCreatorWithEpisode, createEpisode, createViewer } from '../../support/factories.ts';
import {
  createCatalog,
  createViewerWithWeights,
  getFeedIds,
  getFeedPage,
  insertBlock,
  insertFollow,
} from '../../support/feeds.ts';
import { dependencies } from '../../support/test-server.ts';

const NON_PUBLIC_VALUES = [
  { status: 'ready' },
  { visibility: 'private' },
  { moderationState: 'hidden' },
  { moderationState: 'removed' },
];

describe.each([
  ['the cold-start feed', 'foryou', createViewer],
  ['the scored feed', 'foryou', createViewerWithWeights],
  ['the Following feed', 'following', createViewer],
])('%s', (_name, tab, createFeedViewer) => {
  it.each(NON_PUBLIC_VALUES)('omits an episode with %o', async (values) => {
    const { series, episode: publicEpisode } = await createCreatorWithEpisode();
    await createEpisode(series, values);
    const viewer = await createFeedViewer();
    await insertFollow(viewer, series);

    expect(await getFeedIds(viewer.client, { tab })).toEqual([publicEpisode.id]);
  });

  it('omits the episodes of a blocked owner', async () => {
    const blocked = await createCreatorWithEpisode();
    const listed = await createCreatorWithEpisode();
    const viewer = await createFeedViewer();
    await insertFollow(viewer, blocked.series);
    await insertFollow(viewer, listed.series);
    await insertBlock(viewer, blocked.creator);

    expect(await getFeedIds(viewer.client, { tab })).toEqual([listed.episode.id]);
  });
});

describe('a stored page', () => {
  it.each(NON_PUBLIC_VALUES)(
    'omits an episode changed to %o, also for its editor',
    async (values) => {
      const { creator, episodes } = await createCatalog({ seriesCount: 12 });
      const { nextCursor } = await getFeedPage(creator.client);
      await dependencies.db
        .update(tables.episodes)
        .set(values)
        .where(eq(tables.episodes.id, episodes[10].id));

      expect(await getFeedIds(creator.client, { cursor: nextCursor })).toEqual([episodes[11].id]);
    },
  );

  it('omits the episodes of an owner who was blocked after ranking', async () => {
    const { creator } = await createCatalog({ seriesCount: 11 });
    const { episode: listedEpisode } = await createCreatorWithEpisode();
    const viewer = await createViewer();
    const { nextCursor } = await getFeedPage(viewer.client);
    await insertBlock(viewer, creator);

    expect(await getFeedIds(viewer.client, { cursor: nextCursor })).toEqual([listedEpisode.id]);
  });
});
