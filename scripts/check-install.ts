// Installs the package as an operator would, in empty folders, and runs it.
// The git URL takes the last commit. Each install compiles SQLite, so this is slow.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT } from './setup/stamps.mjs';

const scratch = mkdtempSync(join(tmpdir(), 'guard-install-'));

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

/** The DTR needs the packaged fonts. */
async function checkDemoExport(origin: string) {
  const session = await fetch(`${origin}/demo/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ role: 'hr' }),
  });
  const { accessToken } = (await session.json()) as { accessToken: string };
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
      env: { PATH: process.env.PATH, PORT: '0' },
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
      await checkDemoExport(origin);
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
    `Installed from ${name}: serve and demo run, with the browser app.`,
  );
}

try {
  npm(ROOT, 'pack', '--pack-destination', scratch);
  await checkInstall(
    'the tarball',
    join(scratch, readdirSync(scratch)[0] ?? ''),
  );
  await checkInstall('a git URL', `git+${pathToFileURL(ROOT).href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
