// Installs the package as an operator would, in empty folders, and runs it.
// The git URL takes the last commit. Each install compiles SQLite, so this is slow.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { ROOT } from './setup/stamps.mjs';

const scratch = mkdtempSync(join(tmpdir(), 'guard-install-'));

/** Loaded into the server and its threads, which can then open no connection. */
const NO_NETWORK = join(scratch, 'no-network.cjs');
writeFileSync(
  NO_NETWORK,
  "require('node:net').Socket.prototype.connect = () => { throw new Error('No network.'); };",
);

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

async function get(url: string, accessToken = '') {
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  assert.equal(response.status, 200, url);
  return response.text();
}

async function checkBrowserApp(origin: string) {
  const script = /src="(\/app\/[^"]+\.js)"/.exec(await get(`${origin}/app/`));
  assert.ok(script, 'The page names its script.');
  assert.match(await get(origin + script[1]), /Clock In/);
}

async function signInAsHr(origin: string) {
  const session = await fetch(`${origin}/demo/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ role: 'hr' }),
  });
  return ((await session.json()) as { accessToken: string }).accessToken;
}

/** A first selfie becomes a reference only once the packaged models have found its face. */
async function checkDemoFaces(origin: string, accessToken: string) {
  const list = async (path: string) =>
    JSON.parse(await get(origin + path, accessToken)).items;
  for (let waited = 0; (await list('/faces/provisional')).length === 0;) {
    assert.ok(waited++ < 60, 'Faces are compared.');
    await sleep(1000);
  }
  assert.deepEqual(await list('/flags?kind=face_mismatch'), []);
}

/** The DTR needs the packaged fonts. */
async function checkDemoExport(origin: string, accessToken: string) {
  const [{ previousId }] = JSON.parse(
    await get(`${origin}/periods`, accessToken),
  ).items;
  const dtr = await get(
    `${origin}/timesheets/dtr.pdf?period=${previousId}`,
    accessToken,
  );
  assert.match(dtr, /^%PDF[^]*%%EOF\s*$/);
}

async function checkCommand(folder: string, command: 'serve' | 'demo') {
  const server = spawn(
    join(folder, 'node_modules/.bin/guard-attendance'),
    [command],
    {
      cwd: folder,
      env: {
        PATH: process.env.PATH,
        PORT: '0',
        NODE_OPTIONS: `--require ${JSON.stringify(NO_NETWORK)}`,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
      timeout: 180_000,
    },
  );
  const exited = once(server, 'exit');
  try {
    let origin: string | undefined;
    for await (const line of createInterface(server.stdout)) {
      if ((origin = /running at (\S+)\/app\//.exec(line)?.[1])) {
        break;
      }
    }
    assert.ok(origin, `${command} prints its address.`);
    assert.equal(
      JSON.parse(await get(`${origin}/health`)).demo,
      command === 'demo',
    );
    await checkBrowserApp(origin);
    if (command === 'demo') {
      const accessToken = await signInAsHr(origin);
      await checkDemoExport(origin, accessToken);
      await checkDemoFaces(origin, accessToken);
    }
  } finally {
    server.kill();
    await exited;
  }
}

async function checkInstall(name: string, source: string) {
  const folder = mkdtempSync(join(scratch, 'empty-'));
  npm(folder, 'install', '--prefix', folder, source);
  await checkCommand(folder, 'serve');
  await checkCommand(folder, 'demo');
  console.log(
    `Installed from ${name}: serve and demo run, with the browser app and face comparison.`,
  );
}

try {
  npm(ROOT, 'pack', '--pack-destination', scratch);
  await checkInstall(
    'the tarball',
    join(
      scratch,
      readdirSync(scratch).find(name => name.endsWith('.tgz'))!,
    ),
  );
  await checkInstall('a git URL', `git+${pathToFileURL(ROOT).href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
