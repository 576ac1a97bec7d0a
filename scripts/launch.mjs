// Runs the `guard-attendance` command from a checkout, setting it up first.
import {
  buildBrowserAppIfNeeded,
  buildServerIfNeeded,
} from './setup/build.mjs';
import { installIfNeeded } from './setup/install.mjs';

installIfNeeded();
await buildServerIfNeeded();
// Other commands may run beside a server that is serving these files.
if (['serve', 'demo'].includes(process.argv[2] ?? '')) {
  buildBrowserAppIfNeeded();
}
await import(new URL('../dist/cli.mjs', import.meta.url).href);
