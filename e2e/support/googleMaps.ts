import type { BrowserContext, Route } from 'playwright-core';
import { POST_CENTER } from '../../server/testing/testAgency';

export const CLOSEST_PHOTOGRAPH = 18;

/**
 * Stands in for as much of the Maps JavaScript API as the app calls, written from
 * its types and reference. It draws one landmark, at the sample post's centre.
 */
const MAP_SCRIPT = `
  const pixelOf = ({ lat, lng }, zoom) => [
    (256 * 2 ** zoom * lng) / 360,
    (-256 * 2 ** zoom * Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360))) / (2 * Math.PI),
  ];
  window.mapsMade = [];
  google.maps.Map = class {
    listeners = {};
    constructor(element, options) {
      mapsMade.push(this);
      element.innerHTML =
        '<link rel="stylesheet" href="https://fonts.googleapis.com/css">' +
        '<img alt="" style="width: 100%; height: 100%">' +
        '<div data-testid="landmark" style="position: absolute; width: 40px; height: 40px; margin: -20px; background: #888"></div>' +
        '<button style="position: absolute; right: 0; bottom: 0; height: 14px; font-size: 9px; padding: 0 4px">Terms</button>';
      [, this.tile, this.landmark, this.terms] = element.children;
      this.tile.onload = () => this.listeners.tilesloaded?.();
      this.terms.onclick = () => (window.termsOpened = true);
      this.setOptions(options);
      fetch('https://maps.googleapis.com/authenticate').then(reply => reply.ok || gm_authFailure());
    }
    addListener(name, listener) {
      this.listeners[name] = listener;
    }
    getZoom = () => Math.min(this.options.zoom, this.options.mapTypeId === 'hybrid' ? ${CLOSEST_PHOTOGRAPH} : 22);
    moveCamera = camera => this.setOptions(camera);
    setOptions(changes) {
      const { center, mapTypeId, styles } = (this.options = { ...this.options, ...changes });
      const ground = mapTypeId === 'hybrid' ? '#4B5D3F' : (styles?.[0]?.stylers[0].color ?? '#ECEAE4');
      const tile = 'https://maps.googleapis.com/tile?ground=' + encodeURIComponent(ground);
      if (this.tile.src !== tile) this.tile.src = tile;
      const [x, y] = pixelOf(${JSON.stringify(POST_CENTER)}, this.getZoom());
      const [middleX, middleY] = pixelOf(center, this.getZoom());
      this.landmark.style.left = 'calc(50% + ' + (x - middleX).toFixed(2) + 'px)';
      this.landmark.style.top = 'calc(50% + ' + (y - middleY).toFixed(2) + 'px)';
    }
  };`;

/** Like Google's, it fetches a further script, and uses eval. */
const LOADER_SCRIPT = `{
  const callback = new URL(document.currentScript.src).searchParams.get('callback');
  const script = document.createElement('script');
  script.src = 'https://maps.googleapis.com/map.js';
  script.onload = () => {
    google.maps.importLibrary = async () => google.maps;
    eval(callback)();
  };
  document.head.append(script);
}`;

/** Answers every https request in Google's place. Change what it returns to make a part fail. */
export async function standInForGoogle(device: BrowserContext) {
  const google = {
    isReachable: true,
    sendsTiles: true,
    takesKey: true,
    asked: [] as { url: URL; referrer?: string }[],
  };
  await device.route(/^https:/, (route: Route) => {
    const url = new URL(route.request().url());
    google.asked.push({ url, referrer: route.request().headers().referer });
    if (
      !google.isReachable ||
      (url.pathname === '/tile' && !google.sendsTiles)
    ) {
      return route.abort();
    }
    const [contentType, body] = {
      '/maps/api/js': ['text/javascript', LOADER_SCRIPT],
      '/map.js': ['text/javascript', MAP_SCRIPT],
      '/css': ['text/css', ''],
      '/tile': [
        'image/svg+xml',
        `<svg xmlns="http://www.w3.org/2000/svg" style="background: ${url.searchParams.get('ground')}"/>`,
      ],
    }[url.pathname] ?? ['text/plain', 'Sample'];
    return route.fulfill({
      status: url.pathname === '/authenticate' && !google.takesKey ? 403 : 200,
      headers: { 'access-control-allow-origin': '*' },
      contentType,
      body,
    });
  });
  return google;
}
