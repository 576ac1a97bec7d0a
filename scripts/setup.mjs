// Installs and builds whatever is missing or out of date.
import {
  buildBrowserAppIfNeeded,
  buildServerIfNeeded,
} from './setup/build.mjs';
import { installIfNeeded } from './setup/install.mjs';

installIfNeeded();
await buildServerIfNeeded();
buildBrowserAppIfNeeded();
