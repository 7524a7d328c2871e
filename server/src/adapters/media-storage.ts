import path from 'node:path';
import type { Readable } from 'node:stream';
import { HttpError } from '../http/errors.ts';

/** `<groupId>_<fileName>`. A group is the files of one episode or of one image. */
export const MEDIA_KEY_PATTERN =
  /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})_([a-z0-9-]{1,100}\.[a-z0-9]{1,5})$/;

const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.mp4': 'video/mp4',
};

/** Readers never see a partly written object. A write to a full store throws `storage_full`. */
export interface MediaStorage {
  writeObject(key: string, content: Buffer): Promise<void>;
  /** Like writeObject, without reading the file into memory. */
  importFile(key: string, sourcePath: string): Promise<void>;
  readObject(key: string): Promise<Readable>;
  /** A local file to send, or a short-lived URL to redirect to. */
  locateObject(key: string): Promise<{ filePath: string } | { url: string }>;
  deleteObject(key: string): Promise<void>;
  /** Deletes the whole group, or its files whose names start with `fileNamePrefix`. */
  deleteGroup(groupId: string, fileNamePrefix?: string): Promise<void>;
}

export function createMediaKey(groupId: string, fileName: string): string {
  return `${groupId}_${fileName}`;
}

export function parseMediaKey(key: string): { groupId: string; fileName: string } {
  const [, groupId, fileName] = MEDIA_KEY_PATTERN.exec(key) ?? [];
  if (!groupId || !fileName) throw new Error(`key must be <uuid>_<fileName>, got "${key}"`);
  return { groupId, fileName };
}

/** Undefined for an object that is never served, such as an upload chunk. */
export function getContentType(key: string): string | undefined {
  return CONTENT_TYPE_BY_EXTENSION[path.extname(key)];
}

export function createStorageFullError(): HttpError {
  return new HttpError('storage_full', 'The media storage has no free space');
}
