import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import * as tables from '../../../src/db/schema/index.ts';
import {
  createCreator,
  createCreatorWithEpisode,
  createEpisode,
  createSeries,
  createViewer,
} from '../../support/factories.ts';
import { createClient, dependencies } from '../../support/test-server.ts';
import {
  deleteTarget,
  getTagWeights,
  postTarget,
  reloadRow,
  updateEpisodeRow,
} from '../../support/viewer-actions.ts';
import {
  createTargets,
  findIncorrectCounts,
  REACTION_CASES,
  WEIGHT_BY_PATH,
} from './reaction-fixtures.ts';

describe.each(REACTION_CASES)('%s with targetType %s', (path, targetType) => {
  it('counts a repeated POST once', async () => {
    const target = (await createTargets())[targetType];
    const viewer = await createViewer();
    await postTarget(viewer, path, target);

    const response = await postTarget(viewer, path, target);

    expect(response.body).toEqual({ isActive: true, count: 1 });
  });

  it('counts a repeated DELETE once', async () => {
    const target = (await createTargets())[targetType];
    const viewer = await createViewer();
    await postTarget(await createViewer(), path, target);
    await postTarget(viewer, path, target);
    await deleteTarget(viewer, path, target);

    const response = await deleteTarget(viewer, path, target);

    expect(response.body).toEqual({ isActive: false, count: 1 });
  });

  it(`raises the tag weights by ${WEIGHT_BY_PATH[path]}`, async () => {
    const target = (await createTargets())[targetType];
    const viewer = await createViewer();

    await postTarget(viewer, path, target);

    expect(await getTagWeights(viewer)).toEqual({ mecha: WEIGHT_BY_PATH[path] });
  });
});

describe('rejected reactions', () => {
  it('answers 401 to a signed-out like and saves nothing', async () => {
    const { episode } = await createCreatorWithEpisode();

    const response = await postTarget({ client: createClient() }, '/likes', episode);

    expect(response.status).toBe(401);
    expect(await dependencies.db.$count(tables.likes)).toBe(0);
  });

  it.each([
    ['/likes', 'series'],
    ['/favorites', 'episode'],
    ['/follows', 'episode'],
  ])('answers 400 to %s with targetType %s', async (path, targetType) => {
    const target = (await createTargets())[targetType];

    expect((await postTarget(await createViewer(), path, target)).status).toBe(400);
  });

  it('answers 404 for an unknown target', async () => {
    const target = { type: 'creator', id: randomUUID() };

    expect((await postTarget(await createViewer(), '/follows', target)).status).toBe(404);
  });

  it.each([{ visibility: 'private' }, { moderationState: 'hidden' }, { status: 'ready' }])(
    'answers 404 for an episode with %o',
    async (values) => {
      const { episode } = await createCreatorWithEpisode(values);

      expect((await postTarget(await createViewer(), '/likes', episode)).status).toBe(404);
    },
  );

  it('answers 404 for a draft series', async () => {
    const series = await createSeries(await createCreator());

    expect((await postTarget(await createViewer(), '/favorites', series)).status).toBe(404);
  });
});

describe('undo', () => {
  it('removes the like of a hidden episode without revealing its count', async () => {
    const { episode } = await createCreatorWithEpisode();
    const viewer = await createViewer();
    await postTarget(await createViewer(), '/likes', episode);
    await postTarget(viewer, '/likes', episode);
    await updateEpisodeRow(episode, { moderationState: 'hidden' });

    const response = await deleteTarget(viewer, '/likes', episode);

    expect(response.body).toEqual({ isActive: false, count: 0 });
    expect(await reloadRow(tables.episodes, episode)).toMatchObject({ likeCount: 1 });
    expect(await findIncorrectCounts()).toEqual([]);
  });

  it('ignores a DELETE whose targetType does not match the target', async () => {
    const { creator } = await createCreatorWithEpisode();
    const viewer = await createViewer();
    await postTarget(viewer, '/follows', creator);

    await deleteTarget(viewer, '/follows', { ...creator, type: 'production' });

    expect(await dependencies.db.$count(tables.follows)).toBe(1);
  });

  it('lowers the tags that were raised, after the series changed its tags', async () => {
    const { creator, series } = await createCreatorWithEpisode({}, { tags: ['mecha'] });
    const viewer = await createViewer();
    await postTarget(viewer, '/favorites', series).expect(200);
    await creator.client
      .patch(`/series/${series.id}`)
      .send({ tags: ['romance'] })
      .expect(200);

    await deleteTarget(viewer, '/favorites', series);

    expect(await getTagWeights(viewer)).toEqual({});
  });
});

describe('tags of a profile', () => {
  it('are the 5 most frequent tags of its series', async () => {
    const { creator } = await createCreatorWithEpisode({}, { tags: ['a', 'b', 'c', 'd', 'z'] });
    await createEpisode(await createSeries(creator, { tags: ['e', 'z'] }));
    const viewer = await createViewer();

    await postTarget(viewer, '/follows', creator);

    expect(await getTagWeights(viewer)).toEqual({ z: 3, a: 3, b: 3, c: 3, d: 3 });
  });

  it('exclude the tags of a draft series', async () => {
    const { creator } = await createCreatorWithEpisode({}, { tags: ['mecha'] });
    await createSeries(creator, { tags: ['horror'] });
    const viewer = await createViewer();

    await postTarget(viewer, '/follows', creator);

    expect(await getTagWeights(viewer)).toEqual({ mecha: 3 });
  });
});
