// The demo, reloading on a save: Vite serves the browser app on PORT, and
// passes the API's calls to a watched server on the next port.
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { buildServerIfNeeded } from './setup/build.mjs';
import { installIfNeeded } from './setup/install.mjs';

installIfNeeded();
await buildServerIfNeeded();

const host = '127.0.0.1';
const port = Number(process.env.PORT || 8080);
const origin = `http://${host}:${port}`;
// Imported late: on a fresh clone it is installed by this same process.
const { createLogger, createServer } = await import('vite');
const logger = createLogger('info', { allowClearScreen: false });
const vite = await createServer({
  configFile: 'web/vite.config.mts',
  customLogger: {
    ...logger,
    // Open pages keep calling while the server restarts.
    error: (text, options) =>
      text.includes('ECONNREFUSED') || logger.error(text, options),
  },
  server: {
    host,
    port,
    strictPort: true,
    proxy: {
      // index.html takes its logo from outside Vite's root.
      '/src/assets/': `${origin}/app/@fs${new URL('..', import.meta.url).pathname}`,
      '^/(?!app/|$)': { target: `http://${host}:${port + 1}` },
    },
  },
});
await vite.listen();

const tsx = fileURLToPath(import.meta.resolve('tsx/cli'));
const server = spawn(
  process.execPath,
  [
    tsx,
    'watch',
    '--clear-screen=false',
    'scripts/devServer.ts',
    origin,
    ...process.argv.slice(2),
  ],
  {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, HOST: host, PORT: `${port + 1}` },
  },
);
process.on('exit', () => server.kill());
server.stdout.on('data', text => {
  process.stdout.write(text);
  // Each start makes the sample data afresh, so open pages are out of date.
  if (text.includes('/app/')) {
    vite.ws.send({ type: 'full-reload' });
  }
});
