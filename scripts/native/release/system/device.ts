import type { LatLng } from '@guard/core/geofence/aor';

export type Platform = 'android' | 'ios';

/** As Notifee's JavaScript hands it to the native side. */
export interface Notice {
  id: string;
  android?: { asForegroundService?: boolean };
}

/** All of a new phone that outlasts the app's process. */
export const createDevice = (platform: Platform, position: LatLng) => ({
  platform,
  position,
  granted: new Set<string>(),
  keychain: new Map<string, string>(),
  files: new Map<string, Map<string, string>>(),
  tray: new Map<string, Notice>(),
  alarms: new Map<string, { notice: Notice; at: number }>(),
});
export type Device = ReturnType<typeof createDevice>;
