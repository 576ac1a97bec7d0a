import type { Location } from './location';
import { isSimulated, simulatedPhone } from './simulatedPhone';

const FIX_EVERY_MS = 1000;

let sourceTime = 0;

export const location = {
  watch(onFix, onTrouble) {
    if (!isSimulated()) {
      return () => {};
    }
    const report = () => {
      const { position, accuracyM, mocked, locationOn } = simulatedPhone.get();
      if (!locationOn) {
        onTrouble('unavailable');
      } else if (position) {
        sourceTime = Math.max(sourceTime + 1, Date.now());
        onFix({ ...position, accuracyM, mocked, sourceTime });
      }
    };
    // Like a phone's, its fixes never arrive inside the call that asks for them.
    let soon = setTimeout(report);
    const regular = setInterval(report, FIX_EVERY_MS);
    const unsubscribe = simulatedPhone.subscribe(() => {
      clearTimeout(soon);
      soon = setTimeout(report);
    });
    return () => {
      clearTimeout(soon);
      clearInterval(regular);
      unsubscribe();
    };
  },
  restartsInBackground: () => true,
  once: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
          }),
        error => reject(new Error(error.message)),
        { enableHighAccuracy: true, timeout: 20_000 },
      ),
    ),
} satisfies Location;
