import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { stopAfterFailedSync } from './diskFaults';

async function syncToDisk(path: string) {
  const handle = await open(path, 'r');
  await handle.sync().catch(stopAfterFailedSync);
  await handle.close();
}

/** Creates a folder that only its owner can read, and that survives a power cut. */
export async function makePrivateFolder(folder: string) {
  const firstMade =
    !existsSync(folder) &&
    (await mkdir(folder, { recursive: true, mode: 0o700 }));
  if (firstMade) {
    const existing = dirname(resolve(firstMade));
    for (let made = resolve(folder); made !== existing; made = dirname(made)) {
      await syncToDisk(dirname(made));
    }
  }
}

/** Has `write` fill a draft, so that `file` appears whole and on disk, or not at all. */
export async function publishDurably<Result>(
  file: string,
  write: (draft: string) => Promise<Result>,
) {
  await makePrivateFolder(dirname(file));
  const draft = `${file}.${randomUUID()}.draft`;
  let result: Result;
  try {
    result = await write(draft);
    await syncToDisk(draft);
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  await syncToDisk(dirname(file));
  return result;
}

/** SQLite keeps a journal beside a draft that it writes. */
const DRAFT = /\.[\da-f-]{36}\.draft(-journal)?$/;

/** Removes what interrupted calls of `publishDurably` left. */
export async function removeDraftsIn(folder: string, prefix = '') {
  for (const name of existsSync(folder) ? await readdir(folder) : []) {
    if (name.startsWith(prefix) && DRAFT.test(name)) {
      await rm(join(folder, name), { force: true });
    }
  }
}

export const removeDraftsOf = (file: string) =>
  removeDraftsIn(dirname(file), `${basename(file)}.`);
