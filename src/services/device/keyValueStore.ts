export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  /** Throws when the device is full. */
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
  clearAll: () => void;
  /** Gives back the space of removed keys. */
  trim: () => void;
}

export interface DeviceStorage {
  /** Must have resolved before any store is used. */
  unlock: () => Promise<void>;
  /** Belongs to the device rather than to whoever is signed in. */
  preferences: KeyValueStore;
  /** Emptied on sign-out. */
  cache: KeyValueStore;
  /** Outlives sign-outs. */
  outbox: KeyValueStore;
}

type SecretName = 'tokens' | 'storage-key';

export interface Secrets {
  read: (name: SecretName) => Promise<string | undefined>;
  write: (name: SecretName, value: string) => Promise<void>;
  remove: (name: SecretName) => Promise<void>;
}
