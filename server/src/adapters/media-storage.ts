import type { Readable } from 'node:stream';

/** `<groupId>_<fileName>`. A group is the files of one episode or of one image. */
export const MEDIA_KEY_PATTERN =
  /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})_([a-z0-9-]{1,100}\.[a-z0-9]{1,5})$/;

export interface MediaStorage {
  /** Readers never see a partly written object. */
  writeObject(key: string, content: Buffer): Promise<void>;
  readObject(key: string): Promise<Readable>;
  deleteObject(key: string): Promise<void>;
  deleteGroup(groupId: string): Promise<void>;
}

export function createMediaKey(groupId: string, fileName: string): string {
  return `${groupId}_${fileName}`;
}

export function parseMediaKey(key: string): { groupId: string; fileName: string } {
  const [, groupId, fileName] = MEDIA_KEY_PATTERN.exec(key) ?? [];
  if (!groupId || !fileName) throw new Error(`key must be <uuid>_<fileName>, got "${key}"`);
  return { groupId, fileName };
}
