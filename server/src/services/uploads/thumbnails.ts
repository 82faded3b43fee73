import { readFile } from 'node:fs/promises';
import { MAX_THUMBNAIL_BYTES } from '@kwian/core/contract/services/uploads';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { encodeJpeg } from './reencode';

const THUMBNAIL_EDGE_PX = 280;
const MAX_CACHED_BYTES = 32_000_000;

/** Separate from the uploads' queue, so that a reader does not wait for a burst of them. */
const resizeQueue = pLimit(1);

async function createThumbnail(photoPath: string): Promise<Buffer> {
  const square = sharp(await readFile(photoPath)).resize(
    THUMBNAIL_EDGE_PX,
    THUMBNAIL_EDGE_PX,
    { withoutEnlargement: true },
  );
  return encodeJpeg(square, MAX_THUMBNAIL_BYTES);
}

/** Thumbnails by the path of their photo. They are made on demand and never reach the disk or a backup. */
export const thumbnailCache = new LRUCache<string, Buffer>({
  maxSize: MAX_CACHED_BYTES,
  sizeCalculation: thumbnail => thumbnail.length,
  fetchMethod: photoPath => resizeQueue(createThumbnail, photoPath),
});
