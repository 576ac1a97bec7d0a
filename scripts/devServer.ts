// The server of `npm run dev`. Its links lead to Vite, at the address given.
import { demoSettings } from '@guard/server/cli/commands';
import { runDemo } from '@guard/server/cli/runDemo';
import { readSettings } from '@guard/server/cli/settings';
import { startServer } from '@guard/server/cli/startServer';

process.umask(0o077);
const settings = {
  ...(await demoSettings(readSettings(process.env))),
  publicUrl: process.argv[2],
  distDir: 'dist',
};
await runDemo({
  empty: process.argv.includes('--empty'),
  dataDir: settings.dataDir,
  start: options => startServer(settings, options),
});
