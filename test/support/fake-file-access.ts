const STORAGE_URI = 'file:///documents/uploads/';

/** The content of each file on the device, by URI. */
export const fakeFiles = new Map();

export const readFakeFile = jest.fn(async (uri, offsetBytes, lengthBytes) =>
  fakeFiles.get(uri).subarray(offsetBytes, offsetBytes + lengthBytes),
);

export const fakeFileAccess = {
  async openFile(uri) {
    if (!fakeFiles.has(uri)) throw new Error(`File ${uri} does not exist`);
    return {
      uri,
      sizeBytes: fakeFiles.get(uri).length,
      readBytes: (offsetBytes, lengthBytes) => readFakeFile(uri, offsetBytes, lengthBytes),
    };
  },
  async storeFile(sourceUri, name) {
    fakeFiles.set(STORAGE_URI + name, fakeFiles.get(sourceUri));
    fakeFiles.delete(sourceUri);
    return fakeFileAccess.openStoredFile(name);
  },
  openStoredFile: (name) => fakeFileAccess.openFile(STORAGE_URI + name),
  listStoredFiles: async () =>
    [...fakeFiles.keys()]
      .filter((uri) => uri.startsWith(STORAGE_URI))
      .map((uri) => uri.slice(STORAGE_URI.length)),
  deleteStoredFile: async (name) => void fakeFiles.delete(STORAGE_URI + name),
};

beforeEach(() => fakeFiles.clear());
