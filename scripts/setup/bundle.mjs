import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from './stamps.mjs';

/** The server starts these as threads, from beside its own file. */
const THREADS = [
  'server/platform/db/checkpointer.mjs',
  'server/platform/sheets/workbookReader.mjs',
];

/**
 * Bundles a program for Node, leaving out the installed packages.
 * @param {string} entry
 * @param {string} outfile
 * @param {string[]} [leftOut] More imports to leave out.
 */
export async function bundle(entry, outfile, leftOut = []) {
  // Imported late: on a fresh clone it is installed by this same process.
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(
    fs.readFileSync(path.join(ROOT, 'package.json'), 'utf8'),
  );
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: [...Object.keys(dependencies), ...leftOut],
  });
}

/**
 * The same, for one that runs the server.
 * @type {typeof bundle}
 */
export async function bundleServer(entry, outfile, leftOut) {
  await bundle(entry, outfile, leftOut);
  for (const thread of THREADS) {
    fs.copyFileSync(
      path.join(ROOT, thread),
      path.resolve(ROOT, outfile, '..', path.basename(thread)),
    );
  }
}
