import type { Handset } from './handset';
import { isSimulated, simulatedPhone } from './simulatedPhone';

export const handset = {
  canClockIn: isSimulated,
  id: () => 'simulated-phone',
  make: () => 'simulated',
  batteryPct: () => simulatedPhone.get().batteryPct,
  isBatterySaverOn: () => false,
  isLocationOn: () => simulatedPhone.get().locationOn,
} satisfies Handset;
