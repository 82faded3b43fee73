import { uploadRefusals } from '@kwian/core/contract/refusals/uploads';
import { MAX_UPLOAD_PIXELS } from '@kwian/core/contract/services/uploads';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@kwian/core/limits';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

// The last of these brings even pure noise under the byte limit.
const JPEG_QUALITIES = [82, 60, 40, 20, 5];
export const MAX_WAITING_BYTES = 200_000_000;
// JPEG, PNG and WebP, in hex. No other decoder (SVG, TIFF, HEIF) ever sees an upload.
const SIGNATURES = /^(?:ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

sharp.concurrency(1);
sharp.cache(false);

const encodeQueue = pLimit(1);
let waitingBytes = 0;

/**
 * An upright JPEG within the photo limits, free of all metadata. Photos are
 * encoded one at a time, so that a burst of them leaves the other cores to bids.
 */
export async function reencode(file: Buffer): Promise<Buffer> {
  if (!SIGNATURES.test(file.toString('hex', 0, 12))) refuseUnreadable();
  if (waitingBytes + file.length > MAX_WAITING_BYTES)
    throw uploadRefusals.uploads_busy();
  waitingBytes += file.length;
  try {
    return await encodeQueue(toJpeg, file);
  } finally {
    waitingBytes -= file.length;
  }
}

function refuseUnreadable(): never {
  throw uploadRefusals.not_an_image();
}

async function toJpeg(file: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (width * height > MAX_UPLOAD_PIXELS)
    throw uploadRefusals.too_many_pixels();

  // Some phones write JPEGs that decode whole but with a warning.
  const picture = sharp(file, { failOn: 'error' })
    .autoOrient()
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' });
  return encodeJpeg(picture, MAX_PHOTO_BYTES);
}

/** Encodes `picture` at the highest quality that fits in `maxBytes`. */
export async function encodeJpeg(
  picture: Sharp,
  maxBytes: number,
): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await picture
      .jpeg({ quality })
      .toBuffer()
      .catch(refuseUnreadable);
    if (jpeg.length <= maxBytes) return jpeg;
  }
  throw new Error(`No JPEG quality fits the photo in ${maxBytes} bytes`);
}
