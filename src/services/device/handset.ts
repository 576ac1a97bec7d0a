import {
  getBatteryLevelSync,
  getBrand,
  getUniqueIdSync,
} from 'react-native-device-info';

export interface Handset {
  /** A browser can neither track in the background nor detect a false position. */
  canClockIn: () => boolean;
  id: () => string;
  /** In lower case: "oppo", "redmi", "apple". */
  make: () => string;
  batteryPct: () => number | null;
}

export const handset: Handset = {
  canClockIn: () => true,
  id: getUniqueIdSync,
  make: () => getBrand().toLowerCase(),
  batteryPct() {
    const fraction = getBatteryLevelSync();
    return fraction >= 0 && fraction <= 1 ? Math.round(fraction * 100) : null;
  },
};
