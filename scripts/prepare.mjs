// npm runs this after an install in a checkout, and before packing.
import {
  buildBrowserAppIfNeeded,
  buildServerIfNeeded,
} from './setup/build.mjs';
import { installStamp, runSetupCommand } from './setup/install.mjs';

runSetupCommand('npx patch-package --error-on-fail');
installStamp().save();
await buildServerIfNeeded();
buildBrowserAppIfNeeded();
