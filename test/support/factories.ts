import { randomUUID } from 'node:crypto';

const TIMESTAMP = '2026-01-15T12:00:00.000Z';

export function createPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export function createUser(values = {}) {
  return {
    id: randomUUID(),
    email: 'mio@example.com',
    displayName: 'Mio',
    isCreator: false,
    isModerator: false,
    createdAt: TIMESTAMP,
    ...values,
  };
}

export function createProfileSummary(values = {}) {
  return {
    type: 'creator',
    id: randomUUID(),
    name: 'Aoi',
    avatar: null,
    followerCount: 0,
    isFollowed: false,
    ...values,
  };
}

export function createProfile(values = {}) {
  return createProfileSummary({
    bio: '',
    likeCount: 0,
    favoriteCount: 0,
    seriesCount: 0,
    isLiked: false,
    isFavorited: false,
    isBlocked: false,
    ...values,
  });
}

export function createProduction(values = {}) {
  const owner = createProfileSummary();
  return createProfile({
    type: 'production',
    name: 'Kumo Studio',
    ownerId: owner.id,
    members: [owner],
    membershipStatus: null,
    invitedCreators: [],
    requestingCreators: [],
    ...values,
  });
}

export function createSeriesSummary(values = {}) {
  return {
    id: randomUUID(),
    title: 'Night Train',
    tags: [],
    status: 'published',
    cover: null,
    owner: createProfileSummary(),
    episodeCount: 1,
    totalDurationSec: 60,
    likeCount: 0,
    favoriteCount: 0,
    isFavorited: false,
    isFollowed: false,
    ...values,
  };
}

export function createSeries(values = {}) {
  return createSeriesSummary({
    synopsis: '',
    hasCover: false,
    credits: [],
    canEdit: false,
    isOwner: false,
    resumeEpisode: null,
    ...values,
  });
}

export function createFeedItem({
  id = randomUUID(),
  number = 1,
  series = createSeriesSummary(),
  ...values
} = {}) {
  return {
    id,
    seriesId: series.id,
    series,
    number,
    title: `Episode ${number}`,
    status: 'published',
    visibility: 'public',
    moderationState: 'visible',
    failureReason: null,
    videoUrl: `http://api.test/media/${id}_video.mp4`,
    dataSaverVideoUrl: null,
    poster: {
      url: `http://api.test/media/${id}_poster.jpg`,
      thumbnailUrl: `http://api.test/media/${id}_thumbnail.jpg`,
      blurhash: '00TI:j',
    },
    width: 720,
    height: 1280,
    durationSec: 60,
    subtitleLanguages: [],
    likeCount: 0,
    isLiked: false,
    progress: null,
    nextEpisode: null,
    startEpisode: null,
    scheduledAt: null,
    publishedAt: TIMESTAMP,
    ...values,
  };
}
