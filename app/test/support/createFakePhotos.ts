import { jest } from '@jest/globals';
import type { LocalPhoto, Photos } from '../../src/domain/photos';

function createFakeFolder() {
  const files = new Map<string, LocalPhoto>();
  return {
    files,
    listIds: () => Promise.resolve([...files.keys()]),
    find: (id: string) => Promise.resolve(files.get(id) ?? null),
    save(id: string, photo: LocalPhoto) {
      files.set(id, photo);
      return Promise.resolve(photo);
    },
    remove: (id: string) => Promise.resolve(void files.delete(id)),
    clear: () => Promise.resolve(files.clear()),
  };
}

export const createFakePhotos = () => ({
  pick: jest.fn<Photos['pick']>().mockResolvedValue({
    outcome: 'picked',
    photos: [{ uri: 'file:///photo.jpg' }],
  }),
  removePicked: jest.fn<Photos['removePicked']>().mockResolvedValue(),
  compress: jest.fn<Photos['compress']>(photo => Promise.resolve(photo)),
  toFormData: () => Promise.resolve(new FormData()),
  draftFolder: createFakeFolder(),
  thumbnailFolder: createFakeFolder(),
});
