import { boundedString } from './fields';

const PHOTO_MAX_BYTES = 2 * 1024 * 1024;
export const PHOTO_MAX_BASE64_LENGTH = Math.ceil(PHOTO_MAX_BYTES / 3) * 4;

const NOT_A_JPEG = 'Send the photo as a JPEG in base64.';

export const photoBase64Schema = boundedString(
  PHOTO_MAX_BASE64_LENGTH,
  NOT_A_JPEG,
  'The photo is larger than 2 MB.',
)
  // Left to the pattern, line breaks at the end would take quadratic time.
  .trim()
  // "/9j/" is a JPEG's first three bytes.
  .regex(/^\/9j\/[A-Za-z0-9+/\r\n]+={0,2}$/, NOT_A_JPEG);
