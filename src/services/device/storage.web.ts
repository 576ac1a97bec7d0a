import type { DeviceStorage, KeyValueStore } from './keyValueStore';

function browserStore(area: Storage, name: string): KeyValueStore {
  const prefix = `${name}/`;
  const remove = (key: string) => area.removeItem(prefix + key);
  const getAllKeys = () =>
    Object.keys(area)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  return {
    getString: key => area.getItem(prefix + key) ?? undefined,
    set: (key, value) => area.setItem(prefix + key, value),
    remove,
    getAllKeys,
    clearAll: () => getAllKeys().forEach(remove),
    trim() {},
  };
}

/** Each tab is a device of its own, with only the preferences in common. */
export const storage: DeviceStorage = {
  async unlock() {},
  preferences: browserStore(localStorage, 'preferences'),
  cache: browserStore(sessionStorage, 'cache'),
  outbox: browserStore(sessionStorage, 'outbox'),
};
