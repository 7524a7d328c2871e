import sharp from 'sharp';
import { expect, it } from 'vitest';
import { credits, moderationDecisions } from '../../../src/db/schema/index.ts';
import { createSession } from '../../../src/modules/auth/sessions.ts';
import {
  createCreator,
  createCreatorWithEpisode,
  createViewer,
  insertRow,
} from '../../support/factories.ts';
import { createModerator, sendDecision, sendReport } from '../../support/moderation.ts';
import { createClient, dependencies, runJobs } from '../../support/test-server.ts';
import { listStoredFiles } from '../../support/uploads.ts';
import { addViewerActivity } from '../../support/viewer-activity.ts';

const deleteAccount = (user) => user.client.delete('/me').expect(204);

async function findTablesContaining(text) {
  const { rows } = await dependencies.db.$client.query(
    `select tablename from pg_tables where schemaname = 'public'
     and strpos(table_to_xml(format('%I.%I', schemaname, tablename), false, true, '')::text, $1) > 0`,
    [text],
  );
  return rows.map(({ tablename }) => tablename);
}

async function uploadImage({ client }) {
  const image = sharp({ create: { width: 16, height: 16, channels: 3, background: 'navy' } });
  const content = await image.png().toBuffer();
  return (await client.post('/images').send(content).expect(201)).body.imageKey;
}

it('revokes the tokens of every device', async () => {
  const viewer = await createViewer();
  const otherDeviceClient = createClient(await createSession(dependencies.db, viewer.id));

  await deleteAccount(viewer);

  expect((await otherDeviceClient.get('/me')).status).toBe(401);
});

it.each(['id', 'email', 'name'])("leaves the user's %s in no table", async (field) => {
  const { creator } = await createCreatorWithEpisode();
  const other = await createCreatorWithEpisode();
  await addViewerActivity(creator, other.episode);
  await creator.client.get('/feed');
  await sendReport(creator.client, other.episode);
  await createClient().post('/auth/code').send({ email: creator.email });
  const credit = { seriesId: other.series.id, role: 'music', creatorId: creator.id, sortIndex: 0 };
  await insertRow(credits, credit);
  for (const path of ['/blocks', '/likes', '/favorites', '/follows']) {
    await other.creator.client.post(path).send({ targetType: 'creator', targetId: creator.id });
  }
  expect(await findTablesContaining(creator[field])).not.toEqual([]);

  await deleteAccount(creator);

  expect(await findTablesContaining(creator[field])).toEqual([]);
});

it("deletes the user's series and everything that refers to them", async () => {
  const { creator, series, episode } = await createCreatorWithEpisode();
  await addViewerActivity(await createViewer(), episode);
  await addViewerActivity(creator, episode);

  await deleteAccount(creator);

  expect(await findTablesContaining(series.id)).toEqual([]);
  expect(await findTablesContaining(episode.id)).toEqual([]);
});

it("deletes the user's video, cover, avatar and unused images", async () => {
  const { creator, series, episode } = await createCreatorWithEpisode();
  const [avatarKey, coverKey] = await Promise.all([1, 2, 3].map(() => uploadImage(creator)));
  await creator.client.patch(`/creators/${creator.id}`).send({ avatarKey }).expect(200);
  await creator.client.patch(`/series/${series.id}`).send({ coverKey }).expect(200);
  await dependencies.storage.writeObject(episode.videoKey, Buffer.from('video'));

  await deleteAccount(creator);
  await runJobs();

  expect(await listStoredFiles()).toEqual([]);
});

it('subtracts the reactions of the user from the counts', async () => {
  const { creator, episode } = await createCreatorWithEpisode();
  const viewers = [await createViewer(), await createViewer()];
  for (const viewer of viewers) {
    await addViewerActivity(viewer, episode);
    await viewer.client.post('/follows').send({ targetType: 'creator', targetId: creator.id });
  }

  await deleteAccount(viewers[0]);

  const response = await createClient().get(`/episodes/${episode.id}`);
  expect(response.body).toMatchObject({
    likeCount: 1,
    series: { likeCount: 1, favoriteCount: 1, owner: { followerCount: 1 } },
  });
});

it("keeps the user's reports for review", async () => {
  const { episode } = await createCreatorWithEpisode();
  const viewer = await createViewer();
  await sendReport(viewer.client, episode);

  await deleteAccount(viewer);

  const response = await (await createModerator()).client.get('/moderation/queue');
  expect(response.body.items).toHaveLength(1);
});

it("keeps a moderator's decisions without the moderator", async () => {
  const { episode } = await createCreatorWithEpisode();
  const moderator = await createModerator();
  await sendReport(createClient(), episode);
  await sendDecision(moderator, episode, 'remove');

  await deleteAccount(moderator);

  const decisions = await dependencies.db.select().from(moderationDecisions);
  expect(decisions).toMatchObject([{ action: 'remove', moderatorId: null }]);
});

it('makes the creator name available again', async () => {
  const creator = await createCreator();
  const { client } = await createViewer();

  await deleteAccount(creator);

  const registration = { name: creator.name, bio: '', acceptsTerms: true };
  expect((await client.post('/creators').send(registration)).status).toBe(201);
});

it("concurrently deletes two creators who reacted to each other's work", async () => {
  const first = await createCreatorWithEpisode();
  const second = await createCreatorWithEpisode();
  await addViewerActivity(first.creator, second.episode);
  await addViewerActivity(second.creator, first.episode);

  await Promise.all([deleteAccount(first.creator), deleteAccount(second.creator)]);

  expect(await findTablesContaining('@example.com')).toEqual([]);
});
