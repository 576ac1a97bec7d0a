import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { DeviceStorage, KeyValueStore } from './keyValueStore';
import { secrets } from './secrets';

let encryptionKey: string | undefined;

/** MMKV reads 32 characters and drops the rest; base64 fills them with 192 bits. */
const newEncryptionKey = () =>
  btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(24))));

async function unlock() {
  const saved = await secrets.read('storage-key');
  const key = saved ?? newEncryptionKey();
  if (!saved) {
    await secrets.write('storage-key', key);
  }
  encryptionKey = key;
}

function encryptedStore(id: string): KeyValueStore {
  let file: MMKV | undefined;
  const open = () => {
    if (!encryptionKey) {
      throw new Error(`The ${id} store was used before storage.unlock().`);
    }
    return (file ??= createMMKV({
      id,
      encryptionKey,
      encryptionType: 'AES-256',
      // The default discards a damaged file whole, unsent items included.
      recoveryStrategy: 'recover-on-error',
    }));
  };
  return {
    getString: key => open().getString(key),
    set: (key, value) => open().set(key, value),
    remove: key => open().remove(key),
    getAllKeys: () => open().getAllKeys(),
    clearAll: () => open().clearAll(),
    trim: () => open().trim(),
  };
}

export const storage: DeviceStorage = {
  unlock,
  preferences: encryptedStore('preferences'),
  cache: encryptedStore('cache'),
  outbox: encryptedStore('outbox'),
};
