import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@kwian/core/limits';
import { getFileSize, Image } from 'react-native-compressor';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { Photos, PickResult } from '../../domain/photos';
import { askForCamera } from './permissions';
import { createPhotoFolder, removePath } from './photoFolder';

const EDGES = { maxWidth: MAX_PHOTO_EDGE_PX, maxHeight: MAX_PHOTO_EDGE_PX };

// The compressor hands back any original that it cannot shrink, so the picker must
// already keep to the edges. A quality below 1 makes it turn HEIC into JPEG.
const PICKING = { mediaType: 'photo', quality: 0.9, ...EDGES } as const;

// The compressor takes no target in bytes. On iOS it encodes each result again at a
// quality of its own, so only a shorter edge is sure to shrink a detailed photo.
const COMPRESSION_STEPS = [
  { edgePx: MAX_PHOTO_EDGE_PX, quality: 0.8 },
  { edgePx: MAX_PHOTO_EDGE_PX, quality: 0.6 },
  { edgePx: 1280, quality: 0.6 },
  { edgePx: 1024, quality: 0.6 },
  { edgePx: 800, quality: 0.5 },
  // Under MAX_PHOTO_BYTES even at three bytes a pixel.
  { edgePx: 560, quality: 0.5 },
];

const getFileName = (uri: string): string =>
  uri.slice(uri.lastIndexOf('/') + 1);

function toPickResult(response: ImagePickerResponse): PickResult {
  if (response.didCancel) return { outcome: 'cancelled' };
  if (response.errorCode === 'permission') return { outcome: 'denied' };
  const photos = response.assets?.flatMap(({ uri }) => (uri ? [{ uri }] : []));
  return photos?.length
    ? { outcome: 'picked', photos }
    : { outcome: 'unavailable' };
}

export const photos: Photos = {
  async pick(source, limit) {
    if (source === 'gallery') {
      // To the picker, a limit of 0 means none.
      const selectionLimit = Math.max(1, limit);
      return toPickResult(
        await launchImageLibrary({ ...PICKING, selectionLimit }),
      );
    }
    const access = await askForCamera();
    return access === 'granted'
      ? toPickResult(await launchCamera(PICKING))
      : { outcome: access };
  },

  removePicked: ({ uri }) => removePath(uri),

  async compress(photo) {
    for (const { edgePx, quality } of COMPRESSION_STEPS) {
      const uri = await Image.compress(photo.uri, {
        compressionMethod: 'auto',
        output: 'jpg',
        quality,
        maxWidth: edgePx,
        maxHeight: edgePx,
      });
      // Android answers "" for a file that it cannot measure, which is NaN here.
      const bytes = parseInt(await getFileSize(uri), 10);
      if (bytes <= MAX_PHOTO_BYTES) return { uri };
      if (getFileName(uri) !== getFileName(photo.uri)) await removePath(uri);
    }
    throw new Error(
      `The photo exceeds ${MAX_PHOTO_BYTES} bytes after every compression step`,
    );
  },

  toFormData({ uri }) {
    const form = new FormData();
    form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return Promise.resolve(form);
  },

  draftFolder: createPhotoFolder(`${DocumentDirectoryPath}/draft-photos`),
  thumbnailFolder: createPhotoFolder(`${CachesDirectoryPath}/lot-thumbnails`),
};
