import { randomUUID } from 'node:crypto';
import { fakeFiles } from './fake-file-access';

export const COMPRESSED_VIDEO = Buffer.from('compressed video');

export function writeTemporaryFile(content, extension = '.mp4') {
  const uri = `file:///cache/${randomUUID()}${extension}`;
  fakeFiles.set(uri, content);
  return uri;
}

export const fakeVideoTools = {
  getDurationSec: (asset) => (asset.duration ?? 0) / 1000,
  createThumbnail: jest.fn(async () => writeTemporaryFile(Buffer.from('thumbnail'), '.jpg')),
  compressVideo: jest.fn(async () => writeTemporaryFile(COMPRESSED_VIDEO)),
};
