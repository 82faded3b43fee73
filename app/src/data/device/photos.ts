import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@kwian/core/limits';
import { getFileSize, Image } from 'react-native-compressor';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { Photos, PickResult } from '../../domain/photos';
import { askForCamera } from './permissions';

const EDGES = { maxWidth: MAX_PHOTO_EDGE_PX, maxHeight: MAX_PHOTO_EDGE_PX };

// The compressor hands back any original that it cannot shrink, so the picker must
// already keep to the edges. A quality below 1 makes it turn HEIC into JPEG.
const PICKING = { mediaType: 'photo', quality: 0.9, ...EDGES } as const;

// The compressor takes no target in bytes.
const QUALITIES = [0.8, 0.65, 0.5, 0.35, 0.2];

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

  async compress(photo) {
    for (const quality of QUALITIES) {
      const uri = await Image.compress(photo.uri, {
        compressionMethod: 'auto',
        output: 'jpg',
        quality,
        ...EDGES,
      });
      // Android answers "" for a file that it cannot measure, which is NaN here.
      const bytes = parseInt(await getFileSize(uri), 10);
      if (bytes <= MAX_PHOTO_BYTES) return { uri };
    }
    throw new Error('The photo stays too large at the lowest quality');
  },

  toFormData({ uri }) {
    const form = new FormData();
    form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return Promise.resolve(form);
  },
};
