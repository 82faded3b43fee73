import {
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFolder } from '../../domain/photos';

const EXTENSION = '.jpg';

/** `unlink` rejects a path that does not exist. It deletes a directory with its contents. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export function createPhotoFolder(directory: string): PhotoFolder {
  const getPath = (id: string): string => `${directory}/${id}${EXTENSION}`;
  const getUri = (id: string): string => `file://${getPath(id)}`;

  return {
    async listIds() {
      const names = (await exists(directory)) ? await readdir(directory) : [];
      return names.map(name => name.replace(EXTENSION, ''));
    },

    find: async id =>
      (await exists(getPath(id))) ? { uri: getUri(id) } : null,

    async save(id, { uri }) {
      await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
      if (uri.startsWith('data:')) {
        // Written aside first, so that a killed app leaves no truncated photo.
        const partialPath = `${getPath(id)}.partial`;
        await writeFile(partialPath, uri.slice(uri.indexOf(',') + 1), 'base64');
        await moveFile(partialPath, getPath(id));
      } else {
        await moveFile(uri, getPath(id));
      }
      return { uri: getUri(id) };
    },

    remove: id => removePath(getPath(id)),
    clear: () => removePath(directory),
  };
}
