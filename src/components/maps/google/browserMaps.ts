import { importLibrary, setOptions } from '@googlemaps/js-api-loader';
import { config } from '../../../services/device/config';
import { createObservable } from '../../../services/observable';
import type { Camera } from '../scene/camera';

export const isKeyRefused = createObservable(false);

if (config.googleMapsKey) {
  setOptions({
    key: config.googleMapsKey,
    v: 'quarterly',
    // Google is otherwise told the page's whole address, which can name a guard.
    authReferrerPolicy: 'origin',
  });
  // Google's only word of a refused key is a call to this.
  Object.assign(window, { gm_authFailure: () => isKeyRefused.set(true) });
}

async function createMap({ center, zoom }: Camera) {
  const { Map } = await importLibrary('maps');
  const element = document.createElement('div');
  element.style.height = '100%';
  const map = new Map(element, {
    center,
    zoom,
    tilt: 0,
    isFractionalZoomEnabled: true,
    gestureHandling: 'none',
    keyboardShortcuts: false,
    clickableIcons: false,
    disableDefaultUI: true,
    backgroundColor: 'transparent',
  });
  const hasTiles = createObservable(false);
  map.addListener('tilesloaded', () => hasTiles.set(true));
  return { map, element, hasTiles };
}
export type BrowserMap = Awaited<ReturnType<typeof createMap>>;

/** Google charges for each map made, and frees none, so they are used again. */
const spares: BrowserMap[] = [];

/** Rejects while Google's script cannot be fetched. */
export const borrowMap = async (camera: Camera) =>
  spares.pop() ?? createMap(camera);

export function returnMap(borrowed: BrowserMap) {
  borrowed.element.remove();
  spares.push(borrowed);
}
