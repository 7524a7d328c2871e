import type { FileAccess, LocalFile } from '@/types/native-modules';

// Cache Storage outlasts a reload, as the phone's document directory outlasts a relaunch.
const openCache = () => caches.open('uploads');

async function createLocalFile(response: Response): Promise<LocalFile> {
  const blob = await response.blob();
  return {
    uri: URL.createObjectURL(blob),
    sizeBytes: blob.size,
    readBytes: async (offsetBytes, lengthBytes) =>
      new Uint8Array(await blob.slice(offsetBytes, offsetBytes + lengthBytes).arrayBuffer()),
  };
}

export const fileAccess: FileAccess = {
  openFile: (uri) => fetch(uri).then(createLocalFile),
  async storeFile(sourceUri, name) {
    const cache = await openCache();
    await cache.put(`/${name}`, await fetch(sourceUri));
    return fileAccess.openStoredFile(name);
  },
  async openStoredFile(name) {
    const response = await caches.match(`/${name}`);
    if (!response) throw new Error(`Stored file ${name} does not exist`);
    return createLocalFile(response);
  },
  async listStoredFiles() {
    const cache = await openCache();
    const requests = await cache.keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },
  async deleteStoredFile(name) {
    const cache = await openCache();
    await cache.delete(`/${name}`);
  },
};
