import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseMediaKey, type MediaStorage } from './media-storage.ts';

export function createDiskStorage(rootDirectory: string): MediaStorage {
  function getFilePath(key: string): string {
    const { groupId, fileName } = parseMediaKey(key);
    return path.resolve(rootDirectory, groupId, fileName);
  }

  return {
    async writeObject(key, content) {
      const filePath = getFilePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content);
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async readObject(key) {
      const file = await open(getFilePath(key));
      return file.createReadStream();
    },
    deleteObject: (key) => rm(getFilePath(key), { force: true }),
    deleteGroup: (groupId) =>
      rm(path.resolve(rootDirectory, groupId), { recursive: true, force: true }),
  };
}
