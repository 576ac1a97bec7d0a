import type { KeyValueStore } from '../device/keyValueStore';
import { storage } from '../device/storage';

/** Writes that the disk has refused so far, oldest first. */
const unwritten = new Map<string, string>();

function flush() {
  try {
    for (const [key, value] of unwritten) {
      storage.outbox.set(key, value);
      unwritten.delete(key);
    }
  } catch {
    // The disk is full. The next write tries again.
  }
}

export const isStorageFull = () => unwritten.size > 0;

/**
 * The store that outlives sign-outs. On a full disk it holds values in memory,
 * so that a guard is still tracked and paid for as long as the app runs.
 */
export const persistentStore: Omit<KeyValueStore, 'clearAll'> = {
  getString: key => unwritten.get(key) ?? storage.outbox.getString(key),
  set(key, value) {
    // A rewritten key goes last, so that an index never lands before its items.
    unwritten.delete(key);
    unwritten.set(key, value);
    flush();
  },
  remove(key) {
    unwritten.delete(key);
    storage.outbox.remove(key);
  },
  getAllKeys: () => [
    ...new Set([...storage.outbox.getAllKeys(), ...unwritten.keys()]),
  ],
  trim: () => storage.outbox.trim(),
};
