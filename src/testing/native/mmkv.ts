import { fakePhone, isAlive } from './fakePhone';

export function createMMKV({ id }: { id: string }) {
  function file() {
    const values = fakePhone.files.get(id) ?? new Map<string, string>();
    fakePhone.files.set(id, values);
    return values;
  }
  function write(change: (values: Map<string, string>) => unknown) {
    if (isAlive()) {
      fakePhone.beforeWrite();
    }
    if (isAlive()) {
      change(file());
    }
  }
  return {
    getString(key: string) {
      fakePhone.storageReads++;
      return file().get(key);
    },
    getAllKeys() {
      fakePhone.storageReads += file().size;
      return [...file().keys()];
    },
    set(key: string, value: string) {
      if (fakePhone.diskFull) {
        throw new Error(`Failed to set value for key "${key}"!`);
      }
      write(values => values.set(key, value));
    },
    remove: (key: string) => write(values => values.delete(key)),
    clearAll: () => write(values => values.clear()),
    trim() {},
  };
}
