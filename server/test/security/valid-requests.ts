import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createMediaUrl } from '../../src/modules/media/media-urls.ts';
import { dependencies } from '../support/test-server.ts';
import { getOperation, sendRequest } from './operations.ts';

const IMAGE = await sharp({ create: { width: 16, height: 16, channels: 3, background: 'navy' } })
  .png()
  .toBuffer();
const SUBTITLES = Buffer.from('1\n00:00:01,000 --> 00:00:02,000\nHello\n');

function createSignedMediaRequest(key) {
  const { searchParams } = new URL(createMediaUrl(dependencies.config, key, 'signed'));
  return { params: { key }, query: Object.fromEntries(searchParams) };
}

/** The operations that need more than the default path parameters. */
function createRequestsByOperationId(scenario) {
  const { users, production, series, publicEpisode, hiddenEpisode } = scenario;
  const readyParams = { episodeId: scenario.readyEpisode.id };
  const uploadParams = { episodeId: scenario.uploadingEpisode.id };
  const episodeTarget = { targetType: 'episode', targetId: publicEpisode.id };
  const seriesTarget = { targetType: 'series', targetId: series.id };
  const creatorTarget = { targetType: 'creator', targetId: users.otherMember.id };
  const profileBody = { name: randomUUID().slice(0, 30), bio: '' };
  const seriesBody = {
    title: 'Sky Whale',
    synopsis: '',
    tags: ['fantasy'],
    owner: { type: 'production', id: production.id },
    credits: [{ role: 'voice', creatorId: users.creator.id }],
  };

  return {
    sendSignInCode: { body: { email: users.viewer.email } },
    verifySignInCode: { body: { email: users.viewer.email, code: scenario.signInCode } },
    updateCurrentUser: { body: { displayName: 'Mio' } },

    searchCatalog: { query: { type: 'series', q: 'night' } },
    listDiscoverySeries: { query: { list: 'trending' } },
    addLike: { body: episodeTarget },
    removeLike: { query: episodeTarget },
    addFavorite: { body: seriesTarget },
    removeFavorite: { query: seriesTarget },
    addFollow: { body: seriesTarget },
    removeFollow: { query: seriesTarget },
    recordWatchEvent: { body: { episodeId: publicEpisode.id, watchedSec: 10 } },
    markNotificationsRead: { body: {} },

    registerCreator: { body: { ...profileBody, acceptsTerms: true } },
    updateCreator: { body: profileBody },
    createProduction: { body: profileBody },
    updateProduction: { body: profileBody },
    inviteCreator: { body: { creatorId: users.creator.id } },
    removeMember: { params: { productionId: production.id, creatorId: users.otherMember.id } },
    transferOwnership: { body: { creatorId: users.member.id } },

    createSeries: { body: seriesBody },
    updateSeries: { body: seriesBody },
    createEpisode: { body: { title: 'Departure' } },
    updateEpisode: { body: { title: 'Departure' } },
    publishEpisode: { params: readyParams },
    scheduleEpisode: { params: readyParams, body: { scheduledAt: '2999-01-01T00:00:00Z' } },
    cancelEpisodeSchedule: { params: readyParams },

    startUpload: { params: uploadParams, body: { sizeBytes: 5 } },
    getUploadOffset: { params: uploadParams },
    appendChunk: {
      params: uploadParams,
      headers: { 'upload-id': scenario.uploadId, 'upload-offset': 0 },
      body: Buffer.from('video'),
    },
    uploadImage: { body: IMAGE },
    saveSubtitleTrack: { body: SUBTITLES },
    getMedia: createSignedMediaRequest(scenario.readyEpisode.videoKey),

    reportEpisode: { body: { episodeId: publicEpisode.id, reason: 'spam' } },
    recordModerationDecision: { body: { episodeId: hiddenEpisode.id, action: 'restore' } },
    blockProfile: { body: creatorTarget },
    unblockProfile: { query: creatorTarget },
  };
}

/** `target` is the name of a series or episode of the scenario that replaces the default one. */
export function createValidRequest(scenario, operationId, target = undefined) {
  const defaultParams = {
    creatorId: scenario.users.owner.id,
    productionId: scenario.production.id,
    seriesId: scenario.series.id,
    episodeId: scenario.publicEpisode.id,
    language: 'en',
    tag: 'fantasy',
  };
  const request = { params: defaultParams, ...createRequestsByOperationId(scenario)[operationId] };
  if (!target) return request;

  const { id, videoKey } = scenario[target];
  const params = { ...defaultParams, seriesId: id, episodeId: id, key: videoKey };
  return { params, body: request.body };
}

export function sendValidRequest(scenario, role, operationId, target = undefined) {
  const request = createValidRequest(scenario, operationId, target);
  return sendRequest(scenario.users[role].client, getOperation(operationId), request);
}
