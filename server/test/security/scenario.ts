import { randomUUID } from 'node:crypto';
import * as tables from '../../src/db/schema/index.ts';
import { sendSignInCode } from '../../src/modules/auth/sign-in-codes.ts';
import {
  addMember,
  createCreator,
  createEpisode,
  createProduction,
  createSeries,
  createViewer,
  insertRow,
} from '../support/factories.ts';
import { createModerator } from '../support/moderation.ts';
import { createClient, dependencies } from '../support/test-server.ts';

export const ROLES = ['signedOut', 'viewer', 'creator', 'invited', 'member', 'owner', 'moderator'];

async function createUsers() {
  const [viewer, creator, invited, member, otherMember, owner, moderator] = await Promise.all([
    createViewer(),
    createCreator(),
    createCreator(),
    createCreator(),
    createCreator(),
    createCreator(),
    createModerator(),
  ]);
  const signedOut = { client: createClient() };
  return { signedOut, viewer, creator, invited, member, otherMember, owner, moderator };
}

async function createEpisodeWithFiles(series, values = {}) {
  const episode = await createEpisode(series, values);
  await Promise.all([
    dependencies.storage.writeObject(episode.videoKey, Buffer.from('video')),
    insertRow(tables.subtitles, { episodeId: episode.id, language: 'en', cues: [] }),
  ]);
  return episode;
}

/**
 * A user for each role, and a production whose series has an episode in each state. The user
 * `creator` is unrelated to the production.
 */
export async function createScenario() {
  const users = await createUsers();
  const production = await createProduction(users.owner);
  const series = await createSeries(production, { title: 'Night Train', tags: ['fantasy'] });
  const [draftSeries, readyEpisode, uploadingEpisode, hiddenEpisode] = await Promise.all([
    createSeries(production),
    createEpisodeWithFiles(series, { number: 1, status: 'ready' }),
    createEpisode(series, { number: 2, status: 'uploading' }),
    createEpisodeWithFiles(series, { number: 3, moderationState: 'hidden' }),
  ]);
  const publicEpisode = await createEpisodeWithFiles(series);
  const uploadId = randomUUID();

  await Promise.all([
    addMember(production, users.member),
    addMember(production, users.otherMember),
    addMember(production, users.invited, { status: 'invited' }),
    insertRow(tables.uploads, { id: uploadId, episodeId: uploadingEpisode.id, sizeBytes: 5 }),
    insertRow(tables.credits, {
      seriesId: series.id,
      role: 'music',
      creatorId: users.invited.id,
      sortIndex: 0,
    }),
    insertRow(tables.reports, {
      episodeId: hiddenEpisode.id,
      reporterKey: users.viewer.id,
      reason: 'spam',
      episodeTitle: hiddenEpisode.title,
      seriesTitle: series.title,
      ownerName: production.name,
    }),
    sendSignInCode(dependencies, { email: users.viewer.email, language: 'en' }),
  ]);

  return {
    users,
    production,
    series,
    draftSeries,
    publicEpisode,
    readyEpisode,
    uploadingEpisode,
    hiddenEpisode,
    uploadId,
    signInCode: dependencies.mailer.getLatestCode(users.viewer.email),
  };
}
