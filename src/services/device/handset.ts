import { Platform } from 'react-native';
import {
  getBatteryLevelSync,
  getBrand,
  getPowerStateSync,
  getUniqueIdSync,
  isLocationEnabledSync,
} from 'react-native-device-info';

export interface Handset {
  /** A browser can neither track in the background nor detect a false position. */
  canClockIn: () => boolean;
  id: () => string;
  /** In lower case: "oppo", "redmi", "apple". */
  make: () => string;
  batteryPct: () => number | null;
  /** Android's only: an iPhone's Low Power Mode leaves location alone. */
  isBatterySaverOn: () => boolean;
  isLocationOn: () => boolean;
}

export const handset: Handset = {
  canClockIn: () => true,
  id: getUniqueIdSync,
  make: () => getBrand().toLowerCase(),
  batteryPct() {
    const fraction = getBatteryLevelSync();
    return fraction >= 0 && fraction <= 1 ? Math.round(fraction * 100) : null;
  },
  isBatterySaverOn: () =>
    Platform.OS === 'android' && getPowerStateSync()?.lowPowerMode === true,
  isLocationOn: isLocationEnabledSync,
};
