import { Directory, File, Paths } from 'expo-file-system';
import { fileAccess } from '@/native/file-access';

// jest-expo replaces the native side of expo-file-system with the library's in-memory one.
function writeCacheFile(bytes) {
  const file = new File(Paths.cache, 'picked.mov');
  file.create({ overwrite: true });
  file.write(Uint8Array.from(bytes));
  return file.uri;
}

afterEach(() => {
  const storageDirectory = new Directory(Paths.document, 'uploads');
  if (storageDirectory.exists) storageDirectory.delete();
  jest.restoreAllMocks();
});

it('moves a stored file from the cache to the document directory', async () => {
  const cacheUri = writeCacheFile([1, 2, 3]);

  const storedFile = await fileAccess.storeFile(cacheUri, 'video.mov');

  expect(storedFile.uri).toContain(Paths.document.uri);
  expect(new File(cacheUri).exists).toBe(false);
});

it('replaces a stored file of the same name', async () => {
  await fileAccess.storeFile(writeCacheFile([1, 2, 3]), 'video.mov');

  await fileAccess.storeFile(writeCacheFile([4]), 'video.mov');

  expect(await fileAccess.openStoredFile('video.mov')).toHaveProperty('sizeBytes', 1);
});

it.each([
  [1, 2, [11, 12]],
  [3, 8, [13, 14]],
])('reads at offset %i up to %i bytes', async (offsetBytes, lengthBytes, expectedBytes) => {
  const file = await fileAccess.openFile(writeCacheFile([10, 11, 12, 13, 14]));

  expect([...(await file.readBytes(offsetBytes, lengthBytes))]).toEqual(expectedBytes);
});

it('closes the handle of a read that fails', async () => {
  const file = await fileAccess.openFile(writeCacheFile([1]));
  const handle = {
    close: jest.fn(),
    readBytes() {
      throw new Error('I/O error');
    },
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);

  await expect(file.readBytes(0, 1)).rejects.toThrow('I/O error');

  expect(handle.close).toHaveBeenCalledTimes(1);
});

it('rejects a stored file that does not exist', async () => {
  await expect(fileAccess.openStoredFile('missing.mov')).rejects.toThrow('does not exist');
});

it('lists nothing before the first file is stored', async () => {
  expect(await fileAccess.listStoredFiles()).toEqual([]);
});

it('deletes only the named file', async () => {
  await fileAccess.storeFile(writeCacheFile([1]), 'first.mov');
  await fileAccess.storeFile(writeCacheFile([2]), 'second.mov');

  await fileAccess.deleteStoredFile('first.mov');

  expect(await fileAccess.listStoredFiles()).toEqual(['second.mov']);
});
