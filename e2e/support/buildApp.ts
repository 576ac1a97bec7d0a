import {
  buildBrowserAppIfNeeded,
  buildFacesIfNeeded,
} from '../../scripts/setup/build.mjs';

export async function setup() {
  await buildFacesIfNeeded();
  buildBrowserAppIfNeeded();
}
