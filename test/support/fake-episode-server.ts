import { randomUUID } from 'node:crypto';
import { createFeedItem, createPage, createSeries } from './factories';
import { createErrorResponse, fakeApi } from './fake-api';

function createOffsetResponse(offsetBytes) {
  return new Response(null, { status: 204, headers: { 'Upload-Offset': String(offsetBytes) } });
}

/** Answers the editor's and the upload service's requests for one episode, and keeps its state. */
export function serveEpisode(episodeValues = {}, seriesValues = {}) {
  const series = createSeries({ canEdit: true, isOwner: true, ...seriesValues });
  const server = {
    series,
    episode: createFeedItem({
      series,
      number: 9,
      status: 'ready',
      publishedAt: null,
      ...episodeValues,
    }),
    upload: null,
    receivedBytes: Buffer.alloc(0),
    updateEpisode: (changes) => Object.assign(server.episode, changes),
    startUpload({ body }) {
      server.upload = { uploadId: randomUUID(), sizeBytes: body.sizeBytes };
      server.receivedBytes = Buffer.alloc(0);
      server.updateEpisode({ status: 'uploading', failureReason: null });
      return { uploadId: server.upload.uploadId };
    },
    appendChunk({ headers, body }) {
      if (headers['upload-id'] !== server.upload?.uploadId)
        return createErrorResponse(410, 'upload_superseded');
      if (Number(headers['upload-offset']) !== server.receivedBytes.length) {
        return createErrorResponse(409, 'upload_offset_mismatch');
      }
      server.receivedBytes = Buffer.concat([server.receivedBytes, body]);
      if (server.receivedBytes.length === server.upload.sizeBytes)
        server.updateEpisode({ status: 'processing' });
      return createOffsetResponse(server.receivedBytes.length);
    },
    /** Answers the second chunk request with `responder`, and the others normally. */
    interceptSecondChunk(responder) {
      fakeApi.respondTo('appendChunk', (request) =>
        fakeApi.getRequests('appendChunk').length === 2
          ? responder(request)
          : server.appendChunk(request),
      );
    },
    /** Never answers the second chunk request. */
    stallSecondChunk: () => server.interceptSecondChunk(() => new Promise(() => {})),
  };

  fakeApi.respondTo('getSeries', series);
  fakeApi.respondTo('listStudioEpisodes', { ...createPage(), nextNumber: 9 });
  fakeApi.respondTo('getEpisode', () => server.episode);
  fakeApi.respondTo('createEpisode', ({ body }) =>
    server.updateEpisode({ ...body, status: 'uploading' }),
  );
  fakeApi.respondTo('updateEpisode', ({ body }) => server.updateEpisode(body));
  fakeApi.respondTo('deleteEpisode');
  fakeApi.respondTo('publishEpisode', () => server.updateEpisode({ status: 'published' }));
  fakeApi.respondTo('scheduleEpisode', ({ body }) => server.updateEpisode(body));
  fakeApi.respondTo('cancelEpisodeSchedule', () => server.updateEpisode({ scheduledAt: null }));
  fakeApi.respondTo('startUpload', server.startUpload);
  fakeApi.respondTo('appendChunk', server.appendChunk);
  fakeApi.respondTo('getUploadOffset', () => createOffsetResponse(server.receivedBytes.length));
  return server;
}
