import sharp from 'sharp';

/** A JPEG of 2 MB can claim to hold 4,000 megapixels. The header alone is read to refuse it. */
const MAX_PIXELS = 25_000_000;
const MAX_DECODE_SEC = 5;
/** A face that fills a third of this has all the detail that the models take. */
const LONG_SIDE = 360;

sharp.cache(false);
sharp.concurrency(1);

/** Rows of red, green and blue bytes. */
export interface Picture {
  rgb: Uint8Array;
  width: number;
  height: number;
}

const uprightAndShrunk = (jpeg: Uint8Array) =>
  sharp(jpeg, { limitInputPixels: MAX_PIXELS, failOn: 'error' })
    .timeout({ seconds: MAX_DECODE_SEC })
    .autoOrient()
    .resize(LONG_SIDE, LONG_SIDE, {
      fit: 'inside',
      kernel: 'linear',
      withoutEnlargement: true,
    });

/** A small JPEG with none of the original's metadata, or null if it is damaged or huge. */
export const thumbnailOf = (jpeg: Uint8Array) =>
  uprightAndShrunk(jpeg)
    .jpeg()
    .toBuffer()
    .catch(() => null);

/** Null if it is damaged or huge. */
export const decodePicture = (jpeg: Uint8Array): Promise<Picture | null> =>
  uprightAndShrunk(jpeg)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .then(
      ({ data, info: { width, height } }) => ({ rgb: data, width, height }),
      () => null,
    );
