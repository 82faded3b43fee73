import type { LocalPhoto, Photos } from '@kwian/app/src/domain/photos';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@kwian/core/limits';
import { currentConditions } from '../handset';
import { createBrowserFolder } from './photoFolder';

const QUALITIES = [0.8, 0.6, 0.4, 0.2];

const asPhoto = (blob: Blob): LocalPhoto => ({
  uri: URL.createObjectURL(blob),
});

const blobOf = async ({ uri }: LocalPhoto): Promise<Blob> =>
  (await fetch(uri)).blob();

function chooseFiles(multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    accept: 'image/*',
    hidden: true,
    multiple,
  });
  document.body.append(input);
  return new Promise(resolve => {
    const finish = (): void => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

async function drawWithinLimit(photo: LocalPhoto): Promise<OffscreenCanvas> {
  const image = await createImageBitmap(await blobOf(photo));
  const longEdge = Math.max(image.width, image.height);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / longEdge);
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** The file chooser plays both camera and gallery. */
export const browserPhotos: Photos = {
  async pick(source, limit) {
    const access = currentConditions()[source];
    if (access !== 'allowed') return { outcome: access };
    const files = await chooseFiles(source === 'gallery' && limit > 1);
    return files.length > 0
      ? { outcome: 'picked', photos: files.map(asPhoto) }
      : { outcome: 'cancelled' };
  },

  removePicked: ({ uri }) => Promise.resolve(URL.revokeObjectURL(uri)),

  async compress(photo) {
    const canvas = await drawWithinLimit(photo);
    for (const quality of QUALITIES) {
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      if (jpeg.size <= MAX_PHOTO_BYTES) return asPhoto(jpeg);
    }
    throw new Error('The photo stays too large at the lowest quality');
  },

  async toFormData(photo) {
    const form = new FormData();
    form.append('file', await blobOf(photo), 'photo.jpg');
    return form;
  },

  draftFolder: createBrowserFolder('drafts'),
  thumbnailFolder: createBrowserFolder('thumbnails'),
};
