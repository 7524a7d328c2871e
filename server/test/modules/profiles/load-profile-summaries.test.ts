import { expect, it } from 'vitest';
import { follows } from '../../../src/db/schema/index.ts';
import { loadProfileSummaries } from '../../../src/modules/profiles/load-profile-summaries.ts';
import {
  createCreator,
  createProduction,
  createViewer,
  insertRow,
} from '../../support/factories.ts';
import { dependencies } from '../../support/test-server.ts';

it('marks only the profiles that the viewer follows', async () => {
  const creator = await createCreator();
  const production = await createProduction(creator);
  const viewer = await createViewer();
  await insertRow(follows, { userId: viewer.id, targetType: 'creator', targetId: creator.id });

  const profiles = await loadProfileSummaries(dependencies, viewer.id, [production.id, creator.id]);

  expect(profiles).toMatchObject([
    { type: 'production', isFollowed: false },
    { type: 'creator', isFollowed: true },
  ]);
});
