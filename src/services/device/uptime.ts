import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Milliseconds since the phone was switched on, sleep included. Nobody can set it. */
export type Uptime = () => number | null;

/** The project's patch adds this. `performance.now()` stops while a phone sleeps. */
interface PatchedGeolocation extends TurboModule {
  getUptime: () => number;
}

const geolocation =
  TurboModuleRegistry.getEnforcing<PatchedGeolocation>('RNCGeolocation');

export const uptime: Uptime = () => geolocation.getUptime();
