import type { AppProcess } from '../system/appProcess';
import { EMITTER, ignore } from './stubs';

const SWITCHED_ON_AT = Date.parse('2027-01-01T00:00Z');

export const geolocationModules = (app: AppProcess) => ({
  RNCGeolocation: {
    ...EMITTER,
    setConfiguration: ignore,
    startObserving: () => (app.watching = true),
    stopObserving: () => (app.watching = false),
    getUptime: () => app.clock.now - SWITCHED_ON_AT,
  },
});

/** Off screen, Android keeps fixes coming only to an app with a foreground service. */
export function deliverFix(app: AppProcess) {
  const { platform, position } = app.device;
  if (app.watching && (platform === 'ios' || app.onScreen || app.serviceId)) {
    app.emit('geolocationDidChange', {
      coords: { latitude: position.lat, longitude: position.lng, accuracy: 8 },
      timestamp: app.clock.now,
      mocked: false,
    });
  }
}
