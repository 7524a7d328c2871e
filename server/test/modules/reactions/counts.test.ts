import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as tables from '../../../src/db/schema/index.ts';
import { addReaction } from '../../../src/modules/reactions/change-reaction.ts';
import { expireRecentLikesJob } from '../../../src/modules/reactions/jobs.ts';
import { removeUserReactions } from '../../../src/modules/reactions/remove-user-reactions.ts';
import { DAY_MS, getPastDate } from '../../../src/time.ts';
import { createCreatorWithEpisode, createEpisode, createViewer } from '../../support/factories.ts';
import { dependencies } from '../../support/test-server.ts';
import {
  deleteTarget,
  getTagWeights,
  getTarget,
  postTarget,
  reloadRow,
} from '../../support/viewer-actions.ts';
import {
  createTargets,
  findIncorrectCounts,
  REACTION_CASES,
  WEIGHT_BY_PATH,
} from './reaction-fixtures.ts';

it('keeps counts and tag weights equal to a set model for any sequence of operations', async () => {
  const operation = fc.record({
    viewerIndex: fc.nat(1),
    reactionCase: fc.constantFrom(...REACTION_CASES),
    isActive: fc.boolean(),
  });

  const property = fc.asyncProperty(
    fc.array(operation, { maxLength: 40, size: 'max' }),
    async (operations) => {
      const targets = await createTargets();
      const viewers = [await createViewer(), await createViewer()];
      const model = new Map(REACTION_CASES.map((reactionCase) => [reactionCase, new Set()]));

      for (const { viewerIndex, reactionCase, isActive } of operations) {
        const [path, targetType] = reactionCase;
        const viewer = viewers[viewerIndex];
        const activeViewers = model.get(reactionCase);
        if (isActive) activeViewers.add(viewer);
        else activeViewers.delete(viewer);

        const response = await (isActive ? postTarget : deleteTarget)(
          viewer,
          path,
          targets[targetType],
        );

        const expectedWeight = REACTION_CASES.filter((key) => model.get(key).has(viewer)).reduce(
          (sum, [activePath]) => sum + WEIGHT_BY_PATH[activePath],
          0,
        );
        expect(response.body).toEqual({ isActive, count: activeViewers.size });
        expect((await getTagWeights(viewer)).mecha ?? 0).toBe(expectedWeight);
      }
      expect(await findIncorrectCounts()).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 15 });
});

describe('recentLikeCount', () => {
  async function addPastLike(episode, ageDays) {
    const viewer = await createViewer();
    await dependencies.db.transaction((transaction) =>
      addReaction(
        transaction,
        { kind: 'like', userId: viewer.id, ...getTarget(episode) },
        getPastDate(ageDays * DAY_MS),
      ),
    );
    return viewer;
  }

  it('drops a like after 7 days, once', async () => {
    const { episode } = await createCreatorWithEpisode();
    await addPastLike(episode, 6.9);
    await addPastLike(episode, 7.1);

    await expireRecentLikesJob.run(dependencies, {});
    await expireRecentLikesJob.run(dependencies, {});

    expect(await reloadRow(tables.episodes, episode)).toMatchObject({
      likeCount: 2,
      recentLikeCount: 1,
    });
  });

  it('is unchanged when an expired like is removed', async () => {
    const { episode } = await createCreatorWithEpisode();
    await addPastLike(episode, 1);
    const viewer = await addPastLike(episode, 8);
    await expireRecentLikesJob.run(dependencies, {});

    await deleteTarget(viewer, '/likes', episode);

    expect(await reloadRow(tables.episodes, episode)).toMatchObject({
      likeCount: 1,
      recentLikeCount: 1,
    });
  });
});

it("removes all of one user's reactions from the counts", async () => {
  const targets = await createTargets();
  const secondEpisode = await createEpisode(targets.series);
  const [removedViewer, otherViewer] = [await createViewer(), await createViewer()];
  for (const viewer of [removedViewer, otherViewer]) {
    await postTarget(viewer, '/likes', secondEpisode);
    for (const [path, targetType] of REACTION_CASES)
      await postTarget(viewer, path, targets[targetType]);
  }

  await dependencies.db.transaction((transaction) =>
    removeUserReactions(transaction, removedViewer.id),
  );

  expect(await reloadRow(tables.series, targets.series)).toMatchObject({
    likeCount: 2,
    favoriteCount: 1,
    followerCount: 1,
  });
  expect(await findIncorrectCounts()).toEqual([]);
});
