import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from './durableFiles';

export interface PhotoStore {
  /** Returns the photo's path once it is on disk. Call it before the write job. */
  save(jpeg: Buffer): Promise<string>;
  read(path: string): Promise<Buffer>;
}

/** A photo is named by its hash, so it never changes and a resend adds no file. */
export const createPhotoStore = (folder: string): PhotoStore => ({
  async save(jpeg) {
    const hash = createHash('sha256').update(jpeg).digest('hex');
    const path = `${hash.slice(0, 2)}/${hash.slice(2)}.jpg`;
    await writeDurably(join(folder, path), jpeg);
    return path;
  },
  read: path => readFile(join(folder, path)),
});
