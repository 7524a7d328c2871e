import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createStorageFullError, parseMediaKey, type MediaStorage } from './media-storage.ts';

function hasErrorCode(error: unknown, ...codes: unknown[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(error.code);
}

async function flushFile(filePath: string): Promise<void> {
  const file = await open(filePath, 'r+');
  await file.sync().finally(() => file.close());
}

async function writeAtomically(
  filePath: string,
  writeContent: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeContent(temporaryPath);
    // Without this, a power failure could truncate a file that the database already refers to.
    await flushFile(temporaryPath);
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw hasErrorCode(error, 'ENOSPC', 'EDQUOT') ? createStorageFullError() : error;
  }
}

async function listFileNames(directory: string): Promise<string[]> {
  try {
    return await readdir(directory);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return [];
    throw error;
  }
}

export function createDiskStorage(rootDirectory: string): MediaStorage {
  function getFilePath(key: string): string {
    const { groupId, fileName } = parseMediaKey(key);
    return path.resolve(rootDirectory, groupId, fileName);
  }

  return {
    writeObject: (key, content) =>
      writeAtomically(getFilePath(key), (temporaryPath) => writeFile(temporaryPath, content)),
    importFile: (key, sourcePath) =>
      writeAtomically(getFilePath(key), (temporaryPath) => copyFile(sourcePath, temporaryPath)),
    async readObject(key) {
      const file = await open(getFilePath(key));
      return file.createReadStream();
    },
    locateObject: (key) => Promise.resolve({ filePath: getFilePath(key) }),
    deleteObject: (key) => rm(getFilePath(key), { force: true }),
    async deleteGroup(groupId, fileNamePrefix) {
      const directory = path.resolve(rootDirectory, groupId);
      if (!fileNamePrefix) return rm(directory, { recursive: true, force: true });
      const fileNames = await listFileNames(directory);
      for (const fileName of fileNames.filter((name) => name.startsWith(fileNamePrefix))) {
        await rm(path.join(directory, fileName), { force: true });
      }
    },
  };
}
