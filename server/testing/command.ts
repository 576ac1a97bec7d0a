import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Call } from '@guard/core/api/call';
import { onTestFinished } from 'vitest';
import { bundleServer } from '../../scripts/setup/bundle.mjs';
import { folderForTest } from './sharedStorage';
import { urlOf, type LooseInput } from './testClient';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

type Environment = Record<string, string>;

/** The `guard-attendance` command, bundled into a folder of this test's own. */
export async function commandForTest() {
  const folder = await folderForTest();
  const outfile = join(folder, 'cli.mjs');
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  await mkdir(join(folder, 'app'));
  // These tests never get as far as running the demo.
  await bundleServer('server/cli/main.ts', outfile, ['./runDemo']);

  function start(args: string[], env: Environment) {
    const child = spawn(process.execPath, [outfile, ...args], {
      cwd: folder,
      env: { PORT: '0', ...env },
    });
    const printed = { stdout: '', stderr: '' };
    child.stdout.on('data', chunk => (printed.stdout += chunk));
    child.stderr.on('data', chunk => (printed.stderr += chunk));
    const exited = once(child, 'close').then(([code]) => ({
      code,
      ...printed,
    }));
    const kill = (signal: NodeJS.Signals) => {
      child.kill(signal);
      return exited;
    };
    onTestFinished(async () => void (await kill('SIGKILL')));
    return { child, printed, exited, kill };
  }

  return {
    /** Runs a sub-command to its end. */
    run: (args: string[], env: Environment = {}) => start(args, env).exited,
    /** Starts the server on a free loopback port, and waits until it is ready. */
    async serve(env: Environment) {
      const { child, printed, exited, kill } = start(['serve'], env);
      await Promise.race([once(child.stdout, 'data'), exited]);
      const url = /running at (\S+)\/app\//.exec(printed.stdout)?.[1];
      if (!url) {
        throw new Error(`The server did not start: ${printed.stderr}`);
      }
      const send = (call: Call, input: LooseInput = {}, token?: string) =>
        fetch(url + urlOf(call, input), {
          method: call.method,
          headers: {
            'content-type': 'application/json',
            ...(token && { authorization: `Bearer ${token}` }),
          },
          body: input.body ? JSON.stringify(input.body) : null,
        });
      return { url, printed, exited, kill, send };
    },
  };
}
