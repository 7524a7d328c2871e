import { expect, it } from 'vitest';
import { loadFeedItems } from '../../../src/modules/episodes/load-episodes.ts';
import { createCreatorWithEpisode, createEpisode } from '../../support/factories.ts';
import { dependencies } from '../../support/test-server.ts';

it.each([{ status: 'ready' }, { visibility: 'private' }, { moderationState: 'hidden' }])(
  'omits an episode with %o for a signed-out viewer',
  async (values) => {
    const { episode } = await createCreatorWithEpisode(values);

    expect(await loadFeedItems(dependencies, null, [episode.id])).toEqual([]);
  },
);

it('gives an editor a signed URL for an unpublished episode', async () => {
  const { creator, episode } = await createCreatorWithEpisode({ status: 'ready' });

  const [item] = await loadFeedItems(dependencies, creator.id, [episode.id]);

  expect(item.videoUrl).toContain('signature=');
});

it('skips private episodes when it selects the next one', async () => {
  const { series, episode } = await createCreatorWithEpisode();
  await createEpisode(series, { visibility: 'private' });
  const thirdEpisode = await createEpisode(series);

  const [item] = await loadFeedItems(dependencies, null, [episode.id]);

  expect(item.nextEpisode).toEqual({ id: thirdEpisode.id, number: 3 });
});

it('offers the first episode to a viewer who has not started the series', async () => {
  const { series, episode } = await createCreatorWithEpisode();
  const secondEpisode = await createEpisode(series);

  const [item] = await loadFeedItems(dependencies, null, [secondEpisode.id]);

  expect(item.startEpisode).toEqual({ id: episode.id, number: 1 });
});
