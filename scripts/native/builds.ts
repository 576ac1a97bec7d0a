import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import type { Platform } from './release/system/device';

const REACT_NATIVE = 'node_modules/react-native';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** The simulated phone could fake a position, so none of it may reach a real one. */
const NOT_FOR_PHONES = /\.web\.|simulat|^(web|server)\/|\/testing\//i;

const run = (program: string, args: string[]) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

const node = (...args: string[]) => run(process.execPath, args);

const readJson = <T>(path: string): T => JSON.parse(readFileSync(path, 'utf8'));

export function checkAutolinking() {
  const config: {
    dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
  } = JSON.parse(node(`${REACT_NATIVE}/cli.js`, 'config'));
  const { devDependencies } = readJson<{ devDependencies: object }>(
    'package.json',
  );
  const unlinked = Object.keys(devDependencies)
    .filter(name => existsSync(`node_modules/${name}/android/build.gradle`))
    .filter(name => {
      const platforms = config.dependencies[name]?.platforms;
      return !platforms?.android || !platforms.ios;
    });
  assert.ok(unlinked.length === 0, `Not linked: ${unlinked.join(', ')}`);
}

export function checkCodegen(platform: Platform, output: string) {
  const folder = join(output, `${platform}-codegen`);
  node(
    `${REACT_NATIVE}/scripts/generate-codegen-artifacts.js`,
    ...['--path', '.', '--targetPlatform', platform, '--outputPath', folder],
  );
  assert.ok(readdirSync(folder).length > 0, 'Nothing was generated');
}

export const bundlePath = (platform: Platform, output: string) =>
  join(output, `${platform}.bundle`);

/** Gives the release bundle's path. Its source map is beside it. */
export function buildBundle(
  platform: Platform,
  output: string,
  { minify = false } = {},
) {
  const bundle = bundlePath(platform, output);
  node(
    `${REACT_NATIVE}/cli.js`,
    ...['bundle', '--platform', platform, '--dev', 'false'],
    ...['--minify', String(minify), '--entry-file', 'index.js'],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  );
  return bundle;
}

/** With Gradle's flags. Gradle and Xcode give Hermes the unminified bundle. */
export function compileBundle(bundle: string) {
  const bytecode = `${bundle}.hbc`;
  run(`node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`, [
    ...['-emit-binary', '-O', '-output-source-map', '-w'],
    ...['-out', bytecode, bundle],
  ]);
  return bytecode;
}

export function checkBundle(platform: Platform, output: string) {
  const bundle = buildBundle(platform, output);
  const strays = readJson<{ sources: string[] }>(`${bundle}.map`)
    .sources.map(source => relative('.', source).replaceAll('\\', '/'))
    .filter(source =>
      source.includes('node_modules/')
        ? /node_modules\/(react-native-web|react-dom)\//.test(source)
        : NOT_FOR_PHONES.test(source),
    );
  assert.ok(strays.length === 0, `Not for phones: ${strays.join(', ')}`);
  compileBundle(bundle);
}
