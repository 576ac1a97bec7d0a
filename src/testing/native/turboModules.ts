import { fakePhone } from './fakePhone';

const registry = jest.requireActual(
  'react-native/Libraries/TurboModule/TurboModuleRegistry',
);

const patchedGeolocation = {
  getUptime: () => fakePhone.uptimeOffset + performance.now(),
};

export const get = registry.get;

export const getEnforcing = (name: string) =>
  name === 'RNCGeolocation' ? patchedGeolocation : registry.getEnforcing(name);
