import { buildBrowserAppIfNeeded } from '../../scripts/setup/build.mjs';

export const setup = buildBrowserAppIfNeeded;
