import type { StoredFormat } from '@guard/core/storage/storedFormat';
import type { KeyValueStore } from '../device/keyValueStore';

/** One key of a store, for what can be fetched or worked out again if it is unreadable. */
export const storedValue = <Value>(
  store: Omit<KeyValueStore, 'clearAll'>,
  key: string,
  format: StoredFormat<Value>,
) => ({
  read: () => format.tryRead(store.getString(key)),
  write: (value: Value) => store.set(key, format.write(value)),
  remove: () => store.remove(key),
});
