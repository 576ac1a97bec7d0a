import fs from 'node:fs';
import path from 'node:path';
import { bundle, bundleServer } from './bundle.mjs';
import { writeFaceModels } from './faceModels.mjs';
import { INSTALL_INPUTS, runSetupCommand } from './install.mjs';
import { ROOT, stampOf } from './stamps.mjs';

const FONTS = 'src/assets/fonts';
const SHARED_INPUTS = [
  ...INSTALL_INPUTS,
  'package.json',
  'core',
  'scripts/setup',
];

/** The thread that reads faces, and its models. */
export async function buildFacesIfNeeded() {
  const stamp = stampOf('dist/.faces-built', [
    ...INSTALL_INPUTS,
    'scripts/setup',
    'server/platform/faces',
  ]);
  if (!stamp.isCurrent) {
    await bundle('server/platform/faces/worker.ts', 'dist/faces/worker.mjs');
    writeFaceModels(path.join(ROOT, 'dist/faces'));
    stamp.save();
  }
}

export async function buildServerIfNeeded() {
  await buildFacesIfNeeded();
  const stamp = stampOf('dist/.server-built', [
    ...SHARED_INPUTS,
    'server',
    FONTS,
  ]);
  if (stamp.isCurrent) {
    return;
  }
  await bundleServer('server/cli/main.ts', 'dist/cli.mjs');
  fs.cpSync(path.join(ROOT, FONTS), path.join(ROOT, 'dist/fonts'), {
    recursive: true,
  });
  stamp.save();
}

export function buildBrowserAppIfNeeded() {
  const stamp = stampOf('dist/.app-built', [
    ...SHARED_INPUTS,
    'src',
    'web',
    'bundling',
    'App.tsx',
  ]);
  if (!stamp.isCurrent) {
    console.error('Building the browser app.');
    // A test runner's NODE_ENV would otherwise bundle React's development build.
    runSetupCommand(
      'npx vite build --config web/vite.config.mts --logLevel error',
      { NODE_ENV: 'production' },
    );
    stamp.save();
  }
}
