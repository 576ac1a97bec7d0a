import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from './keyValueStore';

export const secrets: Secrets = {
  async read(service) {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : undefined;
  },
  async write(service, value) {
    // Pings upload while the phone is locked in a pocket.
    await setGenericPassword(service, value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
};
