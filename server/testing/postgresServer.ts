import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findProgram } from '../../scripts/findProgram.ts';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

const debianFolders = (
  existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []
).map(version => join(DEBIAN_VERSIONS, version, 'bin'));

const initdb = findProgram(['initdb'], debianFolders);

/** The folder with PostgreSQL's server programs, if they are installed. */
export const postgresPrograms = initdb && dirname(initdb);

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : null;
}

/** A throwaway PostgreSQL on a free loopback port. */
export async function startPostgres({ durable = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'guard-postgres-'));
  const user = unprivilegedUser();
  if (user) {
    await chown(folder, user.uid, user.gid);
  }
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(
      join(postgresPrograms!, program),
      ['-D', folder, ...args],
      {
        ...user,
        cwd: folder,
      },
    );
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k '' -N 200 ${durable ? '' : '-F'}`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', options, 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');

  await run(
    'initdb',
    '-U',
    'test',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    crash,
    start,
    async remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) {
        await crash();
      }
      await rm(folder, { recursive: true, force: true });
    },
  };
}
