import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileAccess, LocalFile } from '@/types/native-modules';

// The system can purge the cache directory, where the picker and the compressor write.
const storageDirectory = new Directory(Paths.document, 'uploads');

function createLocalFile(file: File): LocalFile {
  if (!file.exists) throw new Error(`File ${file.uri} does not exist`);
  return {
    uri: file.uri,
    sizeBytes: file.size,
    // File.slice() would read the whole file into memory.
    async readBytes(offsetBytes, lengthBytes) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offsetBytes;
        return handle.readBytes(lengthBytes);
      } finally {
        handle.close();
      }
    },
  };
}

export const fileAccess: FileAccess = {
  openFile: async (uri) => createLocalFile(new File(uri)),
  async storeFile(sourceUri, name) {
    const destination = new File(storageDirectory, name);
    storageDirectory.create({ idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
    return createLocalFile(destination);
  },
  openStoredFile: async (name) => createLocalFile(new File(storageDirectory, name)),
  listStoredFiles: async () =>
    storageDirectory.exists ? storageDirectory.list().map((file) => file.name) : [],
  deleteStoredFile: async (name) => new File(storageDirectory, name).delete(),
};
