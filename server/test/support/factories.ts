import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createMediaKey } from '../../src/adapters/media-storage.ts';
import * as tables from '../../src/db/schema/index.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { refreshSeriesTotals } from '../../src/modules/series/refresh-series-totals.ts';
import { createNameValues, createTitleValues } from '../../src/text.ts';
import { createClient, dependencies } from './test-server.ts';

// Factories insert rows directly, so that a test's only requests are the ones that it is about.

let sequenceNumber = 0;

export async function insertRow(table, values) {
  const [row] = await dependencies.db.insert(table).values(values).returning();
  return row;
}

/** A signed-in user, with a `client` that sends their token. */
export async function createViewer(values = {}) {
  const email = `user${++sequenceNumber}@example.com`;
  const user = await insertRow(tables.users, { email, displayName: 'Viewer', ...values });
  const token = await createSession(dependencies.db, user.id);
  return { ...user, token, client: createClient(token) };
}

export async function createCreator({ name = `Creator ${++sequenceNumber}`, ...values } = {}) {
  const user = await createViewer({ isCreator: true });
  await insertRow(tables.creatorProfiles, {
    userId: user.id,
    ...createNameValues(name),
    ...values,
  });
  return { ...user, type: 'creator', name };
}

export function addMember(production, creator, { status = 'active', ...values } = {}) {
  return insertRow(tables.productionMembers, {
    productionId: production.id,
    userId: creator.id,
    status,
    joinedAt: status === 'active' ? new Date() : null,
    ...values,
  });
}

export async function createProduction(
  owner,
  { name = `Production ${++sequenceNumber}`, ...values } = {},
) {
  const production = await insertRow(tables.productions, {
    ownerId: owner.id,
    ...createNameValues(name),
    ...values,
  });
  await addMember(production, owner);
  return { ...production, type: 'production' };
}

/** `owner` is a creator or a production. */
export function createSeries(
  owner,
  { title = `Series ${++sequenceNumber}`, tags = [], ...values } = {},
) {
  return insertRow(tables.series, {
    ownerType: owner.type,
    ownerId: owner.id,
    ...createTitleValues(title, tags),
    ...values,
  });
}

/** A published 60 s episode by default. Its media keys have no files. */
export async function createEpisode(series, { status = 'published', ...values } = {}) {
  const { db } = dependencies;
  const id = randomUUID();
  const number = (await db.$count(tables.episodes, eq(tables.episodes.seriesId, series.id))) + 1;
  const media = {
    videoKey: createMediaKey(id, 'video.mp4'),
    poster: {
      key: createMediaKey(id, 'poster.jpg'),
      thumbnailKey: createMediaKey(id, 'poster-thumbnail.jpg'),
      blurhash: '00TI:j',
    },
    width: 720,
    height: 1280,
    durationSec: 60,
  };
  const episode = await insertRow(tables.episodes, {
    id,
    seriesId: series.id,
    number,
    title: `Episode ${number}`,
    status,
    publishedAt: status === 'published' ? new Date() : null,
    failureReason: status === 'failed' ? { code: 'decode_failed' } : null,
    ...(['ready', 'published'].includes(status) && media),
    ...values,
  });
  await refreshSeriesTotals(db, series.id);
  return episode;
}

export async function createCreatorWithEpisode(episodeValues = {}, seriesValues = {}) {
  const creator = await createCreator();
  const series = await createSeries(creator, seriesValues);
  return { creator, series, episode: await createEpisode(series, episodeValues) };
}
