import type { PhotoFolder } from '@kwian/app/src/domain/photos';

/** Each app in each tab is a phone of its own, but the browser's caches are shared by the origin. */
function getCacheName(folderName: string): string {
  const key = `photo-folder:${location.pathname}:${folderName}`;
  const cacheName = sessionStorage.getItem(key) ?? crypto.randomUUID();
  sessionStorage.setItem(key, cacheName);
  return cacheName;
}

/** Keeps photos in the browser's Cache Storage, which outlives a reload. */
export function createBrowserFolder(folderName: string): PhotoFolder {
  const openCache = (): Promise<Cache> => caches.open(getCacheName(folderName));
  return {
    async listIds() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async find(id) {
      const response = await (await openCache()).match(`/${id}`);
      return response
        ? { uri: URL.createObjectURL(await response.blob()) }
        : null;
    },
    async save(id, photo) {
      const blob = await (await fetch(photo.uri)).blob();
      await (await openCache()).put(`/${id}`, new Response(blob));
      return photo;
    },
    remove: async id => void (await (await openCache()).delete(`/${id}`)),
    clear: async () => void (await caches.delete(getCacheName(folderName))),
  };
}
