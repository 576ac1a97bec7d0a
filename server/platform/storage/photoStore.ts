import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  readdir,
  readFile,
  rm,
  stat,
  statfs,
  unlink,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MINUTE } from '@guard/core/time/units';
import {
  makePrivateFolder,
  publishDurably,
  removeDraftsOf,
} from './durableFiles';

/** Longer than a request holds a photo between saving it and its commit. */
const ABANDONED_AFTER = 5 * MINUTE;

/**
 * A photo is named by its hash, so it never changes and a resend adds no file.
 * Until it is confirmed or removed it is pending: an empty file marks it, so
 * that it can be found after a crash. Save through `records/keptPhotos.ts`.
 */
export function createPhotoStore(folder: string) {
  const marks = join(folder, 'pending');
  const markOf = (path: string) =>
    join(marks, Buffer.from(path).toString('hex'));
  const has = (path: string) => existsSync(join(folder, path));
  // A mark that cannot be removed is left to the sweep.
  const confirm = (path: string) => unlink(markOf(path)).catch(() => {});

  async function markPending(path: string) {
    await makePrivateFolder(marks);
    await writeFile(markOf(path), '', { mode: 0o600 });
  }

  return {
    /** Returns the path of the pending photo, once it is on disk. */
    async save(jpeg: Buffer) {
      const hash = createHash('sha256').update(jpeg).digest('hex');
      const path = `${hash.slice(0, 2)}/${hash.slice(2)}.jpg`;
      // The mark is made alongside the draft, and is there before the photo is.
      const marked = markPending(path);
      const published = publishDurably(join(folder, path), async draft => {
        await writeFile(draft, jpeg, { mode: 0o600 });
        await marked;
      });
      await Promise.all([marked, published]);
      return path;
    },
    /** Undefined for one that is lost, as after a restore that lacked it. */
    read: async (path: string): Promise<Buffer | undefined> =>
      has(path) ? readFile(join(folder, path)) : undefined,
    has,
    async freeBytes() {
      const disk = await statfs(existsSync(folder) ? folder : dirname(folder));
      // Some network disks report no size at all.
      return disk.blocks > 0 ? disk.bavail * disk.bsize : Infinity;
    },
    markPending,
    confirm,
    async remove(path: string) {
      await rm(join(folder, path), { force: true });
      await confirm(path);
    },
    /** Photos that a crash or an outage left pending. Their drafts are removed. */
    async *abandoned() {
      for (const mark of existsSync(marks) ? await readdir(marks) : []) {
        const path = Buffer.from(mark, 'hex').toString();
        // Its request may confirm it at any moment.
        const marked = await stat(join(marks, mark)).catch(() => null);
        const isOld = marked && Date.now() - marked.mtimeMs > ABANDONED_AFTER;
        if (isOld && path.endsWith('.jpg')) {
          await removeDraftsOf(join(folder, path));
          yield path;
        }
      }
    },
  };
}
export type PhotoStore = ReturnType<typeof createPhotoStore>;
