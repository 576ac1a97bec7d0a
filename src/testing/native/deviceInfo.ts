import { fakePhone } from './fakePhone';

export const getUniqueIdSync = () => fakePhone.deviceId;
export const getBrand = () => fakePhone.brand;
export const getBatteryLevelSync = () => fakePhone.battery;
export const isLocationEnabledSync = () => fakePhone.locationOn;
export const getPowerStateSync = () => ({
  lowPowerMode: fakePhone.batterySaver,
});
