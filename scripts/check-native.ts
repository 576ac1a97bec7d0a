// All that can be checked of the phone apps without the Android SDK or Xcode.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAutolinking, checkBundle, checkCodegen } from './native/builds';
import {
  checkInfoPlist,
  checkManifest,
  checkXcodeProject,
} from './native/projects';

const output = mkdtempSync(join(tmpdir(), 'guard-attendance-native-'));

const checks: Record<string, () => void> = {
  'Android manifest': checkManifest,
  'Info.plist': checkInfoPlist,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  'Android codegen': () => checkCodegen('android', output),
  'iOS codegen': () => checkCodegen('ios', output),
  'Android bundle and Hermes': () => checkBundle('android', output),
  'iOS bundle and Hermes': () => checkBundle('ios', output),
};

for (const [name, check] of Object.entries(checks)) {
  try {
    check();
    console.log(`✓ ${name}`);
  } catch (error) {
    console.error(`✗ ${name}:`, error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
rmSync(output, { recursive: true });
