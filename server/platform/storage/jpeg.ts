const MARKER = 0xff;
const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = Buffer.from([MARKER, 0xd9]);
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive: the kinds of frame that every viewer shows. */
const FRAMES = [0xc0, 0xc1, 0xc2];

/** A whole picture: a frame with a size, then scan data, then the end marker. */
export function isJpeg(bytes: Buffer) {
  if (bytes.length < 2 || bytes.readUInt16BE(0) !== START_OF_IMAGE) {
    return false;
  }
  let hasFrame = false;
  let offset = 2;
  while (bytes[offset] === MARKER && offset + 9 < bytes.length) {
    const kind = bytes[offset + 1]!;
    // Any number of 0xff bytes may pad the space before a marker.
    const next =
      offset + (kind === MARKER ? 1 : 2 + bytes.readUInt16BE(offset + 2));
    if (kind === START_OF_SCAN) {
      return hasFrame && bytes.includes(END_OF_IMAGE, next + 1);
    }
    if (FRAMES.includes(kind)) {
      const height = bytes.readUInt16BE(offset + 5);
      const width = bytes.readUInt16BE(offset + 7);
      hasFrame = height > 0 && width > 0;
    }
    offset = next;
  }
  return false;
}
