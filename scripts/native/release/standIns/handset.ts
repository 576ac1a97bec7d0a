import { randomBytes } from 'node:crypto';
import type { AppProcess } from '../system/appProcess';
import type { Device } from '../system/device';
import { answer, EMITTER, ignore, withConstants } from './stubs';

interface Entry {
  service: string;
}

/** The guard allows whatever is asked. */
function permissionsOf({ granted }: Device) {
  const check = async (name: string) =>
    granted.has(name) ? 'granted' : 'denied';
  function request(name: string) {
    granted.add(name);
    return 'granted';
  }
  return {
    check,
    request: async (name: string) => request(name),
    requestMultiple: async (names: string[]) =>
      Object.fromEntries(names.map(name => [name, request(name)])),
    checkLocationAccuracy: answer('full'),
    checkNotifications: async () => ({ status: await check('notifications') }),
    requestNotifications: async () => ({ status: request('notifications') }),
  };
}

const keychainOf = ({ keychain }: Device) => ({
  getGenericPasswordForOptions: async ({ service }: Entry) =>
    keychain.has(service) && { password: keychain.get(service) },
  setGenericPasswordForOptions: async (
    { service }: Entry,
    _user: string,
    password: string,
  ) => void keychain.set(service, password),
  resetGenericPasswordForOptions: async ({ service }: Entry) =>
    keychain.delete(service),
});

/** The small libraries, each of which asks the phone about itself. */
export const handsetModules = (app: AppProcess) => ({
  RNPermissions: permissionsOf(app.device),
  RNKeychainManager: withConstants({}, keychainOf(app.device)),
  RNGetRandomValues: {
    getRandomBase64: (length: number) => randomBytes(length).toString('base64'),
  },
  RNLocalize: { getLocales: () => [{ languageCode: 'en' }] },
  RNDeviceInfo: {
    ...EMITTER,
    brand: 'sample',
    getUniqueIdSync: () => 'sample-phone',
    getBatteryLevelSync: () => 0.5,
    getPowerStateSync: () => ({ lowPowerMode: false }),
    isLocationEnabledSync: () => true,
  },
  RNDeviceBrightness: {
    getBrightnessLevel: answer(0.2),
    setBrightnessLevel: ignore,
  },
  ReactNativeBiometrics: {
    isSensorAvailable: answer({ available: true }),
    simplePrompt: answer({ success: true }),
  },
  RNBootSplash: withConstants(
    {},
    { hide: async () => (app.splashShown = false) },
  ),
});
