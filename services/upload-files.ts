import { findUpload, type Upload } from '@/store/upload-store';
import type { FileAccess } from '@/types/native-modules';

/** The video cannot be stored on this device or read from it, so a retry would not help. */
export class VideoFileError extends Error {}

export function throwVideoFileError(cause: unknown): never {
  throw new VideoFileError(`Cannot access the video file: ${String(cause)}`);
}

export function getStoredFileNames({
  localId,
  fileExtension,
}: Pick<Upload, 'localId' | 'fileExtension'>) {
  return {
    original: `${localId}_original${fileExtension}`,
    compressed: `${localId}_compressed.mp4`,
    thumbnail: `${localId}_thumbnail.jpg`,
  };
}

function getLocalId(storedFileName: string): string {
  return storedFileName.slice(0, storedFileName.indexOf('_'));
}

/** A file that cannot be deleted is left for `deleteOrphanedFiles`. */
async function deleteMatchingFiles(
  fileAccess: FileAccess,
  matchesLocalId: (localId: string) => boolean,
): Promise<void> {
  const names = await fileAccess.listStoredFiles();
  const matchingNames = names.filter((name) => matchesLocalId(getLocalId(name)));
  await Promise.allSettled(matchingNames.map((name) => fileAccess.deleteStoredFile(name)));
}

export function deleteUploadFiles(fileAccess: FileAccess, upload: Upload): Promise<void> {
  return deleteMatchingFiles(fileAccess, (localId) => localId === upload.localId);
}

/** Deletes the files that belong to no upload, which remain when the app is killed mid-cleanup. */
export function deleteOrphanedFiles(fileAccess: FileAccess): Promise<void> {
  return deleteMatchingFiles(fileAccess, (localId) => !findUpload(localId));
}
