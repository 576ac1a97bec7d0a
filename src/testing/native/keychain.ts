import { fakePhone, isAlive } from './fakePhone';

interface Options {
  service: string;
}

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export async function getGenericPassword({ service }: Options) {
  const password = fakePhone.keychain.get(service);
  return password === undefined ? false : { service, password };
}

export const setGenericPassword = async (
  _username: string,
  password: string,
  { service }: Options,
) => isAlive() && fakePhone.keychain.set(service, password) && { service };

export const resetGenericPassword = async ({ service }: Options) =>
  isAlive() && fakePhone.keychain.delete(service);
