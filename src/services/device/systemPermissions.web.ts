import { changeSimulatedPhone, simulatedPhone } from './simulatedPhone';
import type { SystemPermissions } from './systemPermissions';

export const systemPermissions = {
  check: async () => ({
    ...simulatedPhone.get().permissions,
    approximateOnly: false,
    batteryLimited: false,
  }),
  /** The simulated guard agrees to whatever may still be asked. */
  async request(name) {
    const { permissions } = simulatedPhone.get();
    if (permissions[name] === 'blocked') {
      return 'blocked';
    }
    changeSimulatedPhone({
      permissions: { ...permissions, [name]: 'granted' },
    });
    return 'granted';
  },
  openSettings: async () => changeSimulatedPhone({ settingsOpen: true }),
  openLocationSettings: async () =>
    changeSimulatedPhone({ settingsOpen: true }),
  openBatterySettings: async () => changeSimulatedPhone({ settingsOpen: true }),
  subscribe: simulatedPhone.subscribe,
} satisfies SystemPermissions;
