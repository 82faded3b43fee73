import sharp from 'sharp';

/** A 4:3 JPEG of noise, which compresses worse than any real photo. */
export const createNoisePhoto = (width: number): Promise<Buffer> =>
  sharp({
    create: {
      width,
      height: (width * 3) / 4,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 60 },
    },
  })
    .jpeg()
    .toBuffer();
